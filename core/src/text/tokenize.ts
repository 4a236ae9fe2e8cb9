/** UTF-16 indexes; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export interface TextSpan extends TextRange {
  text: string;
}

const WORD = /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}\u00AD]|[.,](?<=\d.)(?=\d))*/gu;

/** Returns every match of the global `pattern` in `text`. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    text: match[0],
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Returns the words of `text` as written. Hyphens and apostrophes separate words; "1,5" is one. */
export function getWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Returns the words of `getWords` with their ranges. */
export function tokenize(text: string): TextSpan[] {
  return findSpans(text, WORD);
}
