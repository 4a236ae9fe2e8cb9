import type { Finding } from '../audit';
import type { Listing } from '../listing';
import type { TextRange } from '../text';
import { getListingEntries, type ListingEntry } from './listingFields';

const MAX_EXCERPT_COUNT = 3;
const CONTEXT_LENGTH = 45;
const MAX_QUOTE_LENGTH = 120;

interface QuoteExcerpt extends ListingEntry {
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

/** Merges the excerpt ranges of `quotes` that overlap or touch. */
function getPassages(text: string, quotes: TextRange[]): TextRange[] {
  const passages: TextRange[] = [];
  for (const quote of [...quotes].sort((first, second) => first.startIndex - second.startIndex)) {
    const range = getExcerptRange(text, quote);
    const previous = passages.at(-1);
    if (previous && range.startIndex <= previous.endIndex + 1) {
      previous.endIndex = Math.max(previous.endIndex, range.endIndex);
    } else {
      passages.push(range);
    }
  }
  return passages;
}

/** Returns the first quotes of `finding` with the words around them. Close quotes share an excerpt. */
export function getQuoteExcerpts(
  listing: Listing,
  finding: Pick<Finding, 'field' | 'quotes'>,
): QuoteExcerpt[] {
  return getListingEntries(listing)
    .filter(({ field }) => field === finding.field)
    .flatMap((entry) => {
      const quotes = finding.quotes.filter(({ bulletIndex }) => bulletIndex === entry.bulletIndex);
      return getPassages(entry.text, quotes).map(({ startIndex, endIndex }) => {
        const prefix = startIndex > 0 ? '… ' : '';
        const suffix = endIndex < entry.text.length ? ' …' : '';
        const offset = prefix.length - startIndex;
        return {
          ...entry,
          text: prefix + entry.text.slice(startIndex, endIndex) + suffix,
          ranges: quotes
            .filter((quote) => quote.startIndex >= startIndex && quote.startIndex < endIndex)
            .map((quote) => ({
              startIndex: quote.startIndex + offset,
              endIndex: Math.min(quote.endIndex, endIndex) + offset,
            })),
        };
      });
    })
    .slice(0, MAX_EXCERPT_COUNT);
}
