import type { RuleId } from '../audit';
import { parseProductInput } from '../product-id';
import { foldText } from '../text';
import { getRevenueSortKey, type Offer } from './offers';

/** Long enough for a pasted product link. */
export const MAX_OFFER_SEARCH_LENGTH = 2_000;
const MAX_SCORE = 100;

/** The offers of one ASIN, or of one SKU that has no ASIN. The first has the most to gain. */
export interface SellerProduct {
  key: string;
  offers: [Offer, ...Offer[]];
}

interface RuleCount {
  ruleId: RuleId;
  productCount: number;
}

function getPointsLost({ audit }: Offer): number {
  return MAX_SCORE - (audit?.score ?? MAX_SCORE);
}

function getWeightedPointsLost(offers: readonly Offer[]): number {
  return offers.reduce((sum, offer) => sum + getPointsLost(offer) * getRevenueSortKey(offer), 0);
}

/** Orders by points lost weighted by sales; among equals, such as unsold offers, by points lost. */
function sortByPointsLost<Item>(
  items: readonly Item[],
  getOffers: (item: Item) => readonly Offer[],
): Item[] {
  return items
    .map((item) => ({
      item,
      weightedPoints: getWeightedPointsLost(getOffers(item)),
      points: Math.max(...getOffers(item).map(getPointsLost)),
    }))
    .sort(
      (first, second) =>
        second.weightedPoints - first.weightedPoints || second.points - first.points,
    )
    .map(({ item }) => item);
}

function groupOffers(offers: readonly Offer[], getKey: (offer: Offer) => string): SellerProduct[] {
  const offersByKey = new Map<string, SellerProduct['offers']>();
  for (const offer of sortByPointsLost(offers, (item) => [item])) {
    const group = offersByKey.get(getKey(offer));
    offersByKey.set(getKey(offer), group ? [...group, offer] : [offer]);
  }
  const products = [...offersByKey].map(([key, group]) => ({ key, offers: group }));
  return sortByPointsLost(products, (product) => product.offers);
}

export function groupOffersByProduct(offers: readonly Offer[]): SellerProduct[] {
  return groupOffers(offers, ({ asin, sku }) => asin ?? `SKU ${sku}`);
}

/** Also makes an umlaut and its spelling with "e" equal, so that "gruen" finds "grün". */
function foldSearchText(text: string): string {
  return foldText(text).replace(/([aou])e/g, '$1');
}

/** Keeps the products whose titles, ASIN and SKUs contain every word of `searchText`. */
export function searchProducts(products: SellerProduct[], searchText: string): SellerProduct[] {
  const productInput = parseProductInput(searchText);
  const words =
    productInput.kind === 'asin'
      ? [foldSearchText(productInput.asin)]
      : foldSearchText(searchText).match(/\p{L}+|\p{N}+/gu);
  if (!words) {
    return products;
  }
  return products.filter(({ offers }) => {
    const text = foldSearchText(
      offers.map(({ title, asin = '', sku }) => `${title} ${asin} ${sku}`).join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}

/** Keeps only the offers that have a finding of `ruleId`, with that rule first, and orders them anew. */
export function filterProductsByRule(products: SellerProduct[], ruleId: RuleId): SellerProduct[] {
  const matchingOffers = products
    .flatMap(({ offers }) => offers)
    .flatMap(({ audit, ...offer }) =>
      audit?.ruleIds.includes(ruleId)
        ? { ...offer, audit: { ...audit, ruleIds: [...new Set([ruleId, ...audit.ruleIds])] } }
        : [],
    );
  return groupOffersByProduct(matchingOffers);
}

/** Counts the products that have a finding of each rule, most frequent first. */
export function countProductsByRule(products: SellerProduct[]): RuleCount[] {
  const counts = new Map<RuleId, number>();
  for (const { offers } of products) {
    for (const ruleId of new Set(offers.flatMap(({ audit }) => audit?.ruleIds ?? []))) {
      counts.set(ruleId, (counts.get(ruleId) ?? 0) + 1);
    }
  }
  return [...counts]
    .map(([ruleId, productCount]) => ({ ruleId, productCount }))
    .sort((first, second) => second.productCount - first.productCount);
}

/** Returns the listing with findings that follows `current` in order of points lost. */
export function findNextOfferToFix(
  offers: readonly Offer[],
  current: Pick<Offer, 'asin' | 'marketplace'>,
): Offer | undefined {
  const getKey = ({ asin, marketplace }: typeof current): string => `${marketplace} ${asin}`;
  const listings = groupOffers(
    offers.filter((offer) => offer.asin && getPointsLost(offer) > 0),
    getKey,
  );
  return listings[listings.findIndex(({ key }) => key === getKey(current)) + 1]?.offers[0];
}
