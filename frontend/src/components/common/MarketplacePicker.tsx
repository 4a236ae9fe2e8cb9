import { MARKETPLACES, type Marketplace } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from './ChipGroup';

interface MarketplacePickerProps {
  value: Marketplace | readonly Marketplace[];
  onSelect: (marketplace: Marketplace) => void;
  marketplaces?: readonly Marketplace[];
}

export function MarketplacePicker({
  marketplaces = MARKETPLACES,
  ...props
}: MarketplacePickerProps): ReactNode {
  const { t } = useTranslation();
  const options = marketplaces.map((value) => ({
    value,
    label: t(`common.marketplaces.${value}`),
  }));
  return <ChipGroup label={t('common.marketplace')} options={options} {...props} />;
}
