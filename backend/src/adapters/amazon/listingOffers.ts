import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import type { AmazonClient, AmazonOperation } from './amazonClient';
import { requestRequiredBody, type SellerAccess } from './sellerAccess';

export const MAX_BUY_BOX_BATCH_SIZE = 20;

const GET_LISTING_OFFERS_BATCH: AmazonOperation = {
  name: 'getListingOffersBatch',
  method: 'POST',
  requestsPerSecond: 0.5,
  burst: 1,
};

const moneySchema = z.object({ Amount: z.number().optional() });
const competingOfferSchema = z.object({
  SellerId: z.string().optional(),
  IsBuyBoxWinner: z.boolean().default(false),
  ListingPrice: moneySchema,
  Shipping: moneySchema.optional(),
});
type CompetingOffer = z.infer<typeof competingOfferSchema>;

const responseSchema = z.object({
  responses: z.array(
    z.object({
      status: z.object({ statusCode: z.number().optional() }).optional(),
      request: z.object({ MarketplaceId: z.string(), SellerSKU: z.string() }).optional(),
      body: z.object({ payload: z.object({ Offers: z.array(competingOfferSchema) }).optional() }),
    }),
  ),
});

/** Prices include shipping. */
export interface BuyBoxStatus {
  /** True when any winning offer is the seller's. */
  isWinner: boolean;
  hasWinner: boolean;
  ownPrice?: number;
  /** The lowest price among the winning offers. */
  winnerPrice?: number;
}

function getLowestPrice(offers: CompetingOffer[]): number | undefined {
  const prices = offers.flatMap(({ ListingPrice, Shipping }) =>
    ListingPrice.Amount === undefined ? [] : [ListingPrice.Amount + (Shipping?.Amount ?? 0)],
  );
  return prices.length > 0 ? Math.round(Math.min(...prices) * 100) / 100 : undefined;
}

/** Amazon can flag two winners and can leave `MyOffer` unset, so offers are matched on `SellerId`. */
function toBuyBoxStatus(offers: CompetingOffer[], sellerId: string): BuyBoxStatus {
  const winners = offers.filter((offer) => offer.IsBuyBoxWinner);
  return {
    isWinner: winners.some((offer) => offer.SellerId === sellerId),
    hasWinner: winners.length > 0,
    ownPrice: getLowestPrice(offers.filter((offer) => offer.SellerId === sellerId)),
    winnerPrice: getLowestPrice(winners),
  };
}

/** Returns the status of each of at most MAX_BUY_BOX_BATCH_SIZE `offers`; undefined where its entry failed. */
export async function getBuyBoxStatuses(
  amazon: AmazonClient,
  access: SellerAccess,
  offers: readonly { sku: string; marketplace: Marketplace }[],
): Promise<(BuyBoxStatus | undefined)[]> {
  const { responses } = await requestRequiredBody(amazon, access, {
    operation: GET_LISTING_OFFERS_BATCH,
    path: '/batches/products/pricing/v0/listingOffers',
    body: {
      requests: offers.map(({ sku, marketplace }) => ({
        uri: `/products/pricing/v0/listings/${encodeURIComponent(sku)}/offers`,
        method: 'GET',
        MarketplaceId: MARKETPLACE_DETAILS[marketplace].id,
        ItemCondition: 'New',
      })),
    },
    responseSchema,
  });
  return offers.map(({ sku, marketplace }, index) => {
    // The model promises no order, so the index identifies only an entry that omits its request.
    const response = responses.find(({ request }, responseIndex) =>
      request
        ? request.SellerSKU === sku && request.MarketplaceId === MARKETPLACE_DETAILS[marketplace].id
        : responseIndex === index,
    );
    const payload = response?.status?.statusCode === 200 ? response.body.payload : undefined;
    return payload && toBuyBoxStatus(payload.Offers, access.sellerId);
  });
}
