import type { RuleId } from '@shelfgrade/core/audit';
import { MAX_OFFER_SEARCH_LENGTH } from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ProductList } from '../../hooks/seller/useProductList';
import { ChipGroup, IconButton, TextField, type Option } from '../common';
import { MarketplaceFilter } from './MarketplaceFilter';

export function ProductSearch({
  list: { filters, setFilters, query },
}: {
  list: ProductList;
}): ReactNode {
  const { t } = useTranslation();
  const setSearchText = (searchText: string): void => setFilters({ ...filters, searchText });
  if (query.isLoadingError && !Object.values(filters).some(Boolean)) {
    return null;
  }
  return (
    <>
      <TextField
        variant="search"
        icon="search"
        label={t('seller.offers.search')}
        value={filters.searchText}
        onChangeText={setSearchText}
        maxLength={MAX_OFFER_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          filters.searchText !== '' && (
            <IconButton
              icon="close-circle"
              label={t('seller.offers.clearSearch')}
              color="neutral"
              size={20}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      <MarketplaceFilter
        value={filters.marketplace}
        onSelect={(marketplace) => setFilters({ ...filters, marketplace })}
      />
    </>
  );
}

export function FindingFilter({
  list: { filters, setFilters, query },
}: {
  list: ProductList;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getRuleLabel } = useFindingText();
  const counts = new Map(
    query.data?.pages[0]?.ruleCounts.map(({ ruleId, productCount }) => [ruleId, productCount]),
  );
  if (filters.ruleId && !counts.has(filters.ruleId)) {
    counts.set(filters.ruleId, 0);
  }
  if (counts.size === 0) {
    return null;
  }
  const options: Option<RuleId | 'any'>[] = [
    { value: 'any', label: t('seller.offers.anyFinding') },
    ...[...counts].map(([ruleId, count]) => ({
      value: ruleId,
      label: `${getRuleLabel(ruleId)} · ${formatNumber(count)}`,
    })),
  ];
  return (
    <ChipGroup
      label={t('seller.offers.findingFilter')}
      options={options}
      value={filters.ruleId ?? 'any'}
      onSelect={(option) =>
        setFilters({ ...filters, ruleId: option === 'any' ? undefined : option })
      }
    />
  );
}
