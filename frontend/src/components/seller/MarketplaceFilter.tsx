import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSellerMarketplaces } from '../../hooks/seller/useSellerLink';
import { ChipGroup, type Option } from '../common';

interface MarketplaceFilterProps {
  /** Undefined selects all. */
  value: Marketplace | undefined;
  onSelect: (marketplace: Marketplace | undefined) => void;
}

/** Chips for the marketplaces that the seller uses. It renders nothing when there is no choice. */
export function MarketplaceFilter({ value, onSelect }: MarketplaceFilterProps): ReactNode {
  const { t } = useTranslation();
  const marketplaces = useSellerMarketplaces();
  if (marketplaces.length < 2) {
    return null;
  }
  const options: Option<Marketplace | 'all'>[] = [
    { value: 'all', label: t('seller.allMarketplaces') },
    ...marketplaces.map((marketplace) => ({
      value: marketplace,
      label: t(`common.marketplaces.${marketplace}`),
    })),
  ];
  return (
    <ChipGroup
      label={t('common.marketplace')}
      options={options}
      value={value ?? 'all'}
      onSelect={(option) => onSelect(option === 'all' ? undefined : option)}
    />
  );
}
