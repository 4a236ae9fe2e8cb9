import type { Listing } from '../listing';
import {
  assessListing,
  getCategoryRatios,
  type Assessment,
  type RuleViolation,
} from './assessListing';
import { RULE_CHECKS } from './checks';
import type { RuleId } from './rules';
import {
  AUDIT_FIELDS,
  TEXT_FIELDS,
  type AuditContext,
  type AuditField,
  type Finding,
  type TextField,
} from './schemas';
import { getExactScore } from './score';

export interface ListingFix {
  listing: Listing;
  changedFields: TextField[];
  /** Phrases and words that no longer fit in the title, Item Highlights or search terms. */
  omittedPhrases: string[];
}

interface FixState {
  listing: Listing;
  assessment: Assessment;
  omittedPhrases: string[];
}

interface FixScope {
  context: AuditContext;
  /** The fields whose score a fix must raise. */
  fields: readonly AuditField[];
  shouldFix: (violation: RuleViolation) => boolean;
}

type FindingKey = Pick<Finding, 'ruleId' | 'field'>;

const SCORE_TOLERANCE = 1e-9;
/** More than one for each rule and field. It bounds text in which every fix uncovers the next. */
const MAX_FIX_COUNT = 120;

function countQuotes({ violations }: Assessment): number {
  return violations.reduce((count, { quotes = [] }) => count + quotes.length, 0);
}

/** Accepting only improvements means that fixing ends, and that it never lowers the score. */
function isImprovement(previous: Assessment, next: Assessment): boolean {
  const gain = getExactScore(getCategoryRatios(next)) - getExactScore(getCategoryRatios(previous));
  return (
    gain > SCORE_TOLERANCE || (gain > -SCORE_TOLERANCE && countQuotes(next) < countQuotes(previous))
  );
}

export function getChangedFields(previous: Listing, next: Listing): TextField[] {
  return TEXT_FIELDS.filter(
    (field) => JSON.stringify(previous[field]) !== JSON.stringify(next[field]),
  );
}

function applyNextFix(
  state: FixState,
  { context, fields, shouldFix }: FixScope,
): FixState | undefined {
  for (const { check, scope } of state.assessment.violations.filter(shouldFix)) {
    const edit = check.fix?.(scope);
    const listing = { ...state.listing, ...edit?.changes };
    if (edit && getChangedFields(state.listing, listing).length > 0) {
      const assessment = assessListing(listing, context, fields);
      if (isImprovement(state.assessment, assessment)) {
        return {
          listing,
          assessment,
          omittedPhrases: [...state.omittedPhrases, ...(edit.omittedPhrases ?? [])],
        };
      }
    }
  }
  return undefined;
}

function applyFixes(listing: Listing, scope: FixScope): ListingFix {
  let state: FixState = {
    listing,
    assessment: assessListing(listing, scope.context, scope.fields),
    omittedPhrases: [],
  };
  for (let fixCount = 0; fixCount < MAX_FIX_COUNT; fixCount += 1) {
    const next = applyNextFix(state, scope);
    if (!next) {
      break;
    }
    state = next;
  }
  return {
    listing: state.listing,
    changedFields: getChangedFields(listing, state.listing),
    omittedPhrases: state.omittedPhrases,
  };
}

/**
 * Tells whether the fix of a finding resolves `violation`. A shortened title is offered for copying,
 * so that fix includes every other mechanical fix of the title and Item Highlights.
 */
export function isResolvedBy(
  { check, scope, category }: RuleViolation,
  { ruleId, field }: FindingKey,
): boolean {
  if (ruleId === 'titleTooLong') {
    return (
      category === 'title' &&
      (check.fix !== undefined || check.ruleId === 'highlightsNeedShortTitle')
    );
  }
  return check.ruleId === ruleId && scope.field === field;
}

export function hasMechanicalFix(ruleId: RuleId): boolean {
  return RULE_CHECKS.some((check) => check.ruleId === ruleId && check.fix !== undefined);
}

/** Returns the mechanical fix of `finding`, or undefined when only the seller can fix it. */
export function getFindingFix(
  listing: Listing,
  finding: FindingKey,
  context: AuditContext = {},
): ListingFix | undefined {
  if (!hasMechanicalFix(finding.ruleId)) {
    return undefined;
  }
  // The editor asks for every finding's fix as the seller types, so unaffected fields are skipped.
  const fields = AUDIT_FIELDS.filter((field) =>
    [finding.field, 'highlights', 'searchTerms'].includes(field),
  );
  const fix = applyFixes(listing, {
    context,
    fields,
    shouldFix: (violation) => isResolvedBy(violation, finding),
  });
  return fix.changedFields.length > 0 ? fix : undefined;
}

/** Applies every mechanical fix. */
export function fixListing(listing: Listing, context: AuditContext = {}): ListingFix {
  return applyFixes(listing, { context, fields: AUDIT_FIELDS, shouldFix: () => true });
}

export function applyAutomaticFixes(listing: Listing): Listing {
  return fixListing(listing).listing;
}
