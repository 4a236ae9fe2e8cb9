import { z } from 'zod';
import { findClaims } from '../claims';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language } from '../marketplaces';
import { createTermMatcher, getStem, type TextSpan } from '../text';
import { findCandidateWords } from './candidateWords';

export const competitorTermSchema = z.object({
  term: z.string(),
  /** The term is in `listingCount` of `competitorCount` similar listings. */
  listingCount: z.int(),
  competitorCount: z.int(),
});
export type CompetitorTerm = z.infer<typeof competitorTermSchema>;

const MAX_COMPETITOR_TERM_COUNT = 60;
export const MAX_MISSING_TERM_COUNT = 20;
/** A term that only one listing uses is that listing's own, unless there are few to compare. */
const MIN_COMPETITOR_COUNT_FOR_AGREEMENT = 4;
/** A title word weighs 1 to 2, the more the earlier it stands. A word in the bullets weighs this. */
const BULLET_WEIGHT = 0.15;
const TITLE_POSITION_SCALE = 40;
/** Two words are one term when each stands beside the other in this share of its listings. */
const MIN_PAIR_RATIO = 0.8;

interface TermUsage {
  /** The term's weight in each competitor that uses it. */
  weights: Map<Listing, number>;
  spellingCounts: Map<string, number>;
}

function recordUsage(
  usages: Map<string, TermUsage>,
  key: string,
  spelling: string,
  competitor: Listing,
  weight: number,
): void {
  const usage: TermUsage = usages.get(key) ?? { weights: new Map(), spellingCounts: new Map() };
  usage.weights.set(competitor, Math.max(usage.weights.get(competitor) ?? 0, weight));
  usage.spellingCounts.set(spelling, (usage.spellingCounts.get(spelling) ?? 0) + weight);
  usages.set(key, usage);
}

/** Returns the usage of each word and each pair of adjacent words, by their space-separated stems. */
function collectUsages(
  listing: Listing,
  competitors: Listing[],
  language: Language | undefined,
): Map<string, TermUsage> {
  const brands = [...new Set([listing, ...competitors].flatMap(({ brand }) => brand ?? []))];
  const getKey = (word: TextSpan): string => getStem(word.text.replace('-', ''), language);
  const usages = new Map<string, TermUsage>();
  for (const competitor of competitors) {
    const heading = `${competitor.title}\n${competitor.highlights ?? ''}`;
    const text = [heading, ...(competitor.bullets ?? [])].join('\n');
    const words = findCandidateWords(text, competitor, listing.marketplace, brands);
    for (const [index, word] of words.entries()) {
      const weight =
        word.startIndex < heading.length
          ? 1 + TITLE_POSITION_SCALE / (TITLE_POSITION_SCALE + word.startIndex)
          : BULLET_WEIGHT;
      recordUsage(usages, getKey(word), word.text.toLowerCase(), competitor, weight);
      const next = words[index + 1];
      if (next && text.slice(word.endIndex, next.startIndex) === ' ') {
        recordUsage(
          usages,
          `${getKey(word)} ${getKey(next)}`,
          `${word.text} ${next.text}`.toLowerCase(),
          competitor,
          weight,
        );
      }
    }
  }
  return usages;
}

/** Keeps fixed pairs such as "stainless steel" in place of their words, and drops the other pairs. */
function mergeFixedPairs(usages: Map<string, TermUsage>): TermUsage[] {
  const terms = new Map([...usages].filter(([key]) => !key.includes(' ')));
  for (const [key, usage] of usages) {
    const wordKeys = key.split(' ');
    const isFixedPair =
      wordKeys.length === 2 &&
      usage.weights.size > 1 &&
      wordKeys.every(
        (wordKey) =>
          usage.weights.size >= MIN_PAIR_RATIO * (terms.get(wordKey)?.weights.size ?? Infinity),
      );
    if (isFixedPair) {
      wordKeys.forEach((wordKey) => terms.delete(wordKey));
      terms.set(key, usage);
    }
  }
  return [...terms.values()];
}

/** Returns the terms that similar listings share, best first, whether or not `listing` has them. */
export function getCompetitorTerms(
  listing: Listing,
  competitorListings: Listing[],
): CompetitorTerm[] {
  const { marketplace } = listing;
  const { language } = MARKETPLACE_DETAILS[marketplace];
  const competitorCount = competitorListings.length;
  const minListingCount = competitorCount < MIN_COMPETITOR_COUNT_FOR_AGREEMENT ? 1 : 2;

  return mergeFixedPairs(collectUsages(listing, competitorListings, language))
    .filter(
      ({ weights }) =>
        weights.size >= minListingCount && Math.max(...weights.values()) > BULLET_WEIGHT,
    )
    .map(({ weights, spellingCounts }) => ({
      term: [...spellingCounts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0],
      listingCount: weights.size,
      weight: [...weights.values()].reduce((sum, weight) => sum + weight, 0),
    }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_COMPETITOR_TERM_COUNT)
    .filter(
      ({ term }) =>
        !language ||
        findClaims(term, { language, marketplace, productText: listing.title }).length === 0,
    )
    .map(({ term, listingCount }) => ({ term, listingCount, competitorCount }));
}

/** Returns the `competitorTerms` that no field of `listing` contains. */
export function selectMissingTerms(
  listing: Listing,
  competitorTerms: CompetitorTerm[],
): CompetitorTerm[] {
  if (competitorTerms.length === 0) {
    return [];
  }
  const { brand, title, highlights, bullets = [], description, searchTerms, marketplace } = listing;
  const hasTerm = createTermMatcher(
    [brand, title, highlights, ...bullets, description, searchTerms].join('\n'),
    MARKETPLACE_DETAILS[marketplace].language,
  );
  return competitorTerms.filter(({ term }) => !hasTerm(term));
}

/** Returns the terms that similar listings share and `listing` lacks, best first. */
export function findMissingTerms(
  listing: Listing,
  competitorListings: Listing[],
): CompetitorTerm[] {
  return selectMissingTerms(listing, getCompetitorTerms(listing, competitorListings)).slice(
    0,
    MAX_MISSING_TERM_COUNT,
  );
}
