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

const WORD = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
/** Expressions whose parts mean something else alone: "non slip", "gluten free", "sans parfum". */
const WORD_OR_EXPRESSION = new RegExp(
  [
    String.raw`(?:non|anti|sans|ohne) \p{L}{3,}(?:-${WORD})*`,
    String.raw`stainless steel\b|(?:long|short) sleeved?s?\b|high (?:waist(?:ed)?|rise|heels?|pressure|speed|chair)\b`,
    String.raw`(?:year|yr|month)s?[ -]olds?\b`,
    String.raw`${WORD}(?:-${WORD})*(?: (?:free|frei|proof|resistant)(?![\p{L}-]| (?:of|from|von|to)\b))?`,
  ].join('|'),
  'giu',
);
/** Model numbers, and the age of another product's users. */
const PRODUCT_SPECIFIC_WORD = /\d{3}|-\d|\d\p{L}+\d|^(?:year|yr|month)s?[ -]old/iu;
const MIN_TERM_LENGTH = 3;
const MAX_TERM_LENGTH = 40;
const SHORT_TERMS = [
  'tv',
  'pc',
  'cd',
  'uv',
  'hd',
  '3d',
  '4k',
  '4g',
  '5g',
  'vr',
  'rc',
  'rv',
  'dj',
  'öl',
];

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
      !PRODUCT_SPECIFIC_WORD.test(word) &&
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

  return findSpans(text, WORD_OR_EXPRESSION).filter(
    (word) =>
      !isExcluded.subarray(word.startIndex, word.endIndex).includes(1) &&
      !ownBrandWords.has(foldText(word.text)) &&
      isSearchable(word.text, language),
  );
}
