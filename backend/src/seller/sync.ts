import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { SALES_PERIOD_DAY_COUNT, type MarketplaceSales } from '@shelfgrade/core/seller';
import pMap from 'p-map';
import { getUser, runUserTransaction } from '../account/userStore';
import type { OwnListing } from '../adapters/amazon/ownListing';
import { getDailySales } from '../adapters/amazon/sales';
import { getMarketplaceParticipations } from '../adapters/amazon/sellers';
import { markProposalsLive } from '../proposals/markProposalsLive';
import { handleSellerSynced } from '../watchdog/sellerHooks';
import type { SellerContext } from './access';
import { ignoreAmazonOutage } from './ignoreAmazonOutage';
import { deleteSyncedDocuments, getLinkReference, getLinkRegion } from './linkStore';
import { toSubmission } from './ownListing';
import { storeMarketplaceSales } from './salesStore';
import { syncOffers } from './syncOffers';
import { syncSkuSales } from './syncSkuSales';
import { setSyncStatus } from './syncStatus';

/** The marketplaces share each operation's rate limit; this many keep different operations busy. */
const MARKETPLACE_CONCURRENCY = 3;

/** Follows the seller joining and leaving marketplaces, and returns the current ones. */
async function syncMarketplaces(context: SellerContext): Promise<Marketplace[]> {
  const participations = await ignoreAmazonOutage(
    getMarketplaceParticipations(context.amazon, context.access),
  );
  const marketplaces = participations?.map(({ marketplace }) => marketplace) ?? [];
  if (marketplaces.length === 0 || marketplaces.join() === context.marketplaces.join()) {
    return context.marketplaces;
  }
  await runUserTransaction(context, (transaction) => {
    transaction.update(getLinkReference(context), {
      marketplaces,
      region: getLinkRegion(marketplaces),
    });
    deleteSyncedDocuments(
      context,
      transaction,
      context.marketplaces.filter((marketplace) => !marketplaces.includes(marketplace)),
    );
  });
  return marketplaces;
}

async function syncDailySales(
  context: SellerContext,
  marketplace: Marketplace,
): Promise<MarketplaceSales> {
  const syncedAtMs = context.getNowMs();
  const days = await getDailySales(context.amazon, context.access, {
    marketplace,
    lastDayMs: syncedAtMs,
    dayCount: 2 * SALES_PERIOD_DAY_COUNT,
  });
  const sales = { marketplace, days, syncedAtMs };
  await storeMarketplaceSales(context, sales);
  return sales;
}

/** Returns undefined when Amazon did not return the offers. */
async function syncOffersAndSkuSales(
  context: SellerContext,
  marketplace: Marketplace,
): Promise<OwnListing[] | undefined> {
  const { settings } = await getUser(context);
  const listings = await ignoreAmazonOutage(syncOffers(context, marketplace, settings.locale));
  if (listings?.length) {
    await syncSkuSales(context, marketplace, listings);
    await markProposalsLive(context, listings.map(toSubmission));
  }
  return listings;
}

async function syncAllParts(linkedContext: SellerContext): Promise<void> {
  const marketplaces = await syncMarketplaces(linkedContext);
  const context = { ...linkedContext, marketplaces };
  // Sales come first because they take one request per marketplace, and Home waits for them.
  const sales = await Promise.all(
    marketplaces.map((marketplace) => ignoreAmazonOutage(syncDailySales(context, marketplace))),
  );
  const listings = await pMap(
    marketplaces,
    (marketplace) => syncOffersAndSkuSales(context, marketplace),
    { concurrency: MARKETPLACE_CONCURRENCY },
  );
  await setSyncStatus(context, [...sales, ...listings].includes(undefined) ? 'failed' : 'done');
  // One marketplace that always fails must not leave the others unwatched.
  if (listings.some(Boolean)) {
    await handleSellerSynced(context);
    await context.taskQueue.enqueueTask('checkSellerOffers', { uid: context.uid });
  }
}

/** Copies sales, offers and issues from Amazon. A part that Amazon fails to return keeps its last copy. */
export async function syncSeller(context: SellerContext): Promise<void> {
  try {
    await syncAllParts(context);
  } catch (error) {
    await setSyncStatus(context, 'failed');
    throw error;
  }
}
