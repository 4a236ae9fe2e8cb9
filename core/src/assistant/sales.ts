import type { Marketplace } from '../marketplaces';
import { getSalesTotals, sumSales, type MarketplaceSales, type SalesAmounts } from '../seller';

export interface SalesPeriod extends SalesAmounts {
  firstDate: string;
  lastDate: string;
}

export interface MarketplaceShare {
  marketplace: Marketplace;
  unitCount: number;
  unitRatio: number;
}

/**
 * Sums `dayCount` complete days, leaving out the latest `skippedDayCount` complete ones. Returns
 * undefined when the stored days do not cover the period.
 */
export function sumCompleteDays(
  { days }: MarketplaceSales,
  dayCount: number,
  skippedDayCount = 0,
): SalesPeriod | undefined {
  const period = days.slice(0, -1 - skippedDayCount).slice(-dayCount);
  const [firstDay, lastDay] = [period[0], period[dayCount - 1]];
  return (
    firstDay && lastDay && { firstDate: firstDay.date, lastDate: lastDay.date, ...sumSales(period) }
  );
}

/** Splits the units of Home's period over the marketplaces that sold any, largest first. */
export function getMarketplaceShares(allSales: MarketplaceSales[]): MarketplaceShare[] {
  const totalUnitCount = sumSales(getSalesTotals(allSales)).unitCount;
  return allSales
    .map((sales) => {
      const { unitCount } = sumSales(getSalesTotals([sales]));
      return { marketplace: sales.marketplace, unitCount, unitRatio: unitCount / totalUnitCount };
    })
    .filter(({ unitCount }) => unitCount > 0)
    .sort((first, second) => second.unitCount - first.unitCount);
}
