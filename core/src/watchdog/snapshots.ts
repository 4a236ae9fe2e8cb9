import type { Marketplace } from '../marketplaces';
import type { ListingIssue } from '../seller';
import {
  createProductId,
  getProductKey,
  getWatchedProduct,
  type ProductId,
  type WatchedProduct,
  type WatchList,
} from './watchList';

/** One SKU as this run read it. An undefined field is unknown. */
export interface OfferSnapshot {
  marketplace: Marketplace;
  sku: string;
  asin?: string;
  title?: string;
  thumbnailUrl?: string;
  isBuyable: boolean;
  issues?: ListingIssue[];
  stockCount?: number;
  inboundCount?: number;
}

export interface ProductSnapshot extends WatchedProduct {
  offers: OfferSnapshot[];
  /** True when `offers` is known to hold every SKU of the product. */
  isComplete: boolean;
}

/**
 * Groups offers by `getProductKey`. Amazon can omit a listing's ASIN in one response and give it in
 * the next, so an offer stays with the product it is known under; otherwise it would alert twice.
 */
export function groupOffers(
  watchList: WatchList,
  offers: OfferSnapshot[],
): Map<string, ProductSnapshot> {
  const knownAsins = new Map(
    [...watchList.values()].flatMap(({ id: { marketplace, asin }, knownSkus }) =>
      knownSkus.map((sku) => [getProductKey({ marketplace, sku }), asin]),
    ),
  );
  const products = new Map<string, ProductSnapshot>();
  const addOffer = (id: ProductId, offer: OfferSnapshot): void => {
    const previousOffers = products.get(getProductKey(id))?.offers ?? [];
    products.set(getProductKey(id), {
      ...getWatchedProduct(watchList, id),
      offers: [...previousOffers, offer],
      isComplete: false,
    });
  };

  for (const offer of offers) {
    const { marketplace, sku } = offer;
    const skuKey = getProductKey({ marketplace, sku });
    const asin = offer.asin ?? knownAsins.get(skuKey);
    if (asin && watchList.has(skuKey)) {
      // Its issues already have an alert by SKU, while its stock and Buy Box belong to the ASIN.
      addOffer({ marketplace, sku }, offer);
      addOffer({ marketplace, asin }, { ...offer, issues: [] });
    } else {
      addOffer(createProductId(marketplace, asin, sku), offer);
    }
  }
  return products;
}
