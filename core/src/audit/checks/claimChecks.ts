import { CLAIM_RULE_IDS, type Claim } from '../../claims';
import { anyOf, compilePhrase, foldText } from '../../text';
import { capitalize } from '../edits/letterCase';
import { removeWording } from '../edits/removeWording';
import { replaceSpans } from '../edits/replaceSpans';
import type { RuleId } from '../rules';
import type { AuditField, Quote } from '../schemas';
import { createSpanCheck, VISIBLE_FIELDS, type FieldText, type RuleCheck } from './ruleCheck';

const MAX_PENALTY_COUNT = 5;
/** Banned in bullets since 2024-08-15, even where the law allows them. */
const BANNED_BULLET_PHRASE = compilePhrase(
  anyOf`(?:eco|environmentally|ecologically) ?friendly, anti ?(?:ba[ck]t[eé]ri|mi[ck]robi)\w+`,
);

function replaceWording({ text }: Pick<FieldText, 'text'>, quotes: Quote[]): string {
  return replaceSpans(text, quotes, ({ text: wording, replacement = wording, startIndex }) =>
    /^$|[.!?:] $|\p{Lu}\S* $/u.test(text.slice(Math.max(startIndex - 20, 0), startIndex))
      ? capitalize(replacement)
      : replacement,
  );
}

/** The other rules need something that only the seller has: an authorisation, terms or a source. */
export const CLAIM_FIXES: Partial<Record<RuleId, typeof removeWording>> = {
  promotionalClaim: removeWording,
  refundGuarantee: removeWording,
  greenClaimEu: removeWording,
  greenClaimFrance: removeWording,
  greenClaimUk: removeWording,
  carbonNeutralClaim: removeWording,
  bulletBannedPhrase: removeWording,
  ceAdvertising: removeWording,
  selfEvidentClaim: removeWording,
  brandComparison: removeWording,
  protectedTrademark: replaceWording,
  genericTrademark: replaceWording,
  leatherName: replaceWording,
  fibreName: replaceWording,
};

function getRuleId({ ruleId, severity, text }: Claim, field: AuditField): RuleId {
  return field === 'bullets' && severity !== 'high' && BANNED_BULLET_PHRASE.test(foldText(text))
    ? 'bulletBannedPhrase'
    : ruleId;
}

/** Each further medical claim makes it likelier that the product is treated as a medicine. */
function countPenalties(claims: Claim[]): number {
  const wordings = new Set(claims.map(({ text }) => foldText(text)));
  return claims[0]?.claimType === 'medical' ? Math.min(wordings.size, MAX_PENALTY_COUNT) : 1;
}

function createClaimCheck(ruleId: RuleId): RuleCheck {
  const selectClaims = ({ claims }: FieldText, field: AuditField): Claim[] =>
    claims.filter(
      (claim) =>
        (claim.ruleId === ruleId || ruleId === 'bulletBannedPhrase') &&
        getRuleId(claim, field) === ruleId,
    );
  const check = createSpanCheck({
    ruleId,
    fields: VISIBLE_FIELDS,
    findQuotes: (fieldText, { field }) => selectClaims(fieldText, field),
    fixText: CLAIM_FIXES[ruleId],
  });
  return {
    ...check,
    findViolation: (scope) => {
      const claims = scope.texts.flatMap((fieldText) => selectClaims(fieldText, scope.field));
      return (
        claims.length > 0 && {
          ...check.findViolation(scope),
          severity: claims[0]?.severity,
          penaltyCount: countPenalties(claims),
        }
      );
    },
  };
}

export const CLAIM_CHECKS: RuleCheck[] = [...CLAIM_RULE_IDS, 'bulletBannedPhrase' as const].map(
  createClaimCheck,
);
