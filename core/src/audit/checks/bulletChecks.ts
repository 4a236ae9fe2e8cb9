import type { Language } from '../../marketplaces';
import {
  anyOf,
  compilePhrase,
  countCharacters,
  findPhrases,
  findSpans,
  type TextSpan,
} from '../../text';
import { capitalize } from '../edits/letterCase';
import { removeWording } from '../edits/removeWording';
import { removeSpans, replaceSpans } from '../edits/replaceSpans';
import { MAX_BULLET_LENGTH, MIN_BULLET_COUNT, RECOMMENDED_BULLET_COUNT } from '../limits';
import {
  createSpanCheck,
  findExcessLength,
  quoteWholeText,
  type FieldScope,
  type FieldText,
  type RuleCheck,
} from './ruleCheck';

const FIELDS = ['bullets'] as const;
const MIN_BULLET_LENGTH = 10;
const MAX_TOTAL_LENGTH = 1_000;
/** A shorter bullet is read at a glance without a header. */
const MIN_LENGTH_FOR_HEADER = 100;
const PENALTY_PER_REQUIRED_BULLET = 0.25;
const PENALTY_PER_RECOMMENDED_BULLET = 0.07;

const BANNED_CHARACTERS = /[™®€…†‡¢£¥©±~]/g;
const APPROXIMATELY: Record<Language, string> = { en: 'approx. ', de: 'ca. ', fr: 'env. ' };
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  '™': '',
  '®': '',
  '©': '',
  '†': '',
  '‡': '',
  '…': '...',
  '±': '+/-',
};
const MATERIAL_PHRASE = compilePhrase(
  anyOf`(?:made from|contains) (?:bamboo|soy)(?! (?:viscose|rayon|lyocell|wood))`,
  'g',
);
const ASIN = /(?:ASIN:? ?)?\bB0[A-Z0-9]{8}\b/g;
const PLACEHOLDER = compilePhrase(
  anyOf`^(?:na|none|test|k\. ?a|bullet(?: point)? ?\d?)(?=\.?$), n/a, tbd, no[tn] applicable(?!:|\s\w), copy pending, to be (?:decided|determined), lorem ipsum, keine angabe, platzhalter, à compléter(?=\.?$)`,
  'g',
);
const HEADER =
  /^.{2,70}?(?:[:：】\]|]|\s[-–—]|[-–—]\s|--|—)|^\W{0,4}[\p{Lu}\d][\p{Lu}\d &%'’-]{7}/u;
const LOWER_CASE_START = /^\p{Ll}[\p{Ll}'’-]*(?![\p{L}\d])/gu;
const FINAL_PUNCTUATION = /(?<!\b(?:etc|usw|inkl|uvm|oz|in|\w)|[.!;,])[.!;,]{1,3}(?=\s*$)/g;

function countBullets({ texts }: FieldScope): number {
  return texts.filter(({ text }) => text.trim() !== '').length;
}

function getPlainCharacter(
  bullet: string,
  { text, startIndex, endIndex }: TextSpan,
  language: Language | undefined,
): string {
  if (text !== '~') {
    return CHARACTER_REPLACEMENTS[text] ?? text;
  }
  if (!/^ ?\+?\d/.test(bullet.slice(endIndex, endIndex + 3))) {
    return ' ';
  }
  const isRange = /\d ?[\p{L}°%℃℉"]{0,3} ?$/u.test(
    bullet.slice(Math.max(startIndex - 6, 0), startIndex),
  );
  return isRange ? '-' : APPROXIMATELY[language ?? 'de'];
}

function isRepeated(fieldText: FieldText, { texts }: FieldScope): boolean {
  const getKey = ({ foldedText }: FieldText): string => foldedText.trim().replace(/[.!]$/, '');
  const isSame = (other: FieldText): boolean =>
    Math.abs(other.foldedText.length - fieldText.foldedText.length) < MIN_BULLET_LENGTH &&
    getKey(other) === getKey(fieldText);
  return fieldText.text.trim() !== '' && texts.slice(0, texts.indexOf(fieldText)).some(isSame);
}

export const BULLET_CHECKS: RuleCheck[] = [
  {
    ruleId: 'bulletsMissing',
    fields: FIELDS,
    findViolation: (scope) => countBullets(scope) === 0 && { penalty: 1 },
  },
  {
    ruleId: 'bulletsTooFew',
    fields: FIELDS,
    findViolation: (scope) => {
      const count = countBullets(scope);
      return (
        count > 0 &&
        count < MIN_BULLET_COUNT && {
          parameters: { count },
          penalty: PENALTY_PER_REQUIRED_BULLET * (MIN_BULLET_COUNT + 1 - count),
        }
      );
    },
  },
  {
    ruleId: 'bulletsBelowFive',
    fields: FIELDS,
    findViolation: (scope) => {
      const count = countBullets(scope);
      return (
        count >= MIN_BULLET_COUNT &&
        count < RECOMMENDED_BULLET_COUNT && {
          parameters: { count },
          penalty: PENALTY_PER_RECOMMENDED_BULLET * (RECOMMENDED_BULLET_COUNT - count),
        }
      );
    },
  },
  {
    ruleId: 'bulletsTotalTooLong',
    fields: FIELDS,
    findViolation: ({ texts }) =>
      findExcessLength(texts.map(({ text }) => text).join(''), MAX_TOTAL_LENGTH),
  },
  createSpanCheck({
    ruleId: 'bulletTooLong',
    fields: FIELDS,
    findQuotes: ({ text }) =>
      findExcessLength(text, MAX_BULLET_LENGTH) ? quoteWholeText(text) : [],
    parameters: { limit: MAX_BULLET_LENGTH },
  }),
  createSpanCheck({
    ruleId: 'bulletTooShort',
    fields: FIELDS,
    findQuotes: ({ text }) =>
      text.trim() !== '' && countCharacters(text.trim()) < MIN_BULLET_LENGTH
        ? quoteWholeText(text)
        : [],
  }),
  createSpanCheck({
    ruleId: 'bulletBannedCharacters',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, BANNED_CHARACTERS),
    fixText: ({ text }, quotes, { language }) =>
      replaceSpans(text, quotes, (quote) => getPlainCharacter(text, quote, language)),
  }),
  createSpanCheck({
    ruleId: 'bulletMaterialPhrase',
    fields: FIELDS,
    findQuotes: ({ text, foldedText }) => findPhrases(text, MATERIAL_PHRASE, foldedText),
  }),
  createSpanCheck({
    ruleId: 'bulletAsin',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, ASIN),
    fixText: removeWording,
  }),
  createSpanCheck({
    ruleId: 'bulletPlaceholder',
    fields: FIELDS,
    findQuotes: ({ text, foldedText }) => findPhrases(text, PLACEHOLDER, foldedText),
    fixText: removeWording,
  }),
  createSpanCheck({
    ruleId: 'bulletDuplicate',
    fields: FIELDS,
    findQuotes: (fieldText, scope) =>
      isRepeated(fieldText, scope) ? quoteWholeText(fieldText.text) : [],
    fixText: () => '',
  }),
  createSpanCheck({
    ruleId: 'bulletNoHeader',
    fields: FIELDS,
    findQuotes: ({ text }) =>
      text.length >= MIN_LENGTH_FOR_HEADER && !HEADER.test(text) ? quoteWholeText(text) : [],
  }),
  createSpanCheck({
    ruleId: 'bulletLowerCaseStart',
    fields: FIELDS,
    findQuotes: ({ text }, { listing }) =>
      findSpans(text, LOWER_CASE_START).filter((word) => !listing.brand?.startsWith(word.text)),
    fixText: ({ text }) => capitalize(text),
  }),
  createSpanCheck({
    ruleId: 'bulletFinalPunctuation',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, FINAL_PUNCTUATION),
    fixText: ({ text }, quotes) => removeSpans(text, quotes),
  }),
];
