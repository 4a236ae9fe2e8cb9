import { estimateProfit, shortenTitle, type OfferProfit } from '@shelfgrade/core/assistant';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { getRevenueSortKey, type Offer } from '@shelfgrade/core/seller';
import type { UserContext } from '../dependencies';
import { getUnitCosts } from '../unit-costs/unitCostStore';

const MAX_OFFER_COUNT = 8;

export function sortByRevenue(offers: Offer[]): Offer[] {
  return offers.toSorted((first, second) => getRevenueSortKey(second) - getRevenueSortKey(first));
}

/** Estimates the best-selling of `offers`. `assumptions` replace their price and stored unit cost. */
export async function listOfferProfits(
  context: UserContext,
  offers: Offer[],
  assumptions: { price?: number; unitCost?: number } = {},
): Promise<OfferProfit[]> {
  const topOffers = sortByRevenue(offers)
    .slice(0, MAX_OFFER_COUNT)
    .map((offer) => ({
      ...offer,
      currency: MARKETPLACE_DETAILS[offer.marketplace].currency,
      price: assumptions.price ?? offer.price,
    }));
  const unitCosts = await getUnitCosts(context, topOffers);
  return topOffers.map((offer, index) => ({
    sku: offer.sku,
    marketplace: offer.marketplace,
    currency: offer.currency,
    productName: shortenTitle(offer.title),
    thumbnailUrl: offer.thumbnailUrl,
    estimate: estimateProfit(offer, assumptions.unitCost ?? unitCosts[index], context.getNowMs()),
  }));
}
