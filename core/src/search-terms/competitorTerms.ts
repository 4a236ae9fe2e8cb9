import { z } from 'zod';
import { findClaims } from '../claims';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language } from '../marketplaces';
import { createTermMatcher, foldText, getWords } from '../text';
import { getNounClass, isNamedSize } from '../titles';
import { isShopperWord } from './shopperWords';
import { collectTermUsages, type TermUsage } from './termUsages';

export const competitorTermSchema = z.object({
  term: z.string(),
  /** The term is in `listingCount` of `competitorCount` similar listings. */
  listingCount: z.int(),
  competitorCount: z.int(),
});
export type CompetitorTerm = z.infer<typeof competitorTermSchema>;

const MAX_COMPETITOR_TERM_COUNT = 60;
export const MAX_MISSING_TERM_COUNT = 20;
/** Shoppers search by product names, audiences and materials more than by other words. */
const SEARCH_VOCABULARY_FACTOR = 1.5;

function isSearchVocabulary(term: string, language: Language | undefined): boolean {
  return term
    .split(' ')
    .some((word) => getNounClass(word, language) !== undefined || isShopperWord(word, language));
}

function rateTerm(
  { weights, spellings, isInTitle, isCommonWord }: TermUsage,
  listing: Listing,
): { term: string; listingCount: number; weight: number } {
  const [term] = [...spellings].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  const brandKeys = new Set(
    [...weights.keys()].map(({ brand, title }) => foldText(brand ?? getWords(title)[0] ?? '')),
  );
  const { language } = MARKETPLACE_DETAILS[listing.marketplace];
  const isVocabulary = isSearchVocabulary(term, language);
  const isShared = weights.size > 1;
  // An unknown, capitalised word that only one other brand uses is probably its product line.
  const isGeneric =
    isVocabulary ||
    isCommonWord ||
    brandKeys.size > 1 ||
    (isShared && brandKeys.has(foldText(listing.brand ?? '')));
  // "Double" is a size, but "double wall" is not.
  const isSize = term
    .replace(/^double /, '')
    .split(' ')
    .some(isNamedSize);
  const isEligible =
    isGeneric &&
    !isSize &&
    (isInTitle || (isShared && isSearchVocabulary(term.split(' ').at(-1) ?? '', language)));
  const totalWeight = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
  return {
    term,
    listingCount: weights.size,
    weight: isEligible ? totalWeight * (isVocabulary ? SEARCH_VOCABULARY_FACTOR : 1) : 0,
  };
}

/** Returns the terms that similar listings use, best first, whether or not `listing` has them. */
export function getCompetitorTerms(
  listing: Listing,
  competitorListings: Listing[],
): CompetitorTerm[] {
  const { marketplace } = listing;
  const { language } = MARKETPLACE_DETAILS[marketplace];
  return collectTermUsages(listing, competitorListings)
    .map((usage) => rateTerm(usage, listing))
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_COMPETITOR_TERM_COUNT)
    .filter(
      ({ term }) =>
        !language ||
        findClaims(term, { language, marketplace, productText: listing.title }).length === 0,
    )
    .map(({ term, listingCount }) => ({
      term,
      listingCount,
      competitorCount: competitorListings.length,
    }));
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
