import type { Listing } from '../listing';
import { auditListing } from './auditListing';

/** Returns the numbers of `text` that `sourceText` lacks, as they are written in `text`. */
export function findNumbersNotInSource(text: string, sourceText: string): string[] {
  const sourceNumbers = new Set(sourceText.match(/\d+/g));
  return [...new Set(text.match(/\d+/g))].filter((number) => !sourceNumbers.has(number));
}

/** Returns every text field of `listing`, and its brand, one a line. */
export function getListingText({
  brand,
  title,
  highlights,
  bullets = [],
  description,
  searchTerms,
}: Listing): string {
  return [brand, title, highlights, ...bullets, description, searchTerms]
    .filter(Boolean)
    .join('\n');
}

/**
 * Returns the problems of a listing that a model wrote, as instructions for its second attempt:
 * broken rules, and numbers that `sourceText` lacks. The listing is valid when there are none.
 */
export function validateGeneratedListing(listing: Listing, sourceText: string): string[] {
  return [
    ...auditListing(listing).findings.map(({ id }) => id),
    ...findNumbersNotInSource(getListingText(listing), sourceText).map(
      (number) => `The number ${number} is not in the source.`,
    ),
  ];
}
