import { CLAIM_RULE_IDS, CLAIM_RULES } from '../claims';
import type { RuleDetails } from '../rules';

export const RULE_IDS = [
  'titleTooLong',
  'bulletsTooFew',
  'imagesTooFew',
  ...CLAIM_RULE_IDS,
] as const;
export type RuleId = (typeof RULE_IDS)[number];

export const RULES: Record<RuleId, RuleDetails> = {
  titleTooLong: { severity: 'high', basis: 'policy', sourceId: 'amazonTitles' },
  bulletsTooFew: { severity: 'high', basis: 'policy', sourceId: 'amazonBullets' },
  imagesTooFew: { severity: 'medium', basis: 'advice', sourceId: 'amazonImages' },
  ...CLAIM_RULES,
};
