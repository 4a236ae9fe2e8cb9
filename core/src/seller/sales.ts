import { z } from 'zod';
import {
  MARKETPLACE_DETAILS,
  marketplaceSchema,
  type Currency,
  type Marketplace,
} from '../marketplaces';

export const SALES_PERIOD_DAY_COUNT = 30;
const TOP_SELLER_REVENUE_RATIO = 0.8;

const salesAmountsSchema = z.object({ revenue: z.number(), unitCount: z.number() });
export type SalesAmounts = z.infer<typeof salesAmountsSchema>;

/** `date` is 'YYYY-MM-DD' in the marketplace's time zone, and `revenue` is in its currency. */
const salesDaySchema = salesAmountsSchema.extend({ date: z.string() });
export type SalesDay = z.infer<typeof salesDaySchema>;

export const marketplaceSalesSchema = z.object({
  marketplace: marketplaceSchema,
  /** Two sales periods, oldest first. The last day is that of `syncedAtMs`, and is incomplete. */
  days: z.array(salesDaySchema),
  syncedAtMs: z.number(),
});
export type MarketplaceSales = z.infer<typeof marketplaceSalesSchema>;

/** An offer's sales over one sales period. */
export const offerSalesSchema = salesAmountsSchema.extend({ isTopSeller: z.boolean() });

export const skuAmountsSchema = salesAmountsSchema.extend({
  sku: z.string(),
  asin: z.string().optional(),
});
export type SkuAmounts = z.infer<typeof skuAmountsSchema>;

export interface SkuSales extends SkuAmounts {
  marketplace: Marketplace;
  isTopSeller: boolean;
}

interface CurrencyAmounts extends SalesAmounts {
  currency: Currency;
}

export interface SalesTotal extends CurrencyAmounts {
  /** The change of revenue from the previous period; undefined when that period had none. */
  changeRatio?: number;
}

export function sumSales(amounts: readonly SalesAmounts[]): SalesAmounts {
  return {
    revenue: amounts.reduce((cents, { revenue }) => cents + Math.round(revenue * 100), 0) / 100,
    unitCount: amounts.reduce((count, { unitCount }) => count + unitCount, 0),
  };
}

/** Sums the days that `selectDays` picks from each marketplace, for each currency in order of appearance. */
function sumByCurrency(
  allSales: readonly MarketplaceSales[],
  selectDays: (days: SalesDay[]) => SalesDay[],
): CurrencyAmounts[] {
  const daysByCurrency = new Map<Currency, SalesDay[]>();
  for (const { marketplace, days } of allSales) {
    const { currency } = MARKETPLACE_DETAILS[marketplace];
    daysByCurrency.set(currency, [...(daysByCurrency.get(currency) ?? []), ...selectDays(days)]);
  }
  return [...daysByCurrency].map(([currency, days]) => ({ currency, ...sumSales(days) }));
}

/**
 * Returns the current period's total of each currency. The change leaves out the last day of both
 * periods: the current one is incomplete, so steady sales would read as a decline every morning.
 */
export function getSalesTotals(allSales: readonly MarketplaceSales[]): SalesTotal[] {
  const dayCount = SALES_PERIOD_DAY_COUNT;
  const current = sumByCurrency(allSales, (days) => days.slice(-dayCount, -1));
  const previous = sumByCurrency(allSales, (days) => days.slice(-2 * dayCount, -dayCount - 1));
  return sumByCurrency(allSales, (days) => days.slice(-dayCount)).map((total, index) => {
    const currentRevenue = current[index]?.revenue ?? 0;
    const previousRevenue = previous[index]?.revenue;
    return {
      ...total,
      changeRatio: previousRevenue ? currentRevenue / previousRevenue - 1 : undefined,
    };
  });
}

/** Returns each day of the current period, oldest first, with one total per currency. */
export function getDailyTotals(
  allSales: readonly MarketplaceSales[],
): { date: string; totals: CurrencyAmounts[] }[] {
  const dates = new Set(allSales.flatMap(({ days }) => days.map(({ date }) => date)));
  return [...dates]
    .sort()
    .slice(-SALES_PERIOD_DAY_COUNT)
    .map((date) => ({
      date,
      totals: sumByCurrency(allSales, (days) => days.filter((day) => day.date === date)),
    }));
}

/**
 * Orders one marketplace's SKUs by revenue and marks those of its top sellers: the fewest products
 * that make up TOP_SELLER_REVENUE_RATIO of its revenue.
 */
export function rankSkuSales(marketplace: Marketplace, rows: readonly SkuAmounts[]): SkuSales[] {
  const centsByProduct = new Map<string, number>();
  for (const { sku, asin = sku, revenue } of rows) {
    centsByProduct.set(asin, (centsByProduct.get(asin) ?? 0) + Math.round(revenue * 100));
  }
  const topProducts = new Set<string>();
  let remainingCents = Math.round(sumSales(rows).revenue * 100 * TOP_SELLER_REVENUE_RATIO);
  for (const [product, cents] of [...centsByProduct].sort(
    (first, second) => second[1] - first[1],
  )) {
    if (remainingCents > 0) {
      topProducts.add(product);
      remainingCents -= cents;
    }
  }
  return rows
    .map((row) => ({ ...row, marketplace, isTopSeller: topProducts.has(row.asin ?? row.sku) }))
    .sort((first, second) => second.revenue - first.revenue);
}
