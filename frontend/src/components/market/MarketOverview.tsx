import type { MarketResult } from '@shelfgrade/core/market';
import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Icon, ListRow, RowGroup, Tag, Touchable } from '../common';
import { DEMAND_TONES } from './DemandCard';

interface MarketOverviewProps {
  results: MarketResult[];
  value: Marketplace | undefined;
  onSelect: (marketplace: Marketplace) => void;
}

/** Compares the marketplaces and selects the one whose details are shown. */
export function MarketOverview({ results, value, onSelect }: MarketOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function getSummary(result: MarketResult): string {
    if (result.status !== 'assessed') {
      return t(`market.statuses.${result.status}`);
    }
    if (!result.priceBand) {
      return t('market.prices.noneTitle');
    }
    const { currency } = MARKETPLACE_DETAILS[result.marketplace];
    const price = formatMoney(result.priceBand.typical, currency);
    return result.fees
      ? t('market.priceAndFees', { price, fees: formatMoney(result.fees.totalFees, currency) })
      : price;
  }

  return (
    <RowGroup title={t('market.overview')}>
      {results.map((result) => {
        const { marketplace } = result;
        const isSelected = marketplace === value;
        const level = result.status === 'assessed' ? result.demand?.level : undefined;
        return (
          <Touchable
            key={marketplace}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(marketplace)}
          >
            <ListRow
              leading={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'primary' : 'inputOutline'}
                />
              }
              title={t(`common.marketplaces.${marketplace}`)}
              description={getSummary(result)}
              trailing={
                level && (
                  <Tag tone={DEMAND_TONES[level]} label={t(`market.demand.shortLevels.${level}`)} />
                )
              }
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
