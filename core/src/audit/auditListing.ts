import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS } from '../marketplaces';
import { compareSeverities } from '../rules';
import { MAX_MISSING_TERM_COUNT } from '../search-terms';
import {
  assessListing,
  getCategoryRatios,
  type Assessment,
  type RuleViolation,
} from './assessListing';
import { isResolvedBy } from './fixListing';
import type { AuditContext, AuditResult, Finding, Quote } from './schemas';
import { CATEGORY_WEIGHTS, getExactScore } from './score';

// These keep a stored result far below Firestore's 1 MiB at any input size.
const MAX_QUOTE_COUNT = 10;
const MAX_QUOTE_LENGTH = 100;

function toQuote({ text, startIndex, endIndex, bulletIndex, replacement }: Quote): Quote {
  return {
    text:
      text.length > MAX_QUOTE_LENGTH
        ? `${text.slice(0, MAX_QUOTE_LENGTH).replace(/\s\S*$|[\uD800-\uDBFF]$/, '')}…`
        : text,
    startIndex,
    endIndex,
    ...(bulletIndex !== undefined && { bulletIndex }),
    ...(replacement !== undefined && { replacement }),
  };
}

function toFinding(
  {
    check: { ruleId },
    scope: { field },
    category,
    severity,
    parameters = {},
    quotes = [],
  }: RuleViolation,
  points: number,
): Finding {
  return {
    id: `${field}-${ruleId}`,
    ruleId,
    category,
    field,
    severity,
    points,
    parameters,
    quotes: quotes.slice(0, MAX_QUOTE_COUNT).map(toQuote),
  };
}

function getScoreIfFixed(assessment: Assessment, { check, scope }: RuleViolation): number {
  const violations = assessment.violations.filter(
    (violation) => !isResolvedBy(violation, { ruleId: check.ruleId, field: scope.field }),
  );
  return getExactScore(getCategoryRatios({ ...assessment, violations }));
}

export function auditListing(listing: Listing, context: AuditContext = {}): AuditResult {
  const assessment = assessListing(listing, context);
  const { violations, assessedCategories, missingTerms } = assessment;
  const categoryRatios = getCategoryRatios(assessment);
  const score = Math.round(getExactScore(categoryRatios));

  const findings = violations
    .map((violation) => ({ violation, scoreIfFixed: getScoreIfFixed(assessment, violation) }))
    .sort(
      (first, second) =>
        second.scoreIfFixed - first.scoreIfFixed ||
        compareSeverities(first.violation.severity, second.violation.severity),
    )
    .map(({ violation, scoreIfFixed }) => toFinding(violation, Math.round(scoreIfFixed) - score));

  return {
    score,
    categoryRatios,
    categoryScores: Object.fromEntries(
      assessedCategories.map((category) => [
        category,
        Math.round((categoryRatios[category] ?? 0) * CATEGORY_WEIGHTS[category]),
      ]),
    ),
    findings,
    missingTerms: missingTerms.slice(0, MAX_MISSING_TERM_COUNT),
    hasWordingRules: MARKETPLACE_DETAILS[listing.marketplace].language !== undefined,
  };
}
