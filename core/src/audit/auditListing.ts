import type { Listing } from '../listing';
import { MARKETPLACE_DETAILS } from '../marketplaces';
import { selectMissingTerms } from '../search-terms';
import { countCharacters } from '../text';
import { MAX_TITLE_LENGTH } from './limits';
import type { AuditContext, AuditResult, Finding } from './schemas';
import { getExactScore } from './score';

export function auditListing(listing: Listing, context: AuditContext = {}): AuditResult {
  const count = countCharacters(listing.title) - MAX_TITLE_LENGTH;
  const findings: Finding[] =
    count > 0
      ? [
          {
            id: 'title-titleTooLong',
            ruleId: 'titleTooLong',
            category: 'title',
            field: 'title',
            severity: 'high',
            points: 40,
            parameters: { count, limit: MAX_TITLE_LENGTH },
            quotes: [],
          },
        ]
      : [];
  const title = count > 0 ? 0.6 : 1;
  return {
    score: Math.round(getExactScore({ title })),
    categoryRatios: { title },
    categoryScores: { title: title * 20 },
    findings,
    missingTerms: selectMissingTerms(listing, context.competitorTerms ?? []),
    hasWordingRules: MARKETPLACE_DETAILS[listing.marketplace].language !== undefined,
  };
}
