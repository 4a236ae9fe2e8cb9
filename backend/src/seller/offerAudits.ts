import { auditListing, getScoreChange } from '@shelfgrade/core/audit';
import type { AuditBasis } from '@shelfgrade/core/checks';
import type { OfferAudit } from '@shelfgrade/core/seller';
import { runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { getOfferListReference, parseOfferList } from './offerStore';
import { compressJson } from './storedBytes';

export function createOfferAudit(
  { listing, context }: AuditBasis,
  { isProvisional }: Pick<OfferAudit, 'isProvisional'>,
): OfferAudit {
  const { score, categoryRatios, findings } = auditListing(listing, context);
  return {
    score,
    categoryRatios,
    isProvisional,
    ruleIds: [...new Set(findings.map(({ ruleId }) => ruleId))],
  };
}

/** Carries the history of `previous` over. Completing a provisional score is not a change of the listing. */
export function mergeOfferAudits(
  previous: OfferAudit | undefined,
  current: OfferAudit,
  nowMs: number,
): OfferAudit {
  const points =
    previous?.isProvisional === current.isProvisional
      ? getScoreChange(previous.categoryRatios, current.categoryRatios)
      : 0;
  return {
    ...current,
    checkedAtMs: current.checkedAtMs ?? previous?.checkedAtMs,
    lastChange: points ? { points, changedAtMs: nowMs } : previous?.lastChange,
  };
}

/** Gives the stored offers of `asin` the score of a check that has just audited `listing` in `context`. */
export function storeOfferAudit(
  userContext: UserContext,
  { asin, ...basis }: AuditBasis & { asin: string },
): Promise<void> {
  const nowMs = userContext.getNowMs();
  const audit = { ...createOfferAudit(basis, { isProvisional: false }), checkedAtMs: nowMs };
  const reference = getOfferListReference(userContext, basis.listing.marketplace);
  return runUserTransaction(userContext, async (transaction) => {
    const offers = parseOfferList(await transaction.get(reference));
    if (offers.some((offer) => offer.asin === asin)) {
      const updatedOffers = offers.map((offer) =>
        offer.asin === asin
          ? { ...offer, audit: mergeOfferAudits(offer.audit, audit, nowMs) }
          : offer,
      );
      transaction.update(reference, { content: compressJson(updatedOffers) });
    }
  });
}
