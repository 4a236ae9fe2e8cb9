import { marketplaceSchema, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';

export const sellerOptionsSchema = z
  .strictObject({
    marketplaces: z.array(marketplaceSchema),
    /** Offers per marketplace. Those beyond the sample products are generated. */
    offerCount: z.int().min(0),
    /** The status that getReport returns for every report. */
    reportStatus: z.enum(['DONE', 'IN_QUEUE', 'FATAL']),
  })
  .partial();
export type SellerOptions = z.infer<typeof sellerOptionsSchema>;

export interface StandInSeller extends Required<SellerOptions> {
  sellerId: string;
  /** The active conditions, by the key that conditions.ts builds. */
  conditionKeys: Set<string>;
  /** Attributes replaced by patchListingsItem, by marketplace and SKU. */
  patchedAttributes: Map<string, Record<string, object[]>>;
}

export interface StandInReport {
  sellerId: string;
  marketplace: Marketplace;
  dataStartTime: string;
  dataEndTime: string;
}

export interface SellerState {
  sellersById: Map<string, StandInSeller>;
  reportsById: Map<string, StandInReport>;
}

export function createSellerState(): SellerState {
  return { sellersById: new Map(), reportsById: new Map() };
}

/** Returns the seller, creating it with the sample offers on three marketplaces if it is new. */
export function getStandInSeller({ sellersById }: SellerState, sellerId: string): StandInSeller {
  const seller: StandInSeller = sellersById.get(sellerId) ?? {
    sellerId,
    marketplaces: ['DE', 'UK', 'FR'],
    offerCount: 7,
    reportStatus: 'DONE',
    conditionKeys: new Set(),
    patchedAttributes: new Map(),
  };
  sellersById.set(sellerId, seller);
  return seller;
}
