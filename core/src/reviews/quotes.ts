import { getFullText, type Review } from '../review-import';
import type { Quote } from '../review-results';
import { splitSentences, type TextRange } from '../text';
import type { ReviewRange } from './extractTopics';

export const MAX_QUOTE_COUNT = 3;
const MAX_CONTEXT_LENGTH = 90;
const IDEAL_QUOTE_LENGTH = 70;
const MAX_CANDIDATE_COUNT = 12;

/** Returns the sentence of `text` that holds `range`. A long one is cut between words. */
export function createQuote(text: string, range: TextRange): Quote {
  const windowStartIndex = Math.max(range.startIndex - MAX_CONTEXT_LENGTH, 0);
  const windowEndIndex = range.endIndex + MAX_CONTEXT_LENGTH;
  const textBefore = text.slice(windowStartIndex, range.startIndex);
  const textAfter = text.slice(range.endIndex, windowEndIndex);
  const wordsBefore = windowStartIndex > 0 ? textBefore.replace(/^\S*/, '') : textBefore;
  const wordsAfter = windowEndIndex < text.length ? textAfter.replace(/\S*$/, '') : textAfter;
  const excerpt = wordsBefore + text.slice(range.startIndex, range.endIndex) + wordsAfter;
  const phraseEndIndex = excerpt.length - wordsAfter.length;

  const sentences = splitSentences(excerpt).filter(
    ({ startIndex, endIndex }) => endIndex > wordsBefore.length && startIndex < phraseEndIndex,
  );
  const offset = sentences[0]?.startIndex ?? 0;
  return {
    text: excerpt.slice(offset, sentences.at(-1)?.endIndex),
    startIndex: wordsBefore.length - offset,
    endIndex: phraseEndIndex - offset,
  };
}

/** Returns quotes from different reviews, preferring high `getPriority` and then a readable length. */
export function selectQuotes<Mention extends ReviewRange>(
  reviews: Review[],
  mentions: Mention[],
  getPriority: (mention: Mention) => number,
): Quote[] {
  const candidates = [...mentions]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((mention) => {
      const quote = createQuote(getFullText(reviews[mention.reviewIndex] ?? { text: '' }), mention);
      return { mention, quote, lengthPenalty: Math.abs(quote.text.length - IDEAL_QUOTE_LENGTH) };
    })
    .sort(
      (first, second) =>
        getPriority(second.mention) - getPriority(first.mention) ||
        first.lengthPenalty - second.lengthPenalty,
    );
  return candidates
    .filter(
      ({ mention, quote }, index) =>
        index ===
        candidates.findIndex(
          (other) =>
            other.mention.reviewIndex === mention.reviewIndex || other.quote.text === quote.text,
        ),
    )
    .slice(0, MAX_QUOTE_COUNT)
    .map(({ quote }) => quote);
}
