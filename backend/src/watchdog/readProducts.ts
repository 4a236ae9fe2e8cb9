import { MAX_WATCHED_OFFERS_PER_MARKETPLACE } from '@shelfgrade/core/limits';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import {
  getProductKey,
  groupOffers,
  type OfferSnapshot,
  type ProductSnapshot,
  type WatchList,
} from '@shelfgrade/core/watchdog';
import { getFbaInventory, type FbaInventory } from '../adapters/amazon/inventory';
import {
  getListingsItem,
  listAllListings,
  LISTING_PAGE_SIZE,
  searchListingsItems,
} from '../adapters/amazon/listings';
import type { OwnListing } from '../adapters/amazon/ownListing';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';
import { attemptRead, type WatchRun } from './watchRun';

/** Leaves out `attributes`, which is most of a listing's size. */
const INCLUDED_DATA = ['summaries', 'issues', 'fulfillmentAvailability', 'relationships'];

export interface MarketplaceScan {
  marketplace: Marketplace;
  products: ProductSnapshot[];
  /** `complete` means that `products` holds every offer of the marketplace. */
  status: 'complete' | 'partial' | 'timedOut';
  /** Where a timed-out scan resumes. */
  pageToken?: string;
}

/** A variation parent is not an offer. */
function toOfferSnapshots(
  listings: OwnListing[],
  inventoryBySku?: Map<string, FbaInventory>,
): OfferSnapshot[] {
  return [...new Map(listings.map((listing) => [listing.sku, listing])).values()]
    .filter(({ isVariationParent }) => !isVariationParent)
    .map((listing) => {
      const inventory = inventoryBySku?.get(listing.sku);
      return {
        ...listing,
        stockCount: inventory?.fulfillableQuantity ?? listing.merchantQuantity,
        inboundCount: inventory?.inboundQuantity,
      };
    });
}

/** Identifiers are comma-joined, so a SKU that contains a comma needs a request of its own. */
function splitSkus(skus: string[]): string[][] {
  const plainSkus = skus.filter((sku) => !sku.includes(','));
  return [
    ...splitIntoBatches(plainSkus, LISTING_PAGE_SIZE),
    ...skus.filter((sku) => sku.includes(',')).map((sku) => [sku]),
  ];
}

function findListings(
  run: WatchRun,
  marketplace: Marketplace,
  identifiers: { asins?: string[]; skus?: string[] },
): Promise<OwnListing[] | undefined> {
  const scope = { marketplace, language: run.language };
  const commaSku = identifiers.skus?.find((sku) => sku.includes(','));
  return attemptRead(run, run.priorityDeadlineMs, async () => {
    if (commaSku) {
      const listing = await getListingsItem(run.amazon, run.access, { ...scope, sku: commaSku });
      return listing ? [listing] : [];
    }
    const { items, isComplete } = await listAllListings(run.amazon, run.access, {
      ...scope,
      ...identifiers,
      includedData: INCLUDED_DATA,
    });
    return isComplete ? items : undefined;
  });
}

/** Reads every SKU of the priority products, with stock. Reading by ASIN also reaches offers beyond the paging cap. */
export async function readPriorityProducts(
  run: WatchRun,
  watchList: WatchList,
  marketplace: Marketplace,
): Promise<ProductSnapshot[]> {
  const products = [...watchList.values()].filter(
    ({ id, isPriority }) => isPriority && id.marketplace === marketplace,
  );
  const listings: OwnListing[] = [];
  const unknownIdentifiers = new Set<string | undefined>();
  const readBatches = async (kind: 'asins' | 'skus', batches: string[][]): Promise<void> => {
    for (const batch of batches) {
      const items = await findListings(run, marketplace, { [kind]: batch });
      if (items) {
        listings.push(...items);
      } else {
        batch.forEach((identifier) => unknownIdentifiers.add(identifier));
      }
    }
  };

  await readBatches(
    'asins',
    splitIntoBatches(
      products.flatMap(({ id }) => id.asin ?? []),
      LISTING_PAGE_SIZE,
    ),
  );
  // A search by ASIN misses a listing that has lost its summary, which is not the same as a deleted one.
  const foundSkus = new Set(listings.map(({ sku }) => sku));
  const missingSkus = products
    .filter(({ id }) => !unknownIdentifiers.has(id.asin))
    .flatMap(({ knownSkus }) => knownSkus.filter((sku) => !foundSkus.has(sku)));
  await readBatches('skus', splitSkus(missingSkus));

  const fbaSkus = listings
    .filter(({ fulfilmentChannel }) => fulfilmentChannel === 'fba')
    .map(({ sku }) => sku);
  const inventoryBySku = await attemptRead(run, run.deadlineMs, () =>
    getFbaInventory(run.amazon, run.access, { marketplace, skus: fbaSkus }),
  );
  const snapshots = groupOffers(watchList, toOfferSnapshots(listings, inventoryBySku));
  return products.map((product) => ({
    ...product,
    offers: snapshots.get(getProductKey(product.id))?.offers ?? [],
    isComplete: ![product.id.asin, ...product.knownSkus].some((identifier) =>
      unknownIdentifiers.has(identifier),
    ),
  }));
}

/** Pages through a marketplace's listings, from where the last run ran out of time. */
export async function scanMarketplace(
  run: WatchRun,
  watchList: WatchList,
  marketplace: Marketplace,
): Promise<MarketplaceScan> {
  const listings: OwnListing[] = [];
  const createScan = (status: MarketplaceScan['status']): MarketplaceScan => ({
    marketplace,
    status,
    products: [...groupOffers(watchList, toOfferSnapshots(listings)).values()],
  });

  let pageToken = run.state.cursor?.pageTokens[marketplace];
  for (let offset = 0; offset < MAX_WATCHED_OFFERS_PER_MARKETPLACE; offset += LISTING_PAGE_SIZE) {
    if (run.getNowMs() >= run.priorityDeadlineMs) {
      return { ...createScan('timedOut'), pageToken };
    }
    const search = { marketplace, language: run.language, includedData: INCLUDED_DATA, pageToken };
    const page = await attemptRead(run, run.deadlineMs, () =>
      searchListingsItems(run.amazon, run.access, search),
    );
    listings.push(...(page?.items ?? []));
    if (!page?.nextPageToken) {
      return createScan(page && listings.length >= page.resultCount ? 'complete' : 'partial');
    }
    pageToken = page.nextPageToken;
  }
  return createScan('partial');
}
