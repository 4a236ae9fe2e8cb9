import { Hono } from 'hono';
import type { AuthorizedEnvironment } from '../amazon/grants';
import type { StandInState } from '../state';
import { getStockCount } from './conditions';
import { listStandInOffers } from './offers';
import { createInvalidInputError, getPage, parseMarketplace } from './requests';
import { getStandInSeller } from './state';

const PAGE_SIZE = 50;

export function createInventoryRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  return new Hono<AuthorizedEnvironment>().get(
    '/amazon/api/fba/inventory/v1/summaries',
    (context) => {
      const { details, granularityType, granularityId, sellerSkus, sellerSku, nextToken } =
        context.req.query();
      const skus = sellerSku ? [sellerSku] : sellerSkus?.split(',');
      if (granularityType !== 'Marketplace' || !granularityId || (skus?.length ?? 0) > PAGE_SIZE) {
        throw createInvalidInputError(
          context,
          'Invalid granularityType, granularityId or sellerSkus',
        );
      }
      const seller = getStandInSeller(state.sellers, context.var.sellerId);
      const offers = listStandInOffers(seller, parseMarketplace(context)).filter(
        ({ isFba, sku }) => isFba && (skus?.includes(sku) ?? true),
      );
      const { pageItems, pagination } = getPage(context, offers, PAGE_SIZE, nextToken);
      const inventorySummaries = pageItems.map((offer) => {
        const fulfillableQuantity = getStockCount(seller, offer);
        const { asin, sku, inboundCount = 0 } = offer;
        return {
          asin,
          sellerSku: sku,
          totalQuantity: fulfillableQuantity + inboundCount,
          inventoryDetails:
            details === 'true'
              ? { fulfillableQuantity, inboundShippedQuantity: inboundCount }
              : undefined,
        };
      });
      return context.json({
        payload: { granularity: { granularityType, granularityId }, inventorySummaries },
        pagination,
      });
    },
  );
}
