import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, Row } from '../../src/components/common';
import { ListScreen } from '../../src/components/layout';
import { getPagingProps } from '../../src/components/layout/getPagingProps';
import { IssueCard } from '../../src/components/seller/IssueCard';
import { MarketplaceFilter } from '../../src/components/seller/MarketplaceFilter';
import { SellerListStatus } from '../../src/components/seller/SellerListStatus';
import { SyncTimestamp } from '../../src/components/seller/SyncTimestamp';
import { useMarketplaceParameter } from '../../src/hooks/seller/useMarketplaceParameter';
import { useSellerIssues } from '../../src/hooks/seller/useSellerIssues';
import { useOffersSyncedAtMs } from '../../src/hooks/seller/useSellerLink';

export default function IssuesRoute(): ReactNode {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useState(useMarketplaceParameter());
  const query = useSellerIssues(marketplace);
  const syncedAtMs = useOffersSyncedAtMs(marketplace);
  const issueCount = query.data?.pages[0]?.totalCount ?? 0;
  return (
    <ListScreen
      title={t('seller.issues.title')}
      onRefresh={query.refetch}
      listHeader={
        <>
          <MarketplaceFilter value={marketplace} onSelect={setMarketplace} />
          <Row justify="space-between" wrap>
            {issueCount > 0 && (
              <AppText variant="caption" color="neutral">
                {t('seller.issues.count', { count: issueCount })}
              </AppText>
            )}
            {syncedAtMs !== undefined && query.data && (
              <SyncTimestamp syncedAtMs={syncedAtMs} hasRefreshFailed={query.isError} />
            )}
          </Row>
        </>
      }
      listProps={{
        ...getPagingProps(query),
        data: query.data?.pages.flatMap(({ items }) => items) ?? [],
        renderItem: ({ item }) => <IssueCard issue={item} />,
        ListEmptyComponent: (
          <SellerListStatus query={query}>
            <EmptyState
              icon="checkmark-done-outline"
              title={t('seller.issues.emptyTitle')}
              message={t('seller.issues.emptyMessage')}
              action={{ label: t('seller.offers.title'), onPress: () => router.push('/offers') }}
            />
          </SellerListStatus>
        ),
      }}
    />
  );
}
