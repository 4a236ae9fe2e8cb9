/** Counts the code points of `text` in NFC, so an accent counts the same however it was typed. */
export function countCharacters(text: string): number {
  return text.normalize('NFC').replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;
}

/** Counts the UTF-8 bytes of `text` in NFC. */
export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFC')).length;
}

/** Returns `text` on one line, with single spaces. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
