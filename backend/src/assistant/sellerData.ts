import { watchAlertTypeSchema, type WatchAlert } from '@shelfgrade/core/alerts';
import type { DataSource } from '@shelfgrade/core/assistant';
import type { CheckedProduct } from '@shelfgrade/core/checks';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { MarketplaceSales, Offer, SellerLink } from '@shelfgrade/core/seller';
import { listOpenAlerts, queryAlerts } from '../alerts/alertStore';
import { listCheckedProducts } from '../checks/checkedProducts';
import type { UserContext } from '../dependencies';
import { getDashboard } from '../seller/dashboard';
import { findStoredLink } from '../seller/linkStore';
import { listOfferSummaries, listStoredOffers } from '../seller/offerStore';
import { getWatchStateReference, parseWatchState } from '../watchdog/watchState';

type WithSource<Data> = Promise<Data & { source: DataSource }>;

/** Synced data is as old as its oldest part. */
function getSyncedSource(kind: DataSource['kind'], parts: { syncedAtMs: number }[]): DataSource {
  return parts.length === 0
    ? { kind, isMissing: true }
    : {
        kind,
        isMissing: false,
        updatedAtMs: Math.min(...parts.map(({ syncedAtMs }) => syncedAtMs)),
      };
}

/** Like Home, it returns no sales once the link has ended. */
export async function readSales(
  context: UserContext,
): WithSource<{ sales: MarketplaceSales[]; linkStatus: SellerLink['status'] | undefined }> {
  const { link, marketplaces } = await getDashboard(context);
  const sales = marketplaces.flatMap((entry) => entry.sales ?? []);
  return { sales, linkStatus: link?.status, source: getSyncedSource('sales', sales) };
}

export async function readOffers(
  context: UserContext,
  marketplace?: Marketplace,
): WithSource<{ offers: Offer[] }> {
  const [link, summaries, offers] = await Promise.all([
    findStoredLink(context),
    listOfferSummaries(context),
    listStoredOffers(context, marketplace),
  ]);
  if (link?.status !== 'linked') {
    return { offers: [], source: getSyncedSource('offers', []) };
  }
  const usedSummaries = summaries.filter(
    (summary) => (marketplace ?? summary.marketplace) === summary.marketplace,
  );
  return { offers, source: getSyncedSource('offers', usedSummaries) };
}

/** Returns the watchdog's open alerts. Before its first run, having none means nothing. */
export async function readAlerts(
  context: UserContext,
  limit: number,
): WithSource<{ alerts: WatchAlert[] }> {
  const [openAlerts, stateSnapshot] = await Promise.all([
    listOpenAlerts(context, limit),
    getWatchStateReference(context).get(),
  ]);
  const alerts = openAlerts.filter((alert) => alert.type !== 'jobDone');
  const updatedAtMs = parseWatchState(stateSnapshot)?.checkedAtMs;
  return {
    alerts,
    source: {
      kind: 'alerts',
      isMissing: updatedAtMs === undefined && alerts.length === 0,
      updatedAtMs,
    },
  };
}

/** Counts the watchdog's open alerts that were raised at or after `sinceMs`. */
export async function countAlerts(context: UserContext, sinceMs = 0): Promise<number> {
  const query = queryAlerts(context, 'open')
    .where('type', 'in', watchAlertTypeSchema.options)
    .where('createdAtMs', '>=', sinceMs);
  return (await query.count().get()).data().count;
}

/** Returns the latest check of each product, newest first. */
export async function readChecks(
  context: UserContext,
  limit: number,
): WithSource<{ checks: CheckedProduct[] }> {
  const { products: checks } = await listCheckedProducts(context, { pageSize: limit });
  return {
    checks,
    source: { kind: 'checks', isMissing: checks.length === 0, updatedAtMs: checks[0]?.checkedAtMs },
  };
}
