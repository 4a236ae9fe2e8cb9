import {
  findBuyBoxOffer,
  getBuyBoxReading,
  type ProductSnapshot,
  type Reading,
} from '@shelfgrade/core/watchdog';
import {
  getBuyBoxStatuses,
  MAX_BUY_BOX_BATCH_SIZE,
  type BuyBoxStatus,
} from '../adapters/amazon/listingOffers';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';
import { attemptRead, rotateFromCursor, type WatchRun } from './watchRun';

/** Confirms suspected losses first, then rotates through `products` from the ASIN `cursor` until `deadlineMs`. */
export async function readBuyBoxes(
  run: WatchRun,
  products: ProductSnapshot[],
  { cursor, deadlineMs }: { cursor: string | undefined; deadlineMs: number },
): Promise<{ readings: Reading[]; nextCursor: string | undefined }> {
  const queue = rotateFromCursor(products, ({ id }) => id.asin ?? '', cursor)
    .sort((first, second) => Number(second.isBuyBoxSuspected) - Number(first.isBuyBoxSuspected))
    .flatMap((product) => {
      const offer = findBuyBoxOffer(product);
      return offer ? { product, sku: offer.sku, marketplace: product.id.marketplace } : [];
    });

  const statuses = new Map<ProductSnapshot, BuyBoxStatus | undefined>();
  for (const batch of splitIntoBatches(queue, MAX_BUY_BOX_BATCH_SIZE)) {
    if (run.getNowMs() >= deadlineMs) {
      break;
    }
    const batchStatuses = await attemptRead(run, deadlineMs, () =>
      getBuyBoxStatuses(run.amazon, run.access, batch),
    );
    batch.forEach(({ product }, index) => statuses.set(product, batchStatuses?.[index]));
  }
  return {
    readings: products.flatMap((product) => getBuyBoxReading(product, statuses.get(product)) ?? []),
    nextCursor:
      queue.find(({ product }) => !statuses.has(product) && !product.isBuyBoxSuspected)?.product.id
        .asin ?? cursor,
  };
}
