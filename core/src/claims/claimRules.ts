import { MARKETPLACES, type Marketplace } from '../marketplaces';
import type { RuleDetails, Severity } from '../rules';
import type { ClaimRuleId, ClaimType } from './schemas';

interface ClaimRule extends RuleDetails {
  claimType: ClaimType;
  /** Undefined is every marketplace. */
  marketplaces?: Marketplace[];
  /** The rule that covers the same wording on the other marketplaces. */
  fallbackRuleId?: ClaimRuleId;
  /** The severity on amazon.de, where competitors enforce the rule with cease-and-desist letters. */
  germanSeverity?: Severity;
}

const EU = MARKETPLACES.filter((marketplace) => marketplace !== 'UK');

export const CLAIM_RULES: Record<ClaimRuleId, ClaimRule> = {
  promotionalClaim: {
    claimType: 'promotional',
    severity: 'high',
    basis: 'policy',
    sourceId: 'amazonDetailPage',
  },
  refundGuarantee: {
    claimType: 'guarantee',
    severity: 'high',
    basis: 'policy',
    sourceId: 'amazonBullets',
  },
  warrantyTerms: {
    claimType: 'guarantee',
    severity: 'high',
    basis: 'law',
    sourceId: 'guarantees',
    marketplaces: ['DE'],
    fallbackRuleId: 'warrantyMention',
  },
  warrantyMention: {
    claimType: 'guarantee',
    severity: 'low',
    basis: 'advice',
    sourceId: 'sellerPractice',
  },
  diseaseClaim: { claimType: 'medical', severity: 'high', basis: 'law', sourceId: 'diseaseClaims' },
  medicalClaim: {
    claimType: 'medical',
    severity: 'medium',
    basis: 'advice',
    sourceId: 'productLaw',
  },
  healthClaim: {
    claimType: 'medical',
    severity: 'medium',
    germanSeverity: 'high',
    basis: 'law',
    sourceId: 'healthClaims',
  },
  biocideClaim: {
    claimType: 'biocide',
    severity: 'medium',
    basis: 'advice',
    sourceId: 'productLaw',
  },
  biocideSafetyWording: {
    claimType: 'biocide',
    severity: 'medium',
    germanSeverity: 'high',
    basis: 'law',
    sourceId: 'biocides',
  },
  greenClaimEu: {
    claimType: 'environmental',
    severity: 'high',
    basis: 'law',
    sourceId: 'greenEu',
    marketplaces: EU,
    fallbackRuleId: 'greenClaimUk',
  },
  greenClaimFrance: {
    claimType: 'environmental',
    severity: 'high',
    basis: 'law',
    sourceId: 'greenFrance',
    marketplaces: ['FR'],
    fallbackRuleId: 'greenClaimEu',
  },
  greenClaimUk: {
    claimType: 'environmental',
    severity: 'medium',
    basis: 'law',
    sourceId: 'greenUk',
  },
  carbonNeutralClaim: {
    claimType: 'environmental',
    severity: 'high',
    basis: 'law',
    sourceId: 'greenEu',
    marketplaces: EU,
    fallbackRuleId: 'greenClaimUk',
  },
  protectedTrademark: {
    claimType: 'trademark',
    severity: 'high',
    basis: 'law',
    sourceId: 'trademarks',
    marketplaces: ['DE'],
    fallbackRuleId: 'genericTrademark',
  },
  genericTrademark: {
    claimType: 'trademark',
    severity: 'medium',
    basis: 'advice',
    sourceId: 'sellerPractice',
  },
  brandComparison: {
    claimType: 'trademark',
    severity: 'high',
    basis: 'policy',
    sourceId: 'amazonTrademarks',
  },
  ceAdvertising: {
    claimType: 'legalRisk',
    severity: 'high',
    basis: 'law',
    sourceId: 'ceMarking',
    marketplaces: ['DE'],
  },
  selfEvidentClaim: {
    claimType: 'legalRisk',
    severity: 'high',
    basis: 'law',
    sourceId: 'selfEvident',
    marketplaces: ['DE'],
  },
  testWinner: {
    claimType: 'legalRisk',
    severity: 'high',
    basis: 'law',
    sourceId: 'testResults',
    marketplaces: ['DE'],
    fallbackRuleId: 'promotionalClaim',
  },
  leatherName: {
    claimType: 'legalRisk',
    severity: 'medium',
    basis: 'advice',
    sourceId: 'sellerPractice',
    marketplaces: ['DE'],
  },
  bambooTextile: {
    claimType: 'legalRisk',
    severity: 'medium',
    germanSeverity: 'high',
    basis: 'law',
    sourceId: 'bamboo',
    marketplaces: EU,
  },
  fibreName: {
    claimType: 'legalRisk',
    severity: 'medium',
    germanSeverity: 'high',
    basis: 'law',
    sourceId: 'textiles',
    marketplaces: EU,
  },
};

/** Returns the rule that covers the wording of `ruleId` on `marketplace`, if there is one. */
export function resolveClaimRule(
  ruleId: ClaimRuleId,
  marketplace: Marketplace,
): { ruleId: ClaimRuleId; claimType: ClaimType; severity: Severity } | undefined {
  const {
    claimType,
    severity,
    germanSeverity = severity,
    marketplaces,
    fallbackRuleId,
  } = CLAIM_RULES[ruleId];
  if (marketplaces && !marketplaces.includes(marketplace)) {
    return fallbackRuleId && resolveClaimRule(fallbackRuleId, marketplace);
  }
  return { ruleId, claimType, severity: marketplace === 'DE' ? germanSeverity : severity };
}
