import type { Listing } from '../listing';
import {
  assessListing,
  getCategoryRatios,
  type Assessment,
  type RuleViolation,
} from './assessListing';
import { TEXT_FIELDS, type AuditContext, type Finding, type TextField } from './schemas';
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

const SCORE_TOLERANCE = 1e-9;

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

function applyNextFix(
  state: FixState,
  context: AuditContext,
  shouldFix: (violation: RuleViolation) => boolean,
): FixState | undefined {
  for (const { check, scope } of state.assessment.violations.filter(shouldFix)) {
    const edit = check.fix?.(scope);
    if (edit) {
      const listing = { ...state.listing, ...edit.changes };
      const assessment =
        getChangedFields(state.listing, listing).length > 0 && assessListing(listing, context);
      if (assessment && isImprovement(state.assessment, assessment)) {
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

function getChangedFields(previous: Listing, next: Listing): TextField[] {
  return TEXT_FIELDS.filter(
    (field) => JSON.stringify(previous[field]) !== JSON.stringify(next[field]),
  );
}

function applyFixes(
  listing: Listing,
  context: AuditContext,
  shouldFix: (violation: RuleViolation) => boolean,
): ListingFix {
  let state: FixState = {
    listing,
    assessment: assessListing(listing, context),
    omittedPhrases: [],
  };
  for (
    let next = applyNextFix(state, context, shouldFix);
    next;
    next = applyNextFix(state, context, shouldFix)
  ) {
    state = next;
  }
  return {
    listing: state.listing,
    changedFields: getChangedFields(listing, state.listing),
    omittedPhrases: state.omittedPhrases,
  };
}

/** Returns the mechanical fix of `finding`, or undefined when only the seller can fix it. */
export function getFindingFix(
  listing: Listing,
  { ruleId, field }: Pick<Finding, 'ruleId' | 'field'>,
  context: AuditContext = {},
): ListingFix | undefined {
  // A shortened title is offered for copying, so it must break no other rule either.
  const shortensTitle = ruleId === 'titleTooLong' || ruleId === 'highlightsNeedShortTitle';
  const fix = applyFixes(listing, context, ({ check, scope, category }) =>
    shortensTitle ? category === 'title' : check.ruleId === ruleId && scope.field === field,
  );
  return fix.changedFields.length > 0 ? fix : undefined;
}

/** Applies every mechanical fix. */
export function fixListing(listing: Listing, context: AuditContext = {}): ListingFix {
  return applyFixes(listing, context, () => true);
}

export function applyAutomaticFixes(listing: Listing): Listing {
  return fixListing(listing).listing;
}
