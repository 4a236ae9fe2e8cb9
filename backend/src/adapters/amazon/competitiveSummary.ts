import { priceSchema } from '@shelfgrade/core/fees';
import { findMarketplaceById, MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { ProductId } from '@shelfgrade/core/product-id';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';

export const COMPETITIVE_SUMMARY_BATCH_SIZE = 20;

const SUMMARY_URI = '/products/pricing/2022-05-01/items/competitiveSummary';
const GET_COMPETITIVE_SUMMARY: AmazonOperation = {
  name: 'getCompetitiveSummary',
  method: 'POST',
  requestsPerSecond: 0.033,
  burst: 1,
};

const moneySchema = z.object({ amount: z.number().optional() });
const offerSchema = z.object({
  // Amazon's own sample omits this required field. Only new offers are requested.
  condition: z.string().default('New'),
  listingPrice: moneySchema,
  shippingOptions: z.array(z.object({ price: moneySchema })).default([]),
});
// An item that failed has `errors` in place of the offer lists, so it yields no price.
const summarySchema = z.object({
  asin: z.string().optional(),
  marketplaceId: z.string().default(''),
  featuredBuyingOptions: z
    .array(z.object({ segmentedFeaturedOffers: z.array(offerSchema) }))
    .default([]),
  lowestPricedOffers: z.array(z.object({ offers: z.array(offerSchema) })).default([]),
});
const responseSchema = z.object({ responses: z.array(z.object({ body: summarySchema })) });

export interface ProductPrice extends ProductId {
  /** Includes VAT and shipping. */
  price: number;
}

/** Returns the price of the featured new offer or, without one, of the lowest new offer. */
function findLandedPrice(summary: z.infer<typeof summarySchema>): number | undefined {
  const offer = [
    ...summary.featuredBuyingOptions.flatMap((option) => option.segmentedFeaturedOffers),
    ...summary.lowestPricedOffers.flatMap(({ offers }) => offers),
  ].find(({ condition }) => condition === 'New');
  if (offer?.listingPrice.amount === undefined) {
    return undefined;
  }
  const landedPrice = offer.listingPrice.amount + (offer.shippingOptions[0]?.price.amount ?? 0);
  return priceSchema.safeParse(Number(landedPrice.toFixed(2))).data;
}

/** Takes at most COMPETITIVE_SUMMARY_BATCH_SIZE products, and omits those without a new offer. */
export async function getCompetitivePrices(
  amazon: AmazonClient,
  access: AmazonAccess,
  products: ProductId[],
): Promise<ProductPrice[]> {
  const response = await amazon.callOperation(access, {
    operation: GET_COMPETITIVE_SUMMARY,
    path: `/batches${SUMMARY_URI}`,
    body: {
      requests: products.map(({ asin, marketplace }) => ({
        asin,
        marketplaceId: MARKETPLACE_DETAILS[marketplace].id,
        includedData: ['featuredBuyingOptions', 'lowestPricedOffers'],
        lowestPricedOffersInputs: [{ itemCondition: 'New', offerType: 'Consumer' }],
        method: 'GET',
        uri: SUMMARY_URI,
      })),
    },
    responseSchema,
  });
  return (response?.responses ?? []).flatMap(({ body }) => {
    const marketplace = findMarketplaceById(body.marketplaceId);
    const price = findLandedPrice(body);
    return body.asin && marketplace && price !== undefined
      ? [{ asin: body.asin, marketplace, price }]
      : [];
  });
}
