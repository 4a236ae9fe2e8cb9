import { isSameTermTarget, type TermTarget, type TrackedTerm } from '@shelfgrade/core/alerts';
import { AppError } from '@shelfgrade/core/errors';
import { MAX_TRACKED_TERM_COUNT } from '@shelfgrade/core/limits';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { runUserTransaction } from '../account/userStore';
import { requireCatalogItem } from '../checks/resolveProduct';
import type { UserContext } from '../dependencies';
import type { SellerContext } from '../seller/access';
import { applyTermSearch, searchTerm } from './readTerms';
import { storeReadings } from './storeReadings';
import { getTermListReference, parseTermList } from './termStore';

/** Searches the term at once, so that the list shows its position and a later drop is noticed. */
export async function addTrackedTerm(
  context: SellerContext,
  target: TermTarget,
): Promise<TrackedTerm[]> {
  if (!context.marketplaces.includes(target.marketplace)) {
    throw new AppError('termMarketplaceNotLinked', {
      domain: MARKETPLACE_DETAILS[target.marketplace].domain,
    });
  }
  const [item, search] = await Promise.all([
    requireCatalogItem(context, context.access, target),
    searchTerm(context, target),
  ]);
  const trackedTerm = applyTermSearch(
    { ...target, title: item.listing.title, thumbnailUrl: item.thumbnailUrl, isOnFirstPage: false },
    search,
  );
  const reference = getTermListReference(context);

  return runUserTransaction(context, async (transaction) => {
    const termList = parseTermList(await transaction.get(reference));
    if (termList.terms.some((existing) => isSameTermTarget(existing, target))) {
      return termList.terms;
    }
    if (termList.terms.length >= MAX_TRACKED_TERM_COUNT) {
      throw new AppError('trackedTermLimitReached', { limit: MAX_TRACKED_TERM_COUNT });
    }
    const terms = [trackedTerm, ...termList.terms];
    transaction.set(reference, { ...termList, terms });
    return terms;
  });
}

export function removeTrackedTerm(
  context: UserContext,
  target: TermTarget,
): Promise<TrackedTerm[]> {
  const reference = getTermListReference(context);
  return runUserTransaction(context, async (transaction, user) => {
    const termList = parseTermList(await transaction.get(reference));
    await storeReadings(context, transaction, {
      readings: [{ target: { ...target, type: 'rankDrop' }, status: 'removed' }],
      user,
      shouldNotify: false,
    });
    const terms = termList.terms.filter((existing) => !isSameTermTarget(existing, target));
    transaction.set(reference, { ...termList, terms });
    return terms;
  });
}
