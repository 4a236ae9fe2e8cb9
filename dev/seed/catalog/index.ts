import {
  MARKETPLACE_DETAILS,
  type Currency,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import { BOTTLE_PRODUCTS } from './bottleProducts';
import { createCompetitors } from './competitors';
import { HOME_PRODUCTS } from './homeProducts';
import { NICHE_IDS } from './niches';
import type { SampleProduct, SampleText } from './types';

export { NICHE_IDS, NICHES } from './niches';
export type * from './types';

export const SAMPLE_PRODUCTS: SampleProduct[] = [
  ...BOTTLE_PRODUCTS,
  ...HOME_PRODUCTS,
  ...NICHE_IDS.flatMap(createCompetitors),
];

export const SAMPLE_ASINS = [
  { asin: 'B0ABCDE123', description: 'water bottle that needs work, on every marketplace' },
  { asin: 'B0BOARD001', description: 'excellent chopping board' },
  { asin: 'B0YOGA0001', description: 'good yoga mat' },
  { asin: 'B0LAMP0001', description: 'poor desk lamp' },
  { asin: 'B0CREAM001', description: 'hand cream with risky claims' },
  { asin: 'B0PARENT01', description: 'variation parent' },
];

const PRICE_FACTORS: Record<Currency, number> = { EUR: 1, GBP: 0.88, SEK: 11, PLN: 4.3 };

export function findSampleProduct(asin: string): SampleProduct | undefined {
  return SAMPLE_PRODUCTS.find((product) => product.asin === asin);
}

/** Returns undefined when `marketplace` does not list `product`. */
export function findSampleText(
  product: SampleProduct,
  marketplace: Marketplace,
): SampleText | undefined {
  return product.texts[MARKETPLACE_DETAILS[marketplace].languageTag.slice(0, 2)];
}

/** Returns a price that ends in .49 or .99, in the marketplace's currency. */
export function getSamplePrice(product: SampleProduct, marketplace: Marketplace): number {
  const price = product.priceEur * PRICE_FACTORS[MARKETPLACE_DETAILS[marketplace].currency];
  return (Math.round(price * 2) * 50 - 1) / 100;
}
