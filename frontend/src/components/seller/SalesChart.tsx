import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { getDailyTotals, sumSales, type MarketplaceSales } from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { BarChart } from '../charts/BarChart';

/** Bars show revenue, or units where `allSales` has several currencies, which cannot be added. */
export function SalesChart({ allSales }: { allSales: MarketplaceSales[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatters();

  const currencies = new Set(
    allSales.map(({ marketplace }) => MARKETPLACE_DETAILS[marketplace].currency),
  );
  const bars = getDailyTotals(allSales).map(({ date, totals }) => {
    const { revenue, unitCount } = sumSales(totals);
    const amounts = totals.map((total) => formatMoney(total.revenue, total.currency, 0));
    return {
      label: formatDay(date),
      value: currencies.size > 1 ? unitCount : revenue,
      valueText: [...amounts, t('seller.home.unitCount', { count: unitCount })].join(' · '),
    };
  });

  return <BarChart label={t('seller.home.salesChart')} bars={bars} />;
}
