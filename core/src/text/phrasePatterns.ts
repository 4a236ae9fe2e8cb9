import { createSourceRangeMapper, foldText } from './fold';
import { findSpans, type TextSpan } from './tokenize';

/**
 * Joins phrases, separated by a comma and white space, into one phrase for `compilePhrase`.
 * A phrase is a lower-case regular expression in which a space also matches a hyphen.
 */
export function anyOf(template: TemplateStringsArray, ...nestedPhrases: string[]): string {
  return `(?:${String.raw(template, ...nestedPhrases)
    .trim()
    .split(/,\s+/)
    .join('|')})`;
}

function getPatternSource(phrase: string): string {
  // An umlaut is also typed as "ae", "oe" or "ue".
  return foldText(phrase.replace(/[äöü]/g, '(?:$&e?)'))
    .replaceAll(' ?', '[\\s-]{0,2}')
    .replaceAll(' ', '[\\s-]{1,2}');
}

/** Returns the expression that matches `phrase` as whole words of folded text. */
export function compilePhrase(phrase: string, flags = ''): RegExp {
  return new RegExp(`(?<!\\w)(?:${getPatternSource(phrase)})(?!\\w)`, flags);
}

/** Returns the expression that matches `phrase` anywhere in folded text, inside compounds too. */
export function compileFragment(phrase: string, flags = ''): RegExp {
  return new RegExp(getPatternSource(phrase), flags);
}

/** Returns the spans of `text` whose folded form matches the global `pattern`. */
export function findPhrases(
  text: string,
  pattern: RegExp,
  foldedText = foldText(text),
): TextSpan[] {
  const foldedSpans = findSpans(foldedText, pattern);
  if (foldedSpans.length === 0) {
    return [];
  }
  return foldedSpans
    .map(createSourceRangeMapper(text))
    .map((range) => ({ text: text.slice(range.startIndex, range.endIndex), ...range }));
}
