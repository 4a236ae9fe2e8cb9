import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language, type Marketplace } from '../marketplaces';
import { getStem, type TextSpan } from '../text';
import { getNounClass } from '../titles';
import { findCandidateWords } from './candidateWords';
import { getMainSearchTerm } from './mainSearchTerm';

/** A title word weighs 1 to 2, the more the earlier it stands. */
const TITLE_POSITION_SCALE = 40;
const PRODUCT_NAME_BONUS = 1;
const BULLET_WEIGHT = 0.5;
const DESCRIPTION_WEIGHT = 0.2;
const MAX_READ_LENGTH = 5_000;
const MAX_NEIGHBOUR_LENGTH = 20;
const HTML_MARKUP = /<[^<>]*>|&#?\w+;/g;
/** What may stand between the two words of a phrase: "steel frame", "beurre de karité". */
const PHRASE_SEPARATORS: Partial<Record<Language, RegExp>> = { fr: /^ (?:de |à |d['’])?$/i };
const DEFAULT_PHRASE_SEPARATOR = /^ $/;

export interface TermUsage {
  /** The stem of a word, or both stems of a phrase. */
  stems: string[];
  /** The term's weight in each competitor that uses it. */
  weights: Map<Listing, number>;
  /** The total weight of each spelling. */
  spellings: Map<string, number>;
  isInTitle: boolean;
  /** Written in lower case somewhere, which the name of a brand or product line is not. */
  isCommonWord: boolean;
  /** Capitalised between lower-case words somewhere, as the name of a brand is. */
  isProperNoun: boolean;
  /** Followed by no further noun somewhere: true of "paint sprayer", false of "electric paint". */
  isComplete: boolean;
}

interface TermOccurrence extends Pick<
  TermUsage,
  'stems' | 'isInTitle' | 'isProperNoun' | 'isComplete'
> {
  text: string;
  weight: number;
}

export function getCommonestSpelling({ spellings }: TermUsage): string {
  return [...spellings].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

function isCapitalizedInSentence(text: string, word: TextSpan): boolean {
  return (
    /^\p{Lu}\p{Ll}/u.test(word.text) &&
    /\s\p{Ll}+ $/u.test(
      text.slice(Math.max(word.startIndex - MAX_NEIGHBOUR_LENGTH, 0), word.startIndex),
    ) &&
    /^ \p{Ll}/u.test(text.slice(word.endIndex, word.endIndex + 2))
  );
}

function listOccurrences(
  competitor: Listing,
  marketplace: Marketplace,
  brands: string[],
): TermOccurrence[] {
  const { language } = MARKETPLACE_DETAILS[marketplace];
  const { title, highlights = '', bullets = [], description = '' } = competitor;
  const heading = `${title}\n${highlights}`;
  const summary = [heading, ...bullets].join('\n');
  const text = `${summary}\n${description.replace(HTML_MARKUP, '\n')}`.slice(0, MAX_READ_LENGTH);
  const nameWords = getMainSearchTerm({ ...competitor, marketplace }).split(' ');
  const words = findCandidateWords(text, competitor, marketplace, brands);
  const phraseSeparator = (language && PHRASE_SEPARATORS[language]) ?? DEFAULT_PHRASE_SEPARATOR;
  const getKey = (word: TextSpan): string => getStem(word.text.replace(/[ -]/g, ''), language);
  const getNextWord = (index: number): TextSpan | undefined => {
    const [word, next] = words.slice(index, index + 2);
    return next && phraseSeparator.test(text.slice(word?.endIndex, next.startIndex))
      ? next
      : undefined;
  };

  return words.flatMap((word, index) => {
    const isInTitle = word.startIndex < heading.length;
    const titleWeight =
      1 +
      TITLE_POSITION_SCALE / (TITLE_POSITION_SCALE + word.startIndex) +
      (nameWords.includes(word.text.toLowerCase()) ? PRODUCT_NAME_BONUS : 0);
    const bodyWeight = word.startIndex < summary.length ? BULLET_WEIGHT : DESCRIPTION_WEIGHT;
    const occurrence: TermOccurrence = {
      stems: [getKey(word)],
      text: word.text,
      weight: isInTitle ? titleWeight : bodyWeight,
      isInTitle,
      // German capitalises every noun.
      isProperNoun: !isInTitle && language !== 'de' && isCapitalizedInSentence(text, word),
      isComplete: true,
    };
    const next = getNextWord(index);
    if (!next) {
      return occurrence;
    }
    const afterNext = getNextWord(index + 1);
    return [
      occurrence,
      {
        ...occurrence,
        stems: [getKey(word), getKey(next)],
        text: text.slice(word.startIndex, next.endIndex),
        isComplete:
          !afterNext ||
          (getNounClass(next.text, language) === 'product' &&
            !getNounClass(afterNext.text, language)),
      },
    ];
  });
}

function recordOccurrence(
  usages: Map<string, TermUsage>,
  { text, weight, ...occurrence }: TermOccurrence,
  competitor: Listing,
): void {
  const key = occurrence.stems.join(' ');
  const usage: TermUsage = usages.get(key) ?? {
    ...occurrence,
    weights: new Map(),
    spellings: new Map(),
    isCommonWord: false,
  };
  const spelling = text.toLowerCase();
  usage.weights.set(competitor, Math.max(usage.weights.get(competitor) ?? 0, weight));
  usage.spellings.set(spelling, (usage.spellings.get(spelling) ?? 0) + weight);
  usage.isCommonWord ||= text === spelling;
  usage.isInTitle ||= occurrence.isInTitle;
  usage.isProperNoun ||= occurrence.isProperNoun;
  usage.isComplete ||= occurrence.isComplete;
  usages.set(key, usage);
}

/** Returns how `competitors` use each word and two-word phrase that `listing` could use too. */
export function collectTermUsages(listing: Listing, competitors: Listing[]): TermUsage[] {
  const brands = [...new Set([listing, ...competitors].flatMap(({ brand }) => brand ?? []))];
  const usages = new Map<string, TermUsage>();
  for (const competitor of competitors) {
    for (const occurrence of listOccurrences(competitor, listing.marketplace, brands)) {
      recordOccurrence(usages, occurrence, competitor);
    }
  }
  return [...usages.values()];
}
