import {
  countCharacters,
  createTermMatcher,
  findSpans,
  foldText,
  getWords,
  isStopWord,
  tokenize,
  type TextSpan,
} from '../../text';
import {
  findBrandMentions,
  findQuantities,
  findRepeatedWords,
  isColourWord,
  isRealBrand,
  splitPhrases,
  splitTitle,
  getTitleLanguage,
} from '../../titles';
import { isProtectedClaim } from '../edits/removeWording';
import { removeSpans, replaceSpans } from '../edits/replaceSpans';
import { MAX_HIGHLIGHTS_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { NUMERALS } from '../numerals';
import {
  createSpanCheck,
  findExcessLength,
  quoteWholeText,
  type FieldEdit,
  type FieldScope,
  type RuleCheck,
} from './ruleCheck';

const FIELDS = ['title'] as const;
const TOO_LONG_PENALTY = 0.4;
const MIN_TITLE_LENGTH = 25;
/** The share of similar listings that must use a term before the title is expected to. */
const MIN_MAIN_TERM_RATIO = 0.6;

const BANNED_CHARACTERS = /[!$?_{}^¬¦]+/g;
const BANNED_CHARACTER_REPLACEMENTS: Record<string, string> = {
  _: ' ',
  '{': '(',
  '}': ')',
  '¦': ', ',
};
/** "#12", "<5 kg", "10~20 cm" and "30*40" are identifiers or measurements. */
const DECORATION =
  /\*(?!(?<=\d(?: ?\w{1,4}|")? ?\*) ?\d)\**|[~<>](?! ?\d)[~<>]*|(?<!\w)#(?! ?\w{0,3}\d)#*/g;
const SPACING_FAULT = /(?<=\p{L}),(?=[\p{L}\d])|(?<=\d),(?=\p{L})|(?<=\S) ,|(?<=\S) {2,}(?=\S)/gu;
const NUMBER_WORD = `(?:${[...NUMERALS.keys()].join('|')})`;
const SPELLED_NUMBER = new RegExp(
  `\\b(?:${NUMBER_WORD}(?=[ -](?:packs?|pairs|pieces|stück|paar|paires|unités)\\b)|(?<=(?:pack|set|lot) (?:of|de) )${NUMBER_WORD}\\b)`,
  'gi',
);

function shortenTitle({ listing, language, texts }: FieldScope): FieldEdit | undefined {
  const protectedWordings = texts
    .flatMap(({ claims }) => claims.filter(isProtectedClaim))
    .flatMap(({ text }) => splitPhrases(text, language));
  const split = splitTitle(listing.title, {
    language: getTitleLanguage(listing.title, language),
    brand: listing.brand,
    category: listing.category,
    highlights: listing.highlights?.trim() ?? '',
    maxTitleLength: MAX_TITLE_LENGTH,
    maxHighlightsLength: MAX_HIGHLIGHTS_LENGTH,
    isEssential: (phrase) => protectedWordings.some((wording) => phrase.includes(wording)),
  });
  return (
    split && {
      changes: { title: split.title, ...(split.highlights && { highlights: split.highlights }) },
      omittedPhrases: split.omittedPhrases,
    }
  );
}

/** A title often shortens the brand: "Belfry" for "Hats in the Belfry". */
function hasBrandWord(text: string, brand: string): boolean {
  const words = getWords(foldText(text));
  const letters = words.join('');
  const brandWords = getWords(foldText(brand));
  return (
    letters.includes(brandWords.join('')) ||
    brandWords.some((word) =>
      word.length > 3
        ? letters.includes(word)
        : word === words[0] && word.length === 3 && !isStopWord(word, 'en'),
    )
  );
}

function findLateBrand(title: string, brand = ''): TextSpan[] {
  const [mention] = findBrandMentions(title, brand);
  const textBefore = title.slice(0, mention?.startIndex);
  return mention && getWords(textBefore).length > 1 && !hasBrandWord(textBefore, brand)
    ? [mention]
    : [];
}

function moveBrandToStart(title: string, [mention]: TextSpan[]): string {
  if (!mention) {
    return title;
  }
  const textBefore = title.slice(0, mention.startIndex);
  // After these words the name is the product that this one fits.
  if (/\b(?:for|with|fits|für|mit|pour|avec) $/i.test(textBefore)) {
    return title;
  }
  const startIndex = textBefore.replace(/\b(?:by|from|von|de|par) $/i, '').length;
  const [symbol = ''] = /^[®™]/.exec(title.slice(mention.endIndex)) ?? [];
  return `${mention.text}${symbol} ${removeSpans(title, [{ startIndex, endIndex: mention.endIndex + symbol.length }])}`;
}

export const TITLE_CHECKS: RuleCheck[] = [
  {
    ruleId: 'titleMissing',
    fields: FIELDS,
    findViolation: ({ listing }) => listing.title.trim() === '' && { penalty: 1 },
  },
  createSpanCheck({
    ruleId: 'titleBannedCharacters',
    fields: ['title', 'highlights'],
    findQuotes: ({ text }) => findSpans(text, BANNED_CHARACTERS),
    fixText: ({ text }, quotes) =>
      replaceSpans(
        text,
        quotes,
        (quote) =>
          BANNED_CHARACTER_REPLACEMENTS[quote.text] ??
          (/^[!?]/.test(quote.text) && text.lastIndexOf(' ', quote.startIndex) > 0 ? ', ' : ' '),
      ),
  }),
  createSpanCheck({
    ruleId: 'titleDecoration',
    fields: ['title', 'highlights'],
    findQuotes: ({ text }) => findSpans(text, DECORATION),
    fixText: ({ text }, quotes) =>
      replaceSpans(text, quotes, ({ startIndex, endIndex }) =>
        text.charAt(startIndex - 1) === ' ' && text.charAt(endIndex) === ' ' ? ', ' : ' ',
      ),
  }),
  createSpanCheck({
    ruleId: 'titleSpacing',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, SPACING_FAULT),
    fixText: ({ text }, quotes) => replaceSpans(text, quotes, (quote) => `${quote.text.trim()} `),
  }),
  createSpanCheck({
    ruleId: 'titleSpelledNumber',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, SPELLED_NUMBER),
    fixText: ({ text }, quotes) =>
      replaceSpans(text, quotes, (quote) => String(NUMERALS.get(quote.text.toLowerCase()))),
  }),
  {
    ruleId: 'titleTooLong',
    fields: FIELDS,
    findViolation: ({ listing }) =>
      findExcessLength(listing.title, MAX_TITLE_LENGTH, TOO_LONG_PENALTY),
    fix: shortenTitle,
  },
  {
    ...createSpanCheck({
      ruleId: 'titleRepeatedWords',
      fields: FIELDS,
      findQuotes: ({ text }, { language }) => findRepeatedWords(text, language),
    }),
    fix: shortenTitle,
  },
  createSpanCheck({
    ruleId: 'titleTooShort',
    fields: FIELDS,
    findQuotes: ({ text }) =>
      text.trim() !== '' && countCharacters(text.trim()) < MIN_TITLE_LENGTH
        ? quoteWholeText(text)
        : [],
    parameters: { limit: MAX_TITLE_LENGTH },
  }),
  {
    ruleId: 'titleBrandMissing',
    fields: FIELDS,
    findViolation: ({ listing: { title, brand } }) =>
      title.trim() !== '' &&
      isRealBrand(brand) &&
      !hasBrandWord(title, brand) && { parameters: { brand: brand.slice(0, MAX_TITLE_LENGTH) } },
  },
  createSpanCheck({
    ruleId: 'titleBrandNotFirst',
    fields: FIELDS,
    findQuotes: ({ text }, { listing }) => findLateBrand(text, listing.brand),
    fixText: ({ text }, quotes) => moveBrandToStart(text, quotes),
  }),
  {
    ruleId: 'titleMainTermMissing',
    fields: FIELDS,
    findViolation: ({ listing, context, language }) => {
      const [mainTerm] = context.competitorTerms ?? [];
      const isExpected =
        mainTerm !== undefined &&
        mainTerm.listingCount >= MIN_MAIN_TERM_RATIO * mainTerm.competitorCount &&
        mainTerm.listingCount > 1;
      return (
        isExpected &&
        listing.title.trim() !== '' &&
        !createTermMatcher(listing.title, language)(mainTerm.term) && { parameters: mainTerm }
      );
    },
  },
  createSpanCheck({
    ruleId: 'titleParentVariant',
    fields: FIELDS,
    findQuotes: ({ text }, { context, listing }) =>
      context.isVariationParent
        ? [
            ...findQuantities(text).filter(({ kind }) => kind !== 'rating'),
            ...tokenize(text).filter(
              (word) => isColourWord(word.text) && !listing.brand?.includes(word.text),
            ),
          ]
        : [],
  }),
];
