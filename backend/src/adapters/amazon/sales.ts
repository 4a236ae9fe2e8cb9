import { TZDate } from '@date-fns/tz';
import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import type { SalesDay } from '@shelfgrade/core/seller';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';
import { requestRequiredBody } from './sellerAccess';

const GET_ORDER_METRICS: AmazonOperation = {
  name: 'getOrderMetrics',
  method: 'GET',
  requestsPerSecond: 0.5,
  burst: 15,
};

const responseSchema = z.object({
  payload: z.array(
    z.object({
      interval: z.string(),
      unitCount: z.number(),
      totalSales: z.object({ amount: z.coerce.number() }),
    }),
  ),
});

interface DailySalesRequest {
  marketplace: Marketplace;
  /** A time within the last requested day. */
  lastDayMs: number;
  dayCount: number;
  /** Limits the sales to one SKU. */
  sku?: string;
}

/** Returns the marketplace's midnight `dayOffset` days from `timeMs`, with the UTC offset of that day. */
export function formatLocalMidnight(
  marketplace: Marketplace,
  timeMs: number,
  dayOffset: number,
): string {
  const localTime = new TZDate(timeMs, MARKETPLACE_DETAILS[marketplace].timeZone);
  return format(startOfDay(addDays(localTime, dayOffset)), "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** Returns `dayCount` marketplace-local days, oldest first. */
export async function getDailySales(
  amazon: AmazonClient,
  access: AmazonAccess,
  { marketplace, lastDayMs, dayCount, sku }: DailySalesRequest,
): Promise<SalesDay[]> {
  const { id, timeZone } = MARKETPLACE_DETAILS[marketplace];
  const getMidnight = (dayIndex: number): string =>
    formatLocalMidnight(marketplace, lastDayMs, dayIndex - dayCount + 1);
  const { payload } = await requestRequiredBody(amazon, access, {
    operation: GET_ORDER_METRICS,
    path: '/sales/v1/orderMetrics',
    query: {
      marketplaceIds: id,
      interval: `${getMidnight(0)}--${getMidnight(dayCount)}`,
      granularity: 'Day',
      granularityTimeZone: timeZone,
      sku,
    },
    responseSchema,
  });
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = getMidnight(dayIndex).slice(0, 10);
    const metrics = payload.find(({ interval }) => interval.startsWith(date));
    return { date, revenue: metrics?.totalSales.amount ?? 0, unitCount: metrics?.unitCount ?? 0 };
  });
}
