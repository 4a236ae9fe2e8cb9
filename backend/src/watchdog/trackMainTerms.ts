import { isSameTermTarget, termTargetSchema, type TrackedTerm } from '@shelfgrade/core/alerts';
import { MAX_TRACKED_TERM_COUNT } from '@shelfgrade/core/limits';
import { runUserTransaction } from '../account/userStore';
import type { SellerContext } from '../seller/access';
import { listStoredOffers } from '../seller/offerStore';
import { listSkuSales } from '../seller/salesStore';
import { getTermList, getTermListReference, parseTermList } from './termStore';

/** Tracks one main term per top seller, best sellers first, the first time that any are known. */
export async function trackMainTerms(context: SellerContext): Promise<void> {
  if ((await getTermList(context)).hasMainTerms) {
    return;
  }
  const mainTerms = await listMainTerms(context);
  if (mainTerms.length === 0) {
    return;
  }
  const reference = getTermListReference(context);
  await runUserTransaction(context, async (transaction) => {
    const { terms } = parseTermList(await transaction.get(reference));
    const newTerms = mainTerms.filter(
      (mainTerm) => !terms.some((existing) => isSameTermTarget(existing, mainTerm)),
    );
    transaction.set(reference, {
      terms: [...terms, ...newTerms].slice(0, MAX_TRACKED_TERM_COUNT),
      hasMainTerms: true,
    });
  });
}

async function listMainTerms(context: SellerContext): Promise<TrackedTerm[]> {
  const topSellers = (await listSkuSales(context)).filter(({ isTopSeller }) => isTopSeller);
  const offers = topSellers.length > 0 ? await listStoredOffers(context) : [];
  const termsByProduct = new Map<string, TrackedTerm>();
  for (const { marketplace, asin } of topSellers) {
    const offer = offers.find(
      (candidate) =>
        candidate.asin === asin &&
        candidate.marketplace === marketplace &&
        candidate.mainSearchTerm,
    );
    const target = termTargetSchema.safeParse({
      term: offer?.mainSearchTerm,
      asin,
      marketplace,
    }).data;
    if (offer && target) {
      termsByProduct.set(`${marketplace} ${asin}`, {
        ...target,
        title: offer.title,
        thumbnailUrl: offer.thumbnailUrl,
        isOnFirstPage: false,
      });
    }
  }
  return [...termsByProduct.values()];
}
