import { findMarketplaceById, MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import { z } from 'zod';
import { findSampleProduct, findSampleText, getSamplePrice } from '../../seed/catalog';
import { respondWithError } from '../faults';

const SUMMARY_URI = '/products/pricing/2022-05-01/items/competitiveSummary';

const summaryRequestSchema = z.object({
  asin: z.string(),
  marketplaceId: z.string(),
  includedData: z.array(z.string()).min(1),
  method: z.literal('GET'),
  uri: z.literal(SUMMARY_URI),
});
const batchRequestSchema = z.object({ requests: z.array(summaryRequestSchema).min(1).max(20) });

function createSummaryResponse({
  asin,
  marketplaceId,
}: z.infer<typeof summaryRequestSchema>): object {
  const product = findSampleProduct(asin);
  const marketplace = findMarketplaceById(marketplaceId);
  if (!product || !marketplace || !findSampleText(product, marketplace)) {
    return {
      status: { statusCode: 400, reasonPhrase: 'Client Error' },
      body: {
        asin,
        marketplaceId,
        errors: [
          {
            code: 'InvalidInput',
            message: `${asin} is an invalid ASIN for marketplace ${marketplaceId}`,
          },
        ],
      },
    };
  }
  const currencyCode = MARKETPLACE_DETAILS[marketplace].currency;
  const offer = {
    sellerId: `SELLER${product.brand.toUpperCase()}`,
    condition: 'New',
    fulfillmentType: 'AFN',
    listingPrice: { currencyCode, amount: getSamplePrice(product, marketplace) },
    shippingOptions: [{ shippingOptionType: 'DEFAULT', price: { currencyCode, amount: 0 } }],
  };
  const featuredOffer = {
    ...offer,
    featuredOfferSegments: [{ customerMembership: 'DEFAULT', segmentDetails: {} }],
  };
  // One competitor in ten has offers but no featured one.
  const hasFeaturedOffer = !asin.endsWith('5');
  return {
    status: { statusCode: 200, reasonPhrase: 'Success' },
    body: {
      asin,
      marketplaceId,
      featuredBuyingOptions: hasFeaturedOffer
        ? [{ buyingOptionType: 'New', segmentedFeaturedOffers: [featuredOffer] }]
        : [],
      lowestPricedOffers: [
        {
          lowestPricedOffersInput: { itemCondition: 'New', offerType: 'Consumer' },
          offers: [offer],
        },
      ],
    },
  };
}

export function createPriceRoutes(): Hono {
  return new Hono().post(`/amazon/api/batches${SUMMARY_URI}`, async (context) => {
    const batch = batchRequestSchema.safeParse(await context.req.json());
    if (!batch.success) {
      return respondWithError(context, 400, 'InvalidInput', batch.error.message);
    }
    return context.json({ responses: batch.data.requests.map(createSummaryResponse) });
  });
}
