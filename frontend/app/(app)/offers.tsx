import type { Offer } from '@shelfgrade/core/seller';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Row } from '../../src/components/common';
import { ListScreen } from '../../src/components/layout';
import { EmptyProductList } from '../../src/components/seller/EmptyProductList';
import { getPagingProps } from '../../src/components/layout/getPagingProps';
import { ProductCard, ProvisionalMark } from '../../src/components/seller/ProductCard';
import { FindingFilter, ProductSearch } from '../../src/components/seller/ProductFilters';
import { useMarketplaceParameter } from '../../src/hooks/seller/useMarketplaceParameter';
import { useOpenOfferCheck } from '../../src/hooks/seller/useOpenOfferCheck';
import { useProductList } from '../../src/hooks/seller/useProductList';

export default function OffersRoute(): ReactNode {
  const { t } = useTranslation();
  const list = useProductList(useMarketplaceParameter());
  const { openCheck, pendingOffer } = useOpenOfferCheck();
  const productCount = list.query.data?.pages[0]?.totalCount ?? 0;
  const hasProvisionalScore = list.products.some(({ offers }) =>
    offers.some(({ audit }) => audit?.isProvisional),
  );

  function openOffer(offer: Offer): void {
    if (offer.isInCatalog) {
      openCheck(offer);
    } else {
      // It cannot be checked; its issue says why.
      router.push({ pathname: '/issues', params: { marketplace: offer.marketplace } });
    }
  }

  return (
    <ListScreen
      title={t('seller.offers.title')}
      onRefresh={list.query.refetch}
      listHeader={
        <>
          <ProductSearch list={list} />
          <FindingFilter list={list} />
          {productCount > 0 && (
            <AppText variant="caption" color="neutral">
              {t('seller.offers.count', { count: productCount })}
            </AppText>
          )}
          {hasProvisionalScore && (
            <Row>
              <ProvisionalMark />
              <AppText variant="caption" color="neutral" fill>
                {t('seller.offers.provisionalNote')}
              </AppText>
            </Row>
          )}
        </>
      }
      listProps={{
        ...getPagingProps(list.query),
        data: list.products,
        keyExtractor: ({ key }) => key,
        renderItem: ({ item }) => (
          <ProductCard product={item} pendingOffer={pendingOffer} onSelectOffer={openOffer} />
        ),
        ListEmptyComponent: <EmptyProductList list={list} />,
      }}
    />
  );
}
