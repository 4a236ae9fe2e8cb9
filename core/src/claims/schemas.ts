import { z } from 'zod';
import { severitySchema } from '../rules';

export const CLAIM_TYPES = [
  'promotional',
  'guarantee',
  'medical',
  'biocide',
  'environmental',
  'trademark',
  'legalRisk',
] as const;
export type ClaimType = (typeof CLAIM_TYPES)[number];

export const CLAIM_RULE_IDS = [
  'promotionalClaim',
  'refundGuarantee',
  'warrantyTerms',
  'warrantyMention',
  'diseaseClaim',
  'medicalClaim',
  'healthClaim',
  'biocideClaim',
  'biocideSafetyWording',
  'greenClaimEu',
  'greenClaimFrance',
  'greenClaimUk',
  'carbonNeutralClaim',
  'protectedTrademark',
  'genericTrademark',
  'brandComparison',
  'ceAdvertising',
  'selfEvidentClaim',
  'testWinner',
  'leatherName',
  'bambooTextile',
  'fibreName',
] as const;
export type ClaimRuleId = (typeof CLAIM_RULE_IDS)[number];

export const claimSchema = z.object({
  claimType: z.enum(CLAIM_TYPES),
  ruleId: z.enum(CLAIM_RULE_IDS),
  severity: severitySchema,
  startIndex: z.int(),
  endIndex: z.int(),
  /** The wording as the seller wrote it. */
  text: z.string(),
  /** Safer wording, in the language of the text, that can take the place of `text`. */
  replacement: z.string().optional(),
});
export type Claim = z.infer<typeof claimSchema>;
