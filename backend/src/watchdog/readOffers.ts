import {
  getProductKey,
  getStockReading,
  getSuppressionReading,
  type Observation,
  type Reading,
  type WatchList,
} from '@shelfgrade/core/watchdog';
import pMap from 'p-map';
import { readBuyBoxes } from './readBuyBoxes';
import { readPriorityProducts, scanMarketplace, type MarketplaceScan } from './readProducts';
import { rotateFromCursor, type WatchRun } from './watchRun';
import type { WatchCursor } from './watchState';

/** Pages of one marketplace are sequential, so it takes several scans to reach the rate limit. */
const SCAN_CONCURRENCY = 3;

export interface OfferResults {
  readings: Reading[];
  cursor: WatchCursor;
  hasSuccessfulRead: boolean;
  offerCount: number;
}

/** Reads suppression, stock and the Buy Box: priority products first, then the others as time allows. */
export async function readOffers(
  run: WatchRun,
  watchList: WatchList,
  observations: Observation[],
): Promise<OfferResults> {
  const { cursor } = run.state;
  const marketplaces = rotateFromCursor(run.marketplaces, String, cursor?.scanMarketplace);
  const priorityProducts = (
    await pMap(marketplaces, (marketplace) => readPriorityProducts(run, watchList, marketplace))
  ).flat();
  // Listings and prices have separate rate limits.
  const [priorityBuyBoxes, scans] = await Promise.all([
    readBuyBoxes(run, priorityProducts, {
      cursor: cursor?.priorityAsin,
      deadlineMs: run.priorityDeadlineMs,
    }),
    pMap(marketplaces, (marketplace) => scanMarketplace(run, watchList, marketplace), {
      concurrency: SCAN_CONCURRENCY,
    }),
  ]);
  const otherProducts = scans
    .flatMap(({ products }) => products)
    .filter(({ isPriority }) => !isPriority);
  const otherBuyBoxes = await readBuyBoxes(run, otherProducts, {
    cursor: cursor?.otherAsin,
    deadlineMs: run.deadlineMs,
  });

  const products = [...priorityProducts, ...otherProducts];
  return {
    readings: [
      ...listObsoleteReadings(observations, scans),
      ...products.flatMap((product) => getSuppressionReading(product) ?? []),
      ...products
        .filter(({ isStockWatched }) => isStockWatched)
        .flatMap((product) => getStockReading(product) ?? []),
      ...priorityBuyBoxes.readings,
      ...otherBuyBoxes.readings,
    ],
    cursor: {
      scanMarketplace: scans.find(({ status }) => status === 'timedOut')?.marketplace,
      pageTokens: Object.fromEntries(
        scans.map(({ marketplace, pageToken }) => [marketplace, pageToken]),
      ),
      priorityAsin: priorityBuyBoxes.nextCursor,
      otherAsin: otherBuyBoxes.nextCursor,
    },
    hasSuccessfulRead:
      products.some(({ offers }) => offers.length > 0) ||
      scans.some(({ status }) => status === 'complete'),
    offerCount: products.reduce((sum, { offers }) => sum + offers.length, 0),
  };
}

/** Removes the observations of a marketplace that the seller left, and the held Buy Boxes of deleted offers. */
function listObsoleteReadings(observations: Observation[], scans: MarketplaceScan[]): Reading[] {
  const productKeys = new Set(
    scans.flatMap(({ products }) => products.map(({ id }) => getProductKey(id))),
  );
  return observations
    .filter(({ target, status }) => {
      const scan = scans.find(({ marketplace }) => marketplace === target.marketplace);
      return (
        !scan ||
        (scan.status === 'complete' && status === 'held' && !productKeys.has(getProductKey(target)))
      );
    })
    .map(({ target }) => ({ target, status: 'removed' }));
}
