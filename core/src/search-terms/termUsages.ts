import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS } from '../marketplaces';
import { getStem, type TextSpan } from '../text';
import { findCandidateWords } from './candidateWords';
import { getMainSearchTerm } from './mainSearchTerm';

/** A title word weighs 1 to 2, the more the earlier it stands. */
const TITLE_POSITION_SCALE = 40;
const PRODUCT_NAME_BONUS = 1;
const BULLET_WEIGHT = 0.3;
const MAX_READ_LENGTH = 5_000;
/** Two words are one term when each stands beside the other in this share of its listings. */
const MIN_PAIR_RATIO = 0.75;

export interface TermUsage {
  /** The term's weight in each competitor that uses it. */
  weights: Map<Listing, number>;
  /** The total weight of each spelling. */
  spellings: Map<string, number>;
  isInTitle: boolean;
  /** Written in lower case somewhere, which the name of a brand or product line is not. */
  isCommonWord: boolean;
}

function recordUsage(
  usages: Map<string, TermUsage>,
  key: string,
  text: string,
  competitor: Listing,
  weight: number,
): void {
  const usage: TermUsage = usages.get(key) ?? {
    weights: new Map(),
    spellings: new Map(),
    isInTitle: false,
    isCommonWord: false,
  };
  const spelling = text.toLowerCase();
  usage.weights.set(competitor, Math.max(usage.weights.get(competitor) ?? 0, weight));
  usage.spellings.set(spelling, (usage.spellings.get(spelling) ?? 0) + weight);
  usage.isInTitle ||= weight > BULLET_WEIGHT;
  usage.isCommonWord ||= text === spelling;
  usages.set(key, usage);
}

/** Keeps fixed pairs such as "stainless steel" in place of their words, and drops the other pairs. */
function mergeFixedPairs(usages: Map<string, TermUsage>): TermUsage[] {
  const terms = new Map([...usages].filter(([key]) => !key.includes(' ')));
  for (const [key, usage] of usages) {
    const wordKeys = key.split(' ');
    const boundKeys = wordKeys.filter(
      (wordKey) =>
        usage.weights.size >= MIN_PAIR_RATIO * (terms.get(wordKey)?.weights.size ?? Infinity),
    );
    // A word from the bullets also keeps a commoner neighbour: "cage" alone hides "bottle cage".
    const isFixedPair =
      wordKeys.length === 2 &&
      usage.weights.size > 1 &&
      boundKeys.length >= (usage.isInTitle ? 2 : 1) &&
      boundKeys.every((wordKey) => usage.isInTitle || !terms.get(wordKey)?.isInTitle);
    if (isFixedPair) {
      boundKeys.forEach((wordKey) => terms.delete(wordKey));
      terms.set(key, usage);
    }
  }
  return [...terms.values()];
}

/** Returns how `competitors` use each word and fixed pair that `listing` could use too. */
export function collectTermUsages(listing: Listing, competitors: Listing[]): TermUsage[] {
  const { marketplace } = listing;
  const brands = [...new Set([listing, ...competitors].flatMap(({ brand }) => brand ?? []))];
  const getKey = (word: TextSpan): string =>
    getStem(word.text.replace('-', ''), MARKETPLACE_DETAILS[marketplace].language);
  const usages = new Map<string, TermUsage>();
  for (const competitor of competitors) {
    const heading = `${competitor.title}\n${competitor.highlights ?? ''}`;
    const text = [heading, ...(competitor.bullets ?? [])].join('\n').slice(0, MAX_READ_LENGTH);
    const nameWords = getMainSearchTerm({ ...competitor, marketplace }).split(' ');
    const words = findCandidateWords(text, competitor, marketplace, brands);
    for (const [index, word] of words.entries()) {
      const titleWeight =
        1 +
        TITLE_POSITION_SCALE / (TITLE_POSITION_SCALE + word.startIndex) +
        (nameWords.includes(word.text.toLowerCase()) ? PRODUCT_NAME_BONUS : 0);
      const weight = word.startIndex < heading.length ? titleWeight : BULLET_WEIGHT;
      recordUsage(usages, getKey(word), word.text, competitor, weight);
      const next = words[index + 1];
      if (next && text.slice(word.endIndex, next.startIndex) === ' ') {
        recordUsage(
          usages,
          `${getKey(word)} ${getKey(next)}`,
          `${word.text} ${next.text}`,
          competitor,
          weight,
        );
      }
    }
  }
  return mergeFixedPairs(usages);
}
