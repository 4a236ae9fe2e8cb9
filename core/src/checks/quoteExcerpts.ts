import type { Finding } from '../audit';
import type { Listing } from '../listing';
import type { TextRange } from '../text';
import { getListingEntries, type ListingEntry } from './listingFields';

const MAX_EXCERPT_COUNT = 3;
const CONTEXT_LENGTH = 45;
const MAX_QUOTE_LENGTH = 120;

export interface QuoteExcerpt extends ListingEntry {
  /** The quoted words, as ranges of the excerpt's `text`. */
  ranges: TextRange[];
}

/** Widens `quote` by up to CONTEXT_LENGTH on each side, to whole words. */
function getExcerptRange(text: string, quote: TextRange): TextRange {
  const quoteEndIndex = Math.min(quote.endIndex, quote.startIndex + MAX_QUOTE_LENGTH);
  const firstIndex = quote.startIndex - CONTEXT_LENGTH;
  const lastIndex = quoteEndIndex + CONTEXT_LENGTH;
  return {
    startIndex:
      firstIndex <= 0
        ? 0
        : Math.min(text.indexOf(' ', firstIndex) + 1 || Infinity, quote.startIndex),
    endIndex:
      lastIndex >= text.length
        ? text.length
        : Math.max(text.lastIndexOf(' ', lastIndex), quoteEndIndex),
  };
}

/** Returns the first quotes of `finding` with the words around them. Close quotes share an excerpt. */
export function getQuoteExcerpts(
  listing: Listing,
  finding: Pick<Finding, 'field' | 'quotes'>,
): QuoteExcerpt[] {
  const excerpts: QuoteExcerpt[] = [];
  for (const entry of getListingEntries(listing).filter(({ field }) => field === finding.field)) {
    const quotes = finding.quotes
      .filter(({ bulletIndex }) => bulletIndex === entry.bulletIndex)
      .sort((first, second) => first.startIndex - second.startIndex);
    let shownEndIndex = 0;
    for (const quote of quotes) {
      if (quote.endIndex <= shownEndIndex) {
        continue;
      }
      const { startIndex, endIndex } = getExcerptRange(entry.text, quote);
      const prefix = startIndex > 0 ? '… ' : '';
      const offset = prefix.length - startIndex;
      excerpts.push({
        ...entry,
        text:
          prefix +
          entry.text.slice(startIndex, endIndex) +
          (endIndex < entry.text.length ? ' …' : ''),
        ranges: quotes
          .filter((other) => other.startIndex >= startIndex && other.startIndex < endIndex)
          .map((other) => ({
            startIndex: other.startIndex + offset,
            endIndex: Math.min(other.endIndex, endIndex) + offset,
          })),
      });
      shownEndIndex = endIndex;
    }
  }
  return excerpts.slice(0, MAX_EXCERPT_COUNT);
}
