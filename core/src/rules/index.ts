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
  | 'sellerPractice';

export interface RuleDetails {
  severity: Severity;
  basis: RuleBasis;
  sourceId: RuleSourceId;
}
