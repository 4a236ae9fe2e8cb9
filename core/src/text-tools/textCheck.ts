import { z } from 'zod';
import { claimSchema, type Claim } from '../claims';
import type { JobContract } from '../jobs';
import { languageSchema, marketplaceSchema } from '../marketplaces';
import { compareSeverities } from '../rules';
import { productSummarySchema, textSourceSchema, type TextSource } from './sources';

const outputSchema = z.object({
  product: productSummarySchema.optional(),
  marketplace: marketplaceSchema,
  language: languageSchema,
  text: z.string(),
  claims: z.array(claimSchema),
  /** The text after every mechanical fix, and the number of claims that are left in it. */
  saferText: z.string(),
  remainingClaimCount: z.int(),
});
export type TextCheckOutput = z.infer<typeof outputSchema>;

export const textCheckContract: JobContract<TextSource, TextCheckOutput> = {
  kind: 'textCheck',
  inputSchema: textSourceSchema,
  outputSchema,
};

export interface ClaimGroup extends Pick<Claim, 'ruleId' | 'severity'> {
  /** One claim for each distinct wording. */
  claims: Claim[];
}

/** Groups `claims` by rule, the most severe first. */
export function groupClaims(claims: Claim[]): ClaimGroup[] {
  const groups = new Map<Claim['ruleId'], ClaimGroup>();
  for (const claim of claims) {
    const group = groups.get(claim.ruleId) ?? {
      ruleId: claim.ruleId,
      severity: claim.severity,
      claims: [],
    };
    if (!group.claims.some(({ text }) => text.toLowerCase() === claim.text.toLowerCase())) {
      group.claims.push(claim);
    }
    groups.set(claim.ruleId, group);
  }
  return [...groups.values()].sort((first, second) =>
    compareSeverities(first.severity, second.severity),
  );
}
