import { createSourceRangeMapper, findSpans, foldText, getWords, type TextSpan } from '../text';

export type ProhibitionReason = 'brand' | 'asin' | 'temporary' | 'subjective' | 'profanity';

export interface ProhibitedWord extends TextSpan {
  reason: ProhibitionReason;
}

/** Returns the words of `text` that Amazon prohibits in backend search terms. */
export function findProhibitedWords(text: string, brand = ''): ProhibitedWord[] {
  const patterns: [ProhibitionReason, string][] = [
    ['brand', getWords(foldText(brand)).join(' ')],
    ['asin', 'b0[a-z0-9]{8}'],
    ['temporary', 'new|latest|neu|nouveau'],
    ['subjective', 'best|cheap|beste|meilleur'],
  ];
  const getSourceRange = createSourceRangeMapper(text);
  return patterns
    .filter(([, source]) => source)
    .flatMap(([reason, source]) =>
      findSpans(foldText(text), new RegExp(`\\b(?:${source})\\b`, 'g'))
        .map(getSourceRange)
        .map((range) => ({ ...range, text: text.slice(range.startIndex, range.endIndex), reason })),
    );
}
