import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { sellerLinkSchema, type MarketplaceSales, type SellerLink } from '@shelfgrade/core/seller';
import type { UserContext } from '../dependencies';
import { findStoredLink } from './linkStore';
import { listOfferSummaries, type OfferSummary } from './offerStore';
import { listMarketplaceSales } from './salesStore';
import { getSyncStatus, type SyncStatus } from './syncStatus';

/** A part is undefined until its first successful sync. */
interface DashboardMarketplace {
  marketplace: Marketplace;
  sales?: MarketplaceSales;
  offers?: OfferSummary;
}

export interface Dashboard {
  link: SellerLink | null;
  syncStatus?: SyncStatus;
  /** Empty unless the link's status is `linked`. */
  marketplaces: DashboardMarketplace[];
}

/** Amazon enrols a European account in marketplaces that its seller never uses. */
function isUnused({ sales, offers }: DashboardMarketplace): boolean {
  return (
    offers?.offerCount === 0 &&
    offers.issueCount === 0 &&
    sales?.days.every(({ unitCount }) => unitCount === 0) === true
  );
}

export async function getDashboard(context: UserContext): Promise<Dashboard> {
  const storedLink = await findStoredLink(context);
  // Parsing drops the fields that stay on the server, the token among them.
  const link = sellerLinkSchema.nullable().parse(storedLink ?? null);
  if (storedLink?.status !== 'linked') {
    return { link, marketplaces: [] };
  }
  const [allSales, summaries] = await Promise.all([
    listMarketplaceSales(context),
    listOfferSummaries(context),
  ]);
  const marketplaces = storedLink.marketplaces.map((marketplace) => ({
    marketplace,
    sales: allSales.find((sales) => sales.marketplace === marketplace),
    offers: summaries.find((summary) => summary.marketplace === marketplace),
  }));
  return {
    link,
    syncStatus: getSyncStatus(storedLink, context.getNowMs()),
    marketplaces: marketplaces.filter((entry) => !isUnused(entry)),
  };
}
