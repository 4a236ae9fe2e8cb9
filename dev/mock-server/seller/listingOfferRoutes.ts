import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import { z } from 'zod';
import type { AuthorizedEnvironment } from '../amazon/grants';
import type { StandInState } from '../state';
import { getStockCount, hasCondition } from './conditions';
import { listStandInOffers, type StandInOffer } from './offers';
import { createInvalidInputError, parseMarketplace } from './requests';
import { getStandInSeller, type StandInSeller } from './state';

const URI_PATTERN = /^\/products\/pricing\/v0\/listings\/([^/#?]+)\/offers$/;
const COMPETITOR_PRICE_DIFFERENCE = 1.5;

const batchSchema = z.object({
  requests: z
    .array(
      z.object({
        uri: z.string(),
        method: z.literal('GET'),
        MarketplaceId: z.string(),
        ItemCondition: z.literal('New'),
      }),
    )
    .min(1)
    .max(20),
});

/** Amazon can flag two winners, so the competitor is always one. `MyOffer` is never set. */
function createCompetingOffers(seller: StandInSeller, offer: StandInOffer): object[] {
  const CurrencyCode = MARKETPLACE_DETAILS[offer.marketplace].currency;
  const createEntry = (SellerId: string, price: number, IsBuyBoxWinner: boolean): object => ({
    SellerId,
    IsBuyBoxWinner,
    SubCondition: 'new',
    ShippingTime: { availabilityType: 'NOW' },
    ListingPrice: { CurrencyCode, Amount: Number(price.toFixed(2)) },
    Shipping: { CurrencyCode, Amount: 0 },
    IsFulfilledByAmazon: offer.isFba,
  });
  const isLost = hasCondition(seller, 'buyBoxLost', offer);
  const competitorPrice = offer.price + (isLost ? -1 : 1) * COMPETITOR_PRICE_DIFFERENCE;
  return [
    createEntry('A3COMPETITOR', competitorPrice, true),
    ...(getStockCount(seller, offer) > 0
      ? [createEntry(seller.sellerId, offer.price, !isLost)]
      : []),
  ];
}

export function createListingOfferRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  return new Hono<AuthorizedEnvironment>().post(
    '/amazon/api/batches/products/pricing/v0/listingOffers',
    async (context) => {
      const batch = batchSchema.safeParse(await context.req.json());
      if (!batch.success) {
        throw createInvalidInputError(context, z.prettifyError(batch.error));
      }
      const seller = getStandInSeller(state.sellers, context.var.sellerId);
      const marketplaceIds = new Set(batch.data.requests.map(({ MarketplaceId }) => MarketplaceId));
      const offersByMarketplaceId = new Map(
        [...marketplaceIds].map((id) => [
          id,
          listStandInOffers(seller, parseMarketplace(context, id)),
        ]),
      );
      const responses = batch.data.requests.map(({ uri, MarketplaceId, ItemCondition }) => {
        const SellerSKU = decodeURIComponent(URI_PATTERN.exec(uri)?.[1] ?? '');
        const request = { MarketplaceId, ItemCondition, SellerSKU };
        const offer = offersByMarketplaceId
          .get(MarketplaceId)
          ?.find(({ sku }) => sku === SellerSKU);
        if (!offer || hasCondition(seller, 'pricingError', offer)) {
          const errors = [{ code: 'InvalidInput', message: `${SellerSKU} is an invalid SKU` }];
          return {
            request,
            status: { statusCode: 400, reasonPhrase: 'Bad Request' },
            body: { errors },
          };
        }
        const Offers = createCompetingOffers(seller, offer);
        const payload = {
          marketplaceId: MarketplaceId,
          SKU: SellerSKU,
          ItemCondition,
          status: 'Success',
          Identifier: request,
          Summary: { TotalOfferCount: Offers.length },
          Offers,
        };
        return { request, status: { statusCode: 200, reasonPhrase: 'OK' }, body: { payload } };
      });
      // The model promises no order.
      return context.json({ responses: responses.reverse() });
    },
  );
}
