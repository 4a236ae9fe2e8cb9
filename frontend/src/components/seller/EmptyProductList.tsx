import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductList } from '../../hooks/seller/useProductList';
import { EmptyState } from '../common';
import { SellerListStatus } from './SellerListStatus';

export function EmptyProductList({
  list: { filters, setFilters, query },
}: {
  list: ProductList;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SellerListStatus query={query}>
      {Object.values(filters).some(Boolean) ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('seller.offers.noMatchTitle')}
          message={t('seller.offers.noMatchMessage')}
          action={{
            label: t('seller.offers.clearFilters'),
            onPress: () => setFilters({ searchText: '' }),
          }}
        />
      ) : (
        <EmptyState
          icon="pricetags-outline"
          title={t('seller.offers.emptyTitle')}
          message={t('seller.offers.emptyMessage')}
          action={{
            label: t('seller.offers.refresh'),
            icon: 'refresh',
            isLoading: query.isFetching,
            onPress: () => void query.refetch(),
          }}
        />
      )}
    </SellerListStatus>
  );
}
