import { splitSentences, type TextRange } from '../text';

/** Removes the sentences that `range` touches, since "Write to us at ." would be left otherwise. */
export function removeViolation(text: string, range: TextRange): string {
  const sentences = splitSentences(text).filter(
    ({ startIndex, endIndex }) => startIndex < range.endIndex && range.startIndex < endIndex,
  );
  const before = text.slice(0, sentences[0]?.startIndex ?? range.startIndex);
  const after = text.slice(sentences[sentences.length - 1]?.endIndex ?? range.endIndex);
  const leadingGap = before.slice(before.trimEnd().length);
  const trailingGap = after.slice(0, after.length - after.trimStart().length);
  // The gap with more line breaks is kept, so that paragraphs stay apart.
  const gap =
    trailingGap.split('\n').length > leadingGap.split('\n').length ? trailingGap : leadingGap;
  return (before.trimEnd() + gap + after.trimStart()).trim();
}
