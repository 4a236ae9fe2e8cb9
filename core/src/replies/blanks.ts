import { findSpans } from '../text';

const BLANK_PATTERN = /\[[^[\]\n]{1,80}\]/g;

/** Returns the distinct blanks of a reply, such as "[tracking number]", with their brackets. */
export function listBlanks(text: string): string[] {
  return [...new Set(findSpans(text, BLANK_PATTERN).map((span) => span.text))];
}

/** Replaces each blank that has a non-empty entry in `valuesByBlank`. */
export function fillBlanks(text: string, valuesByBlank: Partial<Record<string, string>>): string {
  return text.replace(BLANK_PATTERN, (blank) => valuesByBlank[blank]?.trim() || blank);
}
