import { hasErrorCode } from '@shelfgrade/core/errors';
import { getRevenueSortKey, type Offer } from '@shelfgrade/core/seller';
import { DAY_MS } from '@shelfgrade/core/time';
import { refreshAuditBasis } from '../checks/readProduct';
import type { SellerContext } from './access';
import { listStoredOffers } from './offerStore';

/** A check takes several keyword searches, of which Amazon allows a seller two a second. */
const MAX_CHECKS_PER_RUN = 40;
const MAX_CHECK_AGE_MS = 7 * DAY_MS;
/** Ends a run during an outage, while one product that always fails blocks no other. */
const MAX_FAILURE_COUNT = 5;

function compareByUrgency(first: Offer, second: Offer): number {
  return (
    Number(second.audit?.isProvisional) - Number(first.audit?.isProvisional) ||
    getRevenueSortKey(second) - getRevenueSortKey(first)
  );
}

/** Reads competitors, the main image and reviews of the offers that lack them or have old ones. */
export async function checkSellerOffers(context: SellerContext): Promise<void> {
  const dueBeforeMs = context.getNowMs() - MAX_CHECK_AGE_MS;
  const dueOffers = (await listStoredOffers(context))
    .filter(
      ({ audit, isInCatalog }) =>
        isInCatalog && audit && (audit.isProvisional || (audit.checkedAtMs ?? 0) < dueBeforeMs),
    )
    .sort(compareByUrgency);
  const productIds = new Map(
    dueOffers.flatMap(({ asin, marketplace }) =>
      asin ? [[`${marketplace} ${asin}`, { asin, marketplace }]] : [],
    ),
  );
  let failureCount = 0;
  for (const productId of [...productIds.values()].slice(0, MAX_CHECKS_PER_RUN)) {
    try {
      await refreshAuditBasis(context, productId);
    } catch (error) {
      if (!hasErrorCode(error, 'amazonUnavailable', 'productNotFound')) {
        throw error;
      }
      failureCount += 1;
      if (failureCount === MAX_FAILURE_COUNT) {
        return;
      }
    }
  }
}
