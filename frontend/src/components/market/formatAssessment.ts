import type { MarketAssessment } from '@shelfgrade/core/market';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../utils/createFormatters';

/** Returns one marketplace's result as plain text for the clipboard. */
export function formatAssessment(
  productName: string,
  { marketplace, searchTerm, demand, priceBand, fees }: MarketAssessment,
  t: TFunction,
  { formatMoney }: Formatters,
): string {
  const { currency, domain } = MARKETPLACE_DETAILS[marketplace];
  const lines = [
    `${productName} (${domain})`,
    t('market.searchTerm', { searchTerm }),
    demand && t(`market.demand.levels.${demand.level}`),
    demand && (demand.basis ? t('market.demand.basis', demand.basis) : t('market.demand.aiBasis')),
    priceBand &&
      t('market.copy.prices', {
        typical: formatMoney(priceBand.typical, currency),
        low: formatMoney(priceBand.low, currency),
        high: formatMoney(priceBand.high, currency),
      }),
    fees && t('market.copy.fees', { fees: formatMoney(fees.totalFees, currency) }),
  ];
  return lines.filter(Boolean).join('\n');
}
