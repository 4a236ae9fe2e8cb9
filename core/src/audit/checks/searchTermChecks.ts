import {
  buildSearchTerms,
  findProhibitedWords,
  MAX_SEARCH_TERM_BYTES,
  type CompetitorTerm,
  type ProhibitionReason,
  type SearchTermResult,
} from '../../search-terms';
import { countUtf8Bytes, findSpans } from '../../text';
import { removeSpans, replaceSpans } from '../edits/replaceSpans';
import type { RuleId } from '../rules';
import {
  createSpanCheck,
  type FieldEdit,
  type FieldScope,
  type RuleCheck,
  type Violation,
} from './ruleCheck';

const FIELDS = ['searchTerms'] as const;
/** A field over the limit is not indexed, so it costs more than an empty one. */
const EMPTY_PENALTY = 0.35;
const TOO_LONG_PENALTY = 0.5;
/** Terms that fewer of the similar listings use are suggested but not scored. */
const MIN_SCORED_TERM_RATIO = 0.25;
/** Less than the whole category, as some of the terms will not be true of the product. */
const MAX_COVERAGE_PENALTY = 0.6;
const MAX_NAMED_WORD_COUNT = 5;
const NEEDLESS_FORMATTING = /(?<!\d),|,(?!\d)|[;|"]|(?<![\p{L}\d])\p{Lu}[\p{L}\d]*/gu;

function rebuildSearchTerms({
  listing: { searchTerms = '', title, marketplace },
}: FieldScope): SearchTermResult {
  return buildSearchTerms({ text: searchTerms, title, marketplace });
}

function fixSearchTerms(scope: FieldScope): FieldEdit {
  const { searchTerms, removedWords } = rebuildSearchTerms(scope);
  return {
    changes: { searchTerms },
    omittedPhrases: removedWords
      .filter(({ reason }) => reason === 'overLimit')
      .map(({ word }) => word),
  };
}

function findMissingCommonTerms({
  context: { competitorTerms = [] },
  missingTerms,
}: FieldScope): Violation | false {
  const isScored = ({ listingCount, competitorCount }: CompetitorTerm): boolean =>
    listingCount >= MIN_SCORED_TERM_RATIO * competitorCount;
  const sumListingCounts = (terms: CompetitorTerm[]): number =>
    terms.reduce((sum, { listingCount }) => sum + listingCount, 0);
  const scoredTerms = missingTerms.filter(isScored);
  return (
    scoredTerms.length > 0 && {
      parameters: {
        count: scoredTerms.length,
        words: scoredTerms
          .slice(0, MAX_NAMED_WORD_COUNT)
          .map(({ term }) => term)
          .join(', '),
      },
      penalty:
        (MAX_COVERAGE_PENALTY * sumListingCounts(scoredTerms)) /
        sumListingCounts(competitorTerms.filter(isScored)),
    }
  );
}

function createProhibitionCheck(ruleId: RuleId, reasons: ProhibitionReason[]): RuleCheck {
  return createSpanCheck({
    ruleId,
    fields: FIELDS,
    findQuotes: ({ text }, { listing }) =>
      findProhibitedWords(text, listing.brand).filter(({ reason }) => reasons.includes(reason)),
    fixText: ({ text }, quotes) => removeSpans(text, quotes),
  });
}

export const SEARCH_TERM_CHECKS: RuleCheck[] = [
  { ruleId: 'missingTerms', fields: FIELDS, findViolation: findMissingCommonTerms },
  {
    ruleId: 'searchTermsEmpty',
    fields: FIELDS,
    findViolation: ({ listing }) =>
      listing.searchTerms?.trim() === '' && {
        parameters: { limit: MAX_SEARCH_TERM_BYTES },
        penalty: EMPTY_PENALTY,
      },
  },
  createProhibitionCheck('searchTermsBrand', ['brand', 'asin']),
  createProhibitionCheck('searchTermsProhibited', ['temporary', 'subjective', 'profanity']),
  {
    ruleId: 'searchTermsTooLong',
    fields: FIELDS,
    findViolation: ({ listing }) => {
      const count = countUtf8Bytes(listing.searchTerms ?? '') - MAX_SEARCH_TERM_BYTES;
      return (
        count > 0 && {
          parameters: { count, limit: MAX_SEARCH_TERM_BYTES },
          penalty: TOO_LONG_PENALTY,
        }
      );
    },
    fix: fixSearchTerms,
  },
  {
    ruleId: 'searchTermsRedundant',
    fields: FIELDS,
    findViolation: (scope) => {
      const removedWords = scope.listing.searchTerms ? rebuildSearchTerms(scope).removedWords : [];
      const words = [
        ...new Set(
          removedWords.filter(({ reason }) => reason !== 'overLimit').map(({ word }) => word),
        ),
      ];
      return (
        words.length > 0 && {
          parameters: {
            count: words.length,
            words: words.slice(0, MAX_NAMED_WORD_COUNT).join(', '),
          },
        }
      );
    },
    fix: fixSearchTerms,
  },
  createSpanCheck({
    ruleId: 'searchTermsFormat',
    fields: FIELDS,
    findQuotes: ({ text }) => findSpans(text, NEEDLESS_FORMATTING),
    fixText: ({ text }, quotes) =>
      replaceSpans(text, quotes, (quote) =>
        /^[,;|"]/.test(quote.text) ? ' ' : quote.text.toLowerCase(),
      ),
  }),
];
