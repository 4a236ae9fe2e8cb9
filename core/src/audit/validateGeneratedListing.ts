import { CLAIM_RULE_IDS, CLAIM_RULES } from '../claims';
import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS } from '../marketplaces';
import { createTermMatcher, foldText, getWords } from '../text';
import { assessListing, type RuleViolation } from './assessListing';
import { isProtectedClaim } from './edits/removeWording';
import { NUMERALS } from './numerals';
import { RULES } from './rules';

const NUMBER = /\d{1,3}(?:[.,\u00A0\u202F]\d{3})+(?![.,]?\d)|\d+(?:[.,]\d+)?/g;
const SPACED_THOUSANDS = /\b\d{1,3}(?: \d{3})+\b/g;
const MAX_QUOTED_COUNT = 5;

/** "1,000", "1.000" and "1000" share a key, and so do "1,50" and "1.5". */
function getNumberKey(number: string): number {
  const isGrouped = /^[1-9]\d{0,2}(?:\D\d{3})+$/.test(number);
  return Number(isGrouped ? number.replace(/\D/g, '') : number.replace(',', '.'));
}

/** Returns the numbers of `text` that `sourceText` lacks, as they are written in `text`. */
export function findNumbersNotInSource(text: string, sourceText: string): string[] {
  const foldedSource = foldText(sourceText);
  const sourceKeys = new Set([
    ...[NUMBER, SPACED_THOUSANDS]
      .flatMap((pattern) => foldedSource.match(pattern) ?? [])
      .map(getNumberKey),
    ...getWords(sourceText.toLowerCase()).map((word) => NUMERALS.get(word)),
  ]);
  const uncheckedText = foldText(text).replace(SPACED_THOUSANDS, (number) =>
    sourceKeys.has(getNumberKey(number)) ? '' : number,
  );
  return [...new Set(uncheckedText.match(NUMBER))].filter(
    (number) => !sourceKeys.has(getNumberKey(number)),
  );
}

/** Returns every text field of `listing`, and its brand, one a line. */
export function getListingText({
  brand,
  title,
  highlights,
  bullets = [],
  description,
  searchTerms,
}: Listing): string {
  return [brand, title, highlights, ...bullets, description, searchTerms]
    .filter(Boolean)
    .join('\n');
}

function describeViolation({ check, scope, parameters, quotes = [] }: RuleViolation): string {
  const details =
    quotes.length > 0 ? quotes.slice(0, MAX_QUOTED_COUNT).map(({ text }) => text) : parameters;
  return `The field ${scope.field} breaks the rule ${check.ruleId}${details ? `: ${JSON.stringify(details)}` : ''}.`;
}

/**
 * Returns the problems of a listing that a model wrote, as instructions for its second attempt:
 * broken policies and laws, claims, and numbers that `sourceText` lacks. Medical and biocide
 * wording passes where the source has it, as it may be authorised.
 */
export function validateGeneratedListing(listing: Listing, sourceText: string): string[] {
  const isInSource = createTermMatcher(
    sourceText,
    MARKETPLACE_DETAILS[listing.marketplace].language,
  );
  const violations = assessListing(listing, {}).violations.filter(
    ({ check: { ruleId }, category, quotes = [] }) => {
      const claimRuleId = CLAIM_RULE_IDS.find((candidate) => candidate === ruleId);
      if (claimRuleId) {
        return (
          !isProtectedClaim(CLAIM_RULES[claimRuleId]) ||
          !quotes.every(({ text }) => isInSource(text))
        );
      }
      return category !== 'images' && category !== 'reviews' && RULES[ruleId].basis !== 'advice';
    },
  );
  return [
    ...violations.map(describeViolation),
    ...findNumbersNotInSource(getListingText(listing), sourceText).map(
      (number) => `The number ${number} is not in the source.`,
    ),
  ];
}
