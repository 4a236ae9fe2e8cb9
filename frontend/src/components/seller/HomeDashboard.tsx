import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSellerDashboard, type Dashboard } from '../../hooks/seller/useSellerDashboard';
import { Column, ListRow, QueryView, RowGroup } from '../common';
import { LinkSellerCard } from './LinkSellerCard';
import { MarketplaceFilter } from './MarketplaceFilter';
import { RelinkBanner } from './RelinkBanner';
import { SalesCard } from './SalesCard';
import { SyncNotices } from './SyncNotices';

function SellerFigures({
  marketplaces,
  hasRefreshFailed,
}: Pick<Dashboard, 'marketplaces'> & { hasRefreshFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  const [chosenMarketplace, setChosenMarketplace] = useState<Marketplace>();
  const chosenEntry = marketplaces.find(({ marketplace }) => marketplace === chosenMarketplace);
  const entries = chosenEntry ? [chosenEntry] : marketplaces;
  const summaries = entries.flatMap(({ offers }) => offers ?? []);
  const sumCounts = (field: 'offerCount' | 'issueCount'): number =>
    summaries.reduce((count, summary) => count + summary[field], 0);
  const params = chosenEntry ? { marketplace: chosenEntry.marketplace } : {};
  return (
    <>
      <MarketplaceFilter value={chosenEntry?.marketplace} onSelect={setChosenMarketplace} />
      <SalesCard
        allSales={entries.flatMap(({ sales }) => sales ?? [])}
        issueCount={summaries.length > 0 ? sumCounts('issueCount') : undefined}
        hasRefreshFailed={hasRefreshFailed}
        onOpenIssues={() => router.push({ pathname: '/issues', params })}
      />
      {summaries.length > 0 && (
        <RowGroup>
          <ListRow
            icon="pricetags-outline"
            tone="primary"
            title={t('seller.offers.title')}
            description={t('seller.home.offerCount', { count: sumCounts('offerCount') })}
            onPress={() => router.push({ pathname: '/offers', params })}
          />
        </RowGroup>
      )}
    </>
  );
}

function UnlinkedDashboard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <LinkSellerCard />
      <RowGroup>
        <ListRow
          icon="checkmark-circle-outline"
          tone="primary"
          title={t('seller.home.checkTitle')}
          description={t('seller.home.checkDescription')}
          onPress={() => router.navigate('/check')}
        />
      </RowGroup>
    </Column>
  );
}

/** Everything on Home above the alerts. */
export function HomeDashboard(): ReactNode {
  const query = useSellerDashboard();
  return (
    <QueryView query={query} skeletonCardCount={2}>
      {(dashboard) =>
        dashboard.link ? (
          <Column gap="md">
            <RelinkBanner link={dashboard.link} />
            {dashboard.link.status === 'linked' && <SyncNotices dashboard={dashboard} />}
            {dashboard.marketplaces.length > 0 && (
              <SellerFigures
                marketplaces={dashboard.marketplaces}
                hasRefreshFailed={query.isError || dashboard.syncStatus === 'failed'}
              />
            )}
          </Column>
        ) : (
          <UnlinkedDashboard />
        )
      }
    </QueryView>
  );
}
