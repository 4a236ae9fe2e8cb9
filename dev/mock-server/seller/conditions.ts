import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { getDemotionKey } from '../amazon/catalogRoutes';
import type { StandInState } from '../state';
import { listStandInOffers, type StandInOffer } from './offers';
import { getStandInSeller, type StandInSeller } from './state';

export const conditionSchema = z.strictObject({
  /** `pricingError` fails the SKU's entry in a batch; `noSummary` leaves its listing only an issue. */
  type: z.enum(['suppressed', 'outOfStock', 'buyBoxLost', 'rankDrop', 'pricingError', 'noSummary']),
  sku: z.string(),
  marketplace: marketplaceSchema,
  isActive: z.boolean(),
});
export type Condition = z.infer<typeof conditionSchema>;

function getConditionKey(type: Condition['type'], { sku, marketplace }: StandInOffer): string {
  // The EU marketplaces share one pool of inventory.
  const scope = type === 'outOfStock' && marketplace !== 'UK' ? 'EU' : marketplace;
  return `${type} ${scope} ${sku}`;
}

export function hasCondition(
  seller: StandInSeller,
  type: Condition['type'],
  offer: StandInOffer,
): boolean {
  return seller.conditionKeys.has(getConditionKey(type, offer));
}

export function getStockCount(seller: StandInSeller, offer: StandInOffer): number {
  return hasCondition(seller, 'outOfStock', offer) ? 0 : offer.stockCount;
}

export function setCondition(
  state: StandInState,
  sellerId: string,
  { type, sku, marketplace, isActive }: Condition,
): void {
  const seller = getStandInSeller(state.sellers, sellerId);
  const offer = listStandInOffers(seller, marketplace).find((candidate) => candidate.sku === sku);
  if (!offer) {
    throw new Error(
      `seller ${sellerId} has no offer with sku ${sku} on marketplace ${marketplace}`,
    );
  }
  const operation = isActive ? 'add' : 'delete';
  seller.conditionKeys[operation](getConditionKey(type, offer));
  if (type === 'rankDrop') {
    state.demotedListings[operation](getDemotionKey(sellerId, marketplace, offer.asin));
  }
}
