import { z } from 'zod';

export const SEVERITIES = ['high', 'medium', 'low'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

/** Amazon's policy, the law, or advice. A rule that no source confirms is advice. */
export type RuleBasis = 'policy' | 'law' | 'advice';

export type RuleSourceId =
  | 'amazonTitles'
  | 'amazonBullets'
  | 'amazonDetailPage'
  | 'amazonSearchTerms'
  | 'amazonImages'
  | 'amazonDeals'
  | 'amazonTrademarks'
  | 'amazonReviewTopics'
  | 'similarListings'
  | 'sellerPractice'
  | 'productLaw'
  | 'productSafety'
  | 'healthClaims'
  | 'diseaseClaims'
  | 'biocides'
  | 'greenEu'
  | 'greenFrance'
  | 'greenUk'
  | 'guarantees'
  | 'trademarks'
  | 'ceMarking'
  | 'selfEvident'
  | 'testResults'
  | 'bamboo'
  | 'textiles';

export interface RuleDetails {
  severity: Severity;
  basis: RuleBasis;
  sourceId: RuleSourceId;
}

/** Orders the more severe first. */
export function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}
