import { z } from 'zod';
import { normalizeTerm, termTargetSchema } from '../alerts';
import { getListingText, TEXT_FIELDS } from '../audit';
import type { JobContract } from '../jobs';
import { SEARCH_PAGE_SIZE } from '../limits';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS } from '../marketplaces';
import { productReferenceSchema } from '../product-id';
import { createTermMatcher, getWords, isStopWord } from '../text';
import { productSummarySchema } from './sources';

export const MAX_INDEX_TERM_COUNT = 50;
/** At Amazon's two searches a second, two pages of 50 terms take under a minute. */
export const MAX_SEARCHED_POSITION = 2 * SEARCH_PAGE_SIZE;

export const TERM_STATUSES = ['firstPage', 'laterPage', 'notFound', 'unchecked'] as const;
export type TermStatus = (typeof TERM_STATUSES)[number];

const termResultSchema = z.object({
  term: z.string(),
  status: z.enum(TERM_STATUSES),
  position: z.int().optional(),
  /** The fields that have every word of the term. */
  fields: z.array(z.enum(TEXT_FIELDS)),
  /** The words of the term that no field has. */
  missingWords: z.array(z.string()),
});
export type TermResult = z.infer<typeof termResultSchema>;

const inputSchema = z.strictObject({
  product: productReferenceSchema,
  terms: z.array(termTargetSchema.shape.term).min(1).max(MAX_INDEX_TERM_COUNT),
});

const outputSchema = z.object({
  product: productSummarySchema,
  hasCatalogAccess: z.boolean(),
  /** Amazon shows backend search terms only to the listing's own seller. */
  hasBackendTerms: z.boolean(),
  results: z.array(termResultSchema),
});
export type IndexCheckOutput = z.infer<typeof outputSchema>;

export const indexCheckContract: JobContract<z.infer<typeof inputSchema>, IndexCheckOutput> = {
  kind: 'indexCheck',
  inputSchema,
  outputSchema,
};

const TERM_SEPARATOR = /[\r\n\t;|]|,(?!\d)|(?<!\d),/;
const LIST_MARKER = /^\s*(?:[-*•–]|\d{1,2}[.)])\s+/;

/** Returns the distinct terms of a typed or pasted list. A column of figures beside them is ignored. */
export function parseTermList(text: string): string[] {
  const terms = text
    .split(TERM_SEPARATOR)
    .map((item) => normalizeTerm(item.replace(LIST_MARKER, '')));
  return [...new Set(terms.filter((term) => /\p{L}/u.test(term)))];
}

/** Returns the function that tells where `listing` has the words of a term. */
export function createTermLocator(
  listing: Listing,
): (term: string) => Pick<TermResult, 'fields' | 'missingWords'> {
  const { language } = MARKETPLACE_DETAILS[listing.marketplace];
  const isInListing = createTermMatcher(getListingText(listing), language);
  const fieldMatchers = TEXT_FIELDS.map((field) => ({
    field,
    hasTerm: createTermMatcher([listing[field]].flat().join('\n'), language),
  }));
  return (term) => ({
    fields: fieldMatchers.filter(({ hasTerm }) => hasTerm(term)).map(({ field }) => field),
    missingWords: isInListing(term)
      ? []
      : getWords(term).filter((word) => !isStopWord(word, language) && !isInListing(word)),
  });
}
