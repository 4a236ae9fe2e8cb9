import { findSpans, type TextSpan } from './tokenize';

const SENTENCE_END = /[.!?…](?=\s|$)|\n/g;
const ABBREVIATION =
  /(?:^|[\s(.])(?:(?<!\d )\p{L}|approx|bzw|ca|dr|env|etc|evtl|ex|fl|ggf|gr|incl|inkl|max|min|mr|mrs|n[or]|oz|réf|st|stk|usw|vs)\.$/iu;
const MAX_ABBREVIATION_LENGTH = 8;

/** Returns the trimmed sentences and lines of `text`, each with its final punctuation. */
export function splitSentences(text: string): TextSpan[] {
  const endIndexes = findSpans(text, SENTENCE_END)
    .map(({ endIndex }) => endIndex)
    .filter(
      (endIndex) =>
        !ABBREVIATION.test(text.slice(Math.max(endIndex - MAX_ABBREVIATION_LENGTH, 0), endIndex)),
    );
  return [...endIndexes, text.length].flatMap((endIndex, index) => {
    const untrimmed = text.slice(endIndexes[index - 1] ?? 0, endIndex).trimStart();
    const sentence = untrimmed.trimEnd();
    const startIndex = endIndex - untrimmed.length;
    return sentence ? { text: sentence, startIndex, endIndex: startIndex + sentence.length } : [];
  });
}
