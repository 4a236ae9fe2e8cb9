import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { Offer } from '@shelfgrade/core/seller';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductList } from '../../hooks/seller/useProductList';
import { useSellerMarketplaces } from '../../hooks/seller/useSellerLink';
import { Button, Dialog } from '../common';
import { EmptyProductList } from './EmptyProductList';
import { getPagingProps } from '../layout/getPagingProps';
import { ProductCard } from './ProductCard';
import { ProductSearch } from './ProductFilters';

interface ChooseProductProps {
  /** The filter with which the list opens, if the seller uses that marketplace. */
  marketplace?: Marketplace;
  onChoose: (offer: Offer) => void;
}

function ProductPicker({ marketplace, onChoose }: ChooseProductProps): ReactNode {
  const list = useProductList(marketplace);
  return (
    <>
      <ProductSearch list={list} />
      <FlashList
        {...getPagingProps(list.query)}
        data={list.products}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ProductCard product={item} isOutlined onSelectOffer={onChoose} />
        )}
        ListEmptyComponent={<EmptyProductList list={list} />}
      />
    </>
  );
}

/** Opens the seller's offers as a picker. It renders nothing without a working link. */
export function ChooseProductButton({ marketplace, onChoose }: ChooseProductProps): ReactNode {
  const { t } = useTranslation();
  const marketplaces = useSellerMarketplaces();
  const [isOpen, setIsOpen] = useState(false);
  if (marketplaces.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label={t('seller.offers.choose')}
        icon="pricetags-outline"
        variant="outlined"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        title={t('seller.offers.choose')}
        isOpen={isOpen}
        hasOwnList
        onClose={() => setIsOpen(false)}
      >
        <ProductPicker
          marketplace={marketplaces.find((candidate) => candidate === marketplace)}
          onChoose={(offer) => {
            setIsOpen(false);
            onChoose(offer);
          }}
        />
      </Dialog>
    </>
  );
}
