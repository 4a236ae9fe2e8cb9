import type { DailySales } from '../alerts';
import type { Marketplace } from '../marketplaces';
import { SALES_PERIOD_DAY_COUNT, type SkuSales } from '../seller';
import type { Observation } from './observation';

/** A product on one marketplace: an ASIN or, where Amazon gives none, a SKU. */
export interface ProductId {
  marketplace: Marketplace;
  asin?: string;
  sku?: string;
}

export interface WatchedProduct {
  id: ProductId;
  /** The SKUs that sold recently or showed a condition. */
  knownSkus: string[];
  dailySales?: DailySales;
  /** A top seller, or a product with an active or suspected condition. Each run reads it first. */
  isPriority: boolean;
  isStockWatched: boolean;
  isBuyBoxSuspected: boolean;
}

/** Products by `getProductKey`. */
export type WatchList = Map<string, WatchedProduct>;

export function getProductKey({ marketplace, asin, sku }: ProductId): string {
  return JSON.stringify([marketplace, asin, sku]);
}

export function createProductId(
  marketplace: Marketplace,
  asin: string | undefined,
  sku: string | undefined,
): ProductId {
  return asin ? { marketplace, asin } : { marketplace, sku };
}

/** A product that is not in `watchList` has no sales and no condition. */
export function getWatchedProduct(watchList: WatchList, id: ProductId): WatchedProduct {
  return (
    watchList.get(getProductKey(id)) ?? {
      id,
      knownSkus: [],
      isPriority: false,
      isStockWatched: false,
      isBuyBoxSuspected: false,
    }
  );
}

/** Lists the products with 30-day sales, in the order of `skuSales`, and those with a condition. */
export function createWatchList(skuSales: SkuSales[], observations: Observation[]): WatchList {
  const watchList: WatchList = new Map();
  const addProduct = (id: ProductId, skus: string[]): WatchedProduct => {
    const product = getWatchedProduct(watchList, id);
    product.knownSkus = [...new Set([...product.knownSkus, ...skus])];
    watchList.set(getProductKey(id), product);
    return product;
  };

  for (const { marketplace, asin, sku, revenue, unitCount, isTopSeller } of skuSales) {
    if (asin) {
      const product = addProduct({ marketplace, asin }, [sku]);
      product.dailySales = {
        revenue: (product.dailySales?.revenue ?? 0) + revenue / SALES_PERIOD_DAY_COUNT,
        unitCount: (product.dailySales?.unitCount ?? 0) + unitCount / SALES_PERIOD_DAY_COUNT,
      };
      product.isPriority ||= isTopSeller;
      product.isStockWatched ||= isTopSeller;
    }
  }
  // A sold-out product soon stops being a top seller, and must stay watched until it is resolved.
  for (const { target, status, skus = [] } of observations) {
    if (status !== 'held') {
      const product = addProduct(
        createProductId(target.marketplace, target.asin, target.sku),
        skus,
      );
      product.isPriority = true;
      product.isStockWatched ||= target.type === 'outOfStock';
      product.isBuyBoxSuspected ||= status === 'suspected';
    }
  }
  return watchList;
}
