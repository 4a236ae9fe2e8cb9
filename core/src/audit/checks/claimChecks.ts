import { CLAIM_RULE_IDS, type Claim } from '../../claims';
import { anyOf, compilePhrase, foldText } from '../../text';
import { capitalize } from '../edits/letterCase';
import { removeWording } from '../edits/removeWording';
import { replaceSpans } from '../edits/replaceSpans';
import type { RuleId } from '../rules';
import type { AuditField, Quote } from '../schemas';
import { createSpanCheck, VISIBLE_FIELDS, type FieldText, type RuleCheck } from './ruleCheck';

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
      const fieldText = scope.texts.find(
        (candidate) => selectClaims(candidate, scope.field).length > 0,
      );
      return (
        fieldText !== undefined && {
          ...check.findViolation(scope),
          severity: selectClaims(fieldText, scope.field)[0]?.severity,
        }
      );
    },
  };
}

export const CLAIM_CHECKS: RuleCheck[] = [...CLAIM_RULE_IDS, 'bulletBannedPhrase' as const].map(
  createClaimCheck,
);
