import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { sumSales, type SalesAmounts } from '@shelfgrade/core/seller';
import { DAY_MS } from '@shelfgrade/core/time';
import type { StandInOffer } from './offers';

const DEMAND_FACTORS: Partial<Record<Marketplace, number>> = { DE: 1, UK: 0.7, FR: 0.45 };
const OTHER_DEMAND_FACTOR = 0.25;
/** From Sunday to Saturday. */
const WEEKDAY_FACTORS = [1.3, 1.2, 1.05, 0.95, 0.85, 0.75, 0.9];

/** Returns the dates from `firstDate` up to but excluding `endDate`, as 'YYYY-MM-DD'. */
export function listDates(firstDate: string, endDate: string): string[] {
  const startMs = Date.parse(firstDate);
  return Array.from({ length: (Date.parse(endDate) - startMs) / DAY_MS }, (_, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

/** Sales depend on the offer and the date alone, so every API and every run reports the same. */
export function getSales(offers: StandInOffer[], dates: string[]): SalesAmounts {
  return sumSales(
    dates.flatMap((date) => {
      const dayNumber = Date.parse(date) / DAY_MS;
      const weekdayFactor = WEEKDAY_FACTORS[new Date(date).getUTCDay()] ?? 1;
      return offers.map(({ marketplace, dailyUnitCount, price, stockCount }) => {
        const demandFactor = DEMAND_FACTORS[marketplace] ?? OTHER_DEMAND_FACTOR;
        const seasonFactor = 1 + 0.12 * Math.sin(dayNumber / 17 + demandFactor * 4);
        const noise =
          Math.abs(Math.sin(dayNumber * 12.9898 + stockCount + demandFactor) * 43_758) % 1;
        const unitCount = Math.floor(
          dailyUnitCount * demandFactor * weekdayFactor * seasonFactor * (0.8 + 0.4 * noise) +
            noise,
        );
        return { unitCount, revenue: unitCount * price };
      });
    }),
  );
}
