import { z } from 'zod';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS } from '../marketplaces';
import { createTermMatcher, getWords, isStopWord } from '../text';

export const competitorTermSchema = z.object({
  term: z.string(),
  /** The term is in `listingCount` of `competitorCount` similar listings. */
  listingCount: z.int(),
  competitorCount: z.int(),
});
export type CompetitorTerm = z.infer<typeof competitorTermSchema>;

/** Returns the terms that similar listings share, best first, whether or not `listing` has them. */
export function getCompetitorTerms(
  listing: Listing,
  competitorListings: Listing[],
): CompetitorTerm[] {
  const { language } = MARKETPLACE_DETAILS[listing.marketplace];
  const counts = new Map<string, number>();
  for (const word of competitorListings.flatMap(({ title }) => [
    ...new Set(getWords(title.toLowerCase())),
  ])) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts]
    .filter(
      ([term, count]) => count > 1 && /^\p{L}{3,}$/u.test(term) && !isStopWord(term, language),
    )
    .sort((first, second) => second[1] - first[1])
    .slice(0, 40)
    .map(([term, listingCount]) => ({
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
  const { title, highlights, bullets = [], description, searchTerms, marketplace } = listing;
  const hasTerm = createTermMatcher(
    [title, highlights, ...bullets, description, searchTerms].join('\n'),
    MARKETPLACE_DETAILS[marketplace].language,
  );
  return competitorTerms.filter(({ term }) => !hasTerm(term));
}

/** Returns the terms that similar listings share and `listing` lacks, best first. */
export function findMissingTerms(
  listing: Listing,
  competitorListings: Listing[],
): CompetitorTerm[] {
  return selectMissingTerms(listing, getCompetitorTerms(listing, competitorListings));
}
