import { z } from 'zod';
import { findClaims } from '../claims';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language } from '../marketplaces';
import { createTermMatcher, getContentStems } from '../text';
import { isNamedSize, needsNoun } from '../titles';
import { completePhrases } from './completePhrases';
import { rankWords } from './rankWords';
import { collectTermUsages, getCommonestSpelling } from './termUsages';

export const competitorTermSchema = z.object({
  term: z.string(),
  /** The term is in `listingCount` of `competitorCount` similar listings. */
  listingCount: z.int(),
  competitorCount: z.int(),
});
export type CompetitorTerm = z.infer<typeof competitorTermSchema>;

const MAX_COMPETITOR_TERM_COUNT = 60;
export const MAX_MISSING_TERM_COUNT = 20;

/** Removes the case ending of a German adjective that stands without its noun: "trockener". */
function getBaseForm(term: string, language: Language | undefined): string {
  return language === 'de' && !term.includes(' ') && needsNoun(term, language)
    ? term.replace(/e[mnrs]?$/, '').replace(/ibl$/, 'ibel')
    : term;
}

/** "Double" is a size, but "double wall" is not. */
function hasNamedSize(term: string): boolean {
  return term
    .replace(/^double /, '')
    .split(' ')
    .some(isNamedSize);
}

/** Returns the terms that similar listings use, best first, whether or not `listing` has them. */
export function getCompetitorTerms(
  listing: Listing,
  competitorListings: Listing[],
): CompetitorTerm[] {
  const { marketplace } = listing;
  const { language } = MARKETPLACE_DETAILS[marketplace];
  const usages = collectTermUsages(listing, competitorListings);
  return completePhrases(rankWords(usages, listing), usages, language)
    .map((usage) => ({
      term: getBaseForm(getCommonestSpelling(usage), language),
      listingCount: usage.weights.size,
      competitorCount: competitorListings.length,
    }))
    .filter(({ term }) => !hasNamedSize(term))
    .slice(0, MAX_COMPETITOR_TERM_COUNT)
    .filter(
      ({ term }) =>
        !language ||
        findClaims(term, { language, marketplace, productText: listing.title }).length === 0,
    );
}

/** Returns the `competitorTerms` that add a word to `listing` and to the terms before them. */
export function selectMissingTerms(
  listing: Listing,
  competitorTerms: CompetitorTerm[],
): CompetitorTerm[] {
  if (competitorTerms.length === 0) {
    return [];
  }
  const { brand, title, highlights, bullets = [], description, searchTerms, marketplace } = listing;
  const { language } = MARKETPLACE_DETAILS[marketplace];
  const hasTerm = createTermMatcher(
    [brand, title, highlights, ...bullets, description, searchTerms].join('\n'),
    language,
  );
  const suggestedStems = new Set<string>();
  return competitorTerms
    .filter(({ term }) => !hasTerm(term))
    .filter(({ term }) => {
      const newStems = term
        .split(' ')
        .filter((word) => !hasTerm(word))
        .flatMap((word) => getContentStems(word, language))
        .filter((stem) => !suggestedStems.has(stem));
      newStems.forEach((stem) => suggestedStems.add(stem));
      return newStems.length > 0;
    });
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
