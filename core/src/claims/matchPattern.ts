import { compileFragment, compilePhrase, findSpans, type TextRange } from '../text';
import type { ClaimPattern } from './lexicon/types';

/** How far a partner phrase may be from the match. */
const PARTNER_DISTANCE = 60;
/** How much of the match's sentence is searched for another meaning. */
const CONTEXT_DISTANCE = 100;
const MAX_COMPOUND_PART_LENGTH = 30;
const SENTENCE_BREAK = /(?<=\w{4}|[)*])[.!?]\s|[\n|•]/;
const WORD_CHARACTER = /\w/;

export interface PatternMatch extends TextRange {
  replacement?: string;
}

/** Both arguments are folded, and the returned ranges refer to `text`. */
export type PatternMatcher = (text: string, productText: string) => PatternMatch[];

function expandToWords(text: string, range: TextRange): TextRange {
  let { startIndex, endIndex } = range;
  while (
    range.startIndex - startIndex < MAX_COMPOUND_PART_LENGTH &&
    WORD_CHARACTER.test(text.charAt(startIndex - 1))
  ) {
    startIndex -= 1;
  }
  while (
    endIndex - range.endIndex < MAX_COMPOUND_PART_LENGTH &&
    WORD_CHARACTER.test(text.charAt(endIndex))
  ) {
    endIndex += 1;
  }
  return { startIndex, endIndex };
}

/** Returns the parts of the sentence on either side of `range`. */
function getSurroundings(
  text: string,
  { startIndex, endIndex }: TextRange,
): { before: string; after: string } {
  const matchLength = endIndex - startIndex;
  const [sentenceRest = ''] = text
    .slice(startIndex, endIndex + CONTEXT_DISTANCE)
    .split(SENTENCE_BREAK);
  return {
    before:
      text
        .slice(Math.max(startIndex - CONTEXT_DISTANCE, 0), startIndex)
        .split(SENTENCE_BREAK)
        .at(-1) ?? '',
    after: sentenceRest.slice(matchLength),
  };
}

function extendToPartner(
  range: TextRange,
  before: string,
  after: string,
  partner: RegExp,
  isVerbFinal: boolean | undefined,
): TextRange | undefined {
  const [next] = findSpans(after, partner);
  if (next && next.startIndex <= PARTNER_DISTANCE) {
    return { startIndex: range.startIndex, endIndex: range.endIndex + next.endIndex };
  }
  const previous = findSpans(before, partner).at(-1);
  const allowedGap = isVerbFinal ? /^[\w\s&-]{0,25}$/ : /^[\s-]$/;
  if (previous && allowedGap.test(before.slice(previous.endIndex))) {
    return {
      startIndex: range.startIndex - before.length + previous.startIndex,
      endIndex: range.endIndex,
    };
  }
  return undefined;
}

export function createPatternMatcher(pattern: ClaimPattern): PatternMatcher {
  const phrase = (pattern.isFragment ? compileFragment : compilePhrase)(pattern.phrase, 'g');
  const partner = pattern.partner ? compilePhrase(pattern.partner, 'g') : undefined;
  const productContext = pattern.productContext
    ? compileFragment(pattern.productContext)
    : undefined;
  const notAfter = pattern.notAfter ? compileFragment(`${pattern.notAfter}$`) : undefined;
  const notBefore = pattern.notBefore ? compileFragment(`^${pattern.notBefore}`) : undefined;
  const notNear = pattern.notNear ? compileFragment(pattern.notNear) : undefined;
  const replacements = Object.entries(pattern.replacements ?? {}).map(
    ([replacedPhrase, replacement]) => ({
      replacedPhrase: compilePhrase(replacedPhrase, 'y'),
      replacement,
    }),
  );

  function findReplacement(text: string, { startIndex, endIndex }: TextRange): string | undefined {
    return replacements.find(({ replacedPhrase }) => {
      replacedPhrase.lastIndex = startIndex;
      return replacedPhrase.test(text) && replacedPhrase.lastIndex === endIndex;
    })?.replacement;
  }

  return (text, productText) => {
    const spans = findSpans(text, phrase);
    if (
      spans.length === 0 ||
      (productContext && !productContext.test(productText) && !productContext.test(text))
    ) {
      return [];
    }
    return spans.flatMap((span) => {
      const range = pattern.isFragment ? expandToWords(text, span) : span;
      const { before, after } = getSurroundings(text, range);
      if (notAfter?.test(before) || notBefore?.test(after)) {
        return [];
      }
      const claimRange = partner
        ? extendToPartner(range, before, after, partner, pattern.isVerbFinal)
        : range;
      if (
        !claimRange ||
        notNear?.test(before + text.slice(range.startIndex, range.endIndex) + after)
      ) {
        return [];
      }
      return {
        startIndex: claimRange.startIndex,
        endIndex: claimRange.endIndex,
        replacement: findReplacement(text, claimRange),
      };
    });
  };
}
