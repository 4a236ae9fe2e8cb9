/** UTF-16 indexes; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export interface TextSpan extends TextRange {
  text: string;
}

const WORD = /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}\u00AD]|[.,](?<=\d.)(?=\d))*/gu;

/** Returns every match in `text` of the global `pattern`, which must not match empty text. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  const spans: TextSpan[] = [];
  // `matchAll` would copy `pattern` on every call, which costs more than matching a short text.
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match?.[0]; match = pattern.exec(text)) {
    spans.push({ text: match[0], startIndex: match.index, endIndex: pattern.lastIndex });
  }
  return spans;
}

/** Returns the words of `text` as written. Hyphens and apostrophes separate words; "1,5" is one. */
export function getWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Returns the words of `getWords` with their ranges. */
export function tokenize(text: string): TextSpan[] {
  return findSpans(text, WORD);
}
