import { hasErrorCode } from '@shelfgrade/core/errors';
import type { ProductId } from '@shelfgrade/core/product-id';
import type { AmazonAccess, AmazonClient } from '../adapters/amazon/amazonClient';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import {
  COMPETITIVE_SUMMARY_BATCH_SIZE as BATCH_SIZE,
  getCompetitivePrices,
  type ProductPrice,
} from '../adapters/amazon/competitiveSummary';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';

/** Amazon allows one batch in 30 s, so a second is sent only to reach this many prices. */
const MIN_PRICE_COUNT_PER_MARKETPLACE = 6;

/** Returns at most two batches. Marketplaces alternate, so a failed batch leaves each some prices. */
function createBatches(itemsByMarketplace: CatalogItem[][]): ProductId[][] {
  const entries = itemsByMarketplace
    .flatMap((items) => items.map((item, index) => ({ item, index })))
    .sort((first, second) => first.index - second.index);
  const products = entries.map(({ item }) => ({
    asin: item.asin,
    marketplace: item.listing.marketplace,
  }));
  const needsSecondBatch = entries
    .slice(BATCH_SIZE)
    .some(({ index }) => index < MIN_PRICE_COUNT_PER_MARKETPLACE);
  return splitIntoBatches(products, BATCH_SIZE).slice(0, needsSecondBatch ? 2 : 1);
}

/** Omits the prices of a batch that Amazon fails to answer, since demand can be rated without. */
export async function getComparablePrices(
  amazon: AmazonClient,
  access: AmazonAccess,
  itemsByMarketplace: CatalogItem[][],
): Promise<ProductPrice[]> {
  const prices: ProductPrice[] = [];
  for (const batch of createBatches(itemsByMarketplace)) {
    try {
      prices.push(...(await getCompetitivePrices(amazon, access, batch)));
    } catch (error) {
      if (!hasErrorCode(error, 'amazonUnavailable')) {
        throw error;
      }
    }
  }
  return prices;
}
