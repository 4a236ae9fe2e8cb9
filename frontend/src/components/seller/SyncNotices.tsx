import { MAX_WATCHED_OFFERS_PER_MARKETPLACE } from '@shelfgrade/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetrySellerSync, type Dashboard } from '../../hooks/seller/useSellerDashboard';
import { ErrorNotice, Notice } from '../common';

/** Says why the figures of `dashboard` are old, partial or absent. */
export function SyncNotices({
  dashboard: { syncStatus, marketplaces },
}: {
  dashboard: Dashboard;
}): ReactNode {
  const { t } = useTranslation();
  const retrySync = useRetrySellerSync();
  const formatNames = (entries: Dashboard['marketplaces']): string =>
    entries.map(({ marketplace }) => t(`common.marketplaces.${marketplace}`)).join(', ');
  const withoutSales = marketplaces.filter(({ sales }) => !sales);
  const overLimit = marketplaces.filter(({ offers }) => offers?.hasMoreOffers);
  return (
    <>
      {syncStatus === 'pending' && (
        <Notice
          icon="sync"
          title={t('seller.home.firstSyncTitle')}
          message={t('seller.home.firstSyncMessage')}
        />
      )}
      {syncStatus === 'failed' && (
        <>
          <Notice
            tone="warning"
            message={t('seller.home.syncFailed')}
            action={{
              label: t('common.retry'),
              isLoading: retrySync.isPending,
              onPress: retrySync.mutate,
            }}
          />
          <ErrorNotice error={retrySync.error} />
        </>
      )}
      {withoutSales.length > 0 && withoutSales.length < marketplaces.length && (
        <Notice
          tone="neutral"
          message={t('seller.home.missingMarketplaces', {
            marketplaces: formatNames(withoutSales),
          })}
        />
      )}
      {overLimit.length > 0 && (
        <Notice
          message={t('seller.home.offerLimit', {
            limit: MAX_WATCHED_OFFERS_PER_MARKETPLACE,
            marketplaces: formatNames(overLimit),
          })}
        />
      )}
      {marketplaces.length === 0 && (
        <Notice
          icon="storefront"
          title={t('seller.home.noOffersTitle')}
          message={t('seller.home.noOffersMessage')}
        />
      )}
    </>
  );
}
