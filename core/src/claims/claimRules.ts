import type { RuleDetails } from '../rules';
import type { ClaimRuleId } from './schemas';

export const CLAIM_RULES: Record<ClaimRuleId, RuleDetails> = {
  promotionalClaim: { severity: 'high', basis: 'policy', sourceId: 'amazonDetailPage' },
};
