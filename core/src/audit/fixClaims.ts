import { findClaims, type ClaimOptions } from '../claims';
import { CLAIM_FIXES } from './checks/claimChecks';

/** Returns `text` with safer wording wherever a claim can be replaced or removed mechanically. */
export function fixClaims(text: string, options: ClaimOptions): string {
  const ruleIds = new Set(findClaims(text, options).map(({ ruleId }) => ruleId));
  let fixedText = text;
  for (const ruleId of ruleIds) {
    const claims = findClaims(fixedText, options);
    const quotes = claims.filter((claim) => claim.ruleId === ruleId);
    fixedText =
      CLAIM_FIXES[ruleId]?.({ text: fixedText, claims }, quotes, {
        field: 'description',
        language: options.language,
      }) ?? fixedText;
  }
  return fixedText;
}
