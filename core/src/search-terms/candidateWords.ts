import { findClaims } from '../claims';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS, type Language, type Marketplace } from '../marketplaces';
import {
  findSpans,
  foldText,
  getFunctionWordClass,
  getWords,
  isStopWord,
  type TextSpan,
} from '../text';
import { findBrandMentions, findQuantities, isColourWord } from '../titles';
import { isFillerWord } from './fillerWords';
import { findProhibitedWords } from './prohibitedWords';

/** Keeps "non-slip" and "BPA-free" whole. */
const HYPHENATED_WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:-\p{L}[\p{L}\p{M}]*)?/gu;
const MIN_TERM_LENGTH = 3;
const MAX_TERM_LENGTH = 40;
const SHORT_TERMS = ['tv', 'pc', 'cd', 'uv', 'hd', '3d', '4k', 'öl'];

function isSearchable(word: string, language: Language | undefined): boolean {
  const parts = getWords(word);
  const isMeaningless = (part: string): boolean =>
    isStopWord(part, language) ||
    getFunctionWordClass(part, language) !== undefined ||
    isFillerWord(part, language);
  return (
    SHORT_TERMS.includes(word.toLowerCase()) ||
    (word.length >= MIN_TERM_LENGTH &&
      word.length <= MAX_TERM_LENGTH &&
      /^\p{L}/u.test(word) &&
      !parts.every(isMeaningless) &&
      !parts.some(isColourWord))
  );
}

/**
 * Returns the words of a competitor's `text` that another listing could use: no brand, banned
 * claim, prohibited word, quantity or colour.
 */
export function findCandidateWords(
  text: string,
  competitor: Listing,
  marketplace: Marketplace,
  brands: string[],
): TextSpan[] {
  const { language } = MARKETPLACE_DETAILS[marketplace];
  const foldedText = foldText(text);
  const excludedRanges = [
    ...(language ? findClaims(text, { language, marketplace, productText: competitor.title }) : []),
    ...findProhibitedWords(text),
    ...findQuantities(text),
    ...brands
      .filter((brand) => foldedText.includes(foldText(brand).slice(0, 2)))
      .flatMap((brand) => findBrandMentions(text, brand)),
  ];
  const isExcluded = new Uint8Array(text.length);
  excludedRanges.forEach(({ startIndex, endIndex }) => isExcluded.fill(1, startIndex, endIndex));
  const ownBrandWords = new Set(getWords(foldText(competitor.brand ?? '')));

  return findSpans(text, HYPHENATED_WORD).filter(
    (word) =>
      !isExcluded[word.startIndex] &&
      !isExcluded[word.endIndex - 1] &&
      !ownBrandWords.has(foldText(word.text)) &&
      isSearchable(word.text, language),
  );
}
