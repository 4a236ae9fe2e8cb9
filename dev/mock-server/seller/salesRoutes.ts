import { formatLocalMidnight } from '@shelfgrade/backend/src/adapters/amazon/sales';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import type { AuthorizedEnvironment } from '../amazon/grants';
import type { StandInState } from '../state';
import { listStandInOffers } from './offers';
import { createInvalidInputError, parseMarketplace } from './requests';
import { getSales, listDates } from './sales';
import { getStandInSeller } from './state';

function isLocalMidnight(time: string, timeZone: string): boolean {
  return (
    /^\d{4}-\d\d-\d\dT00:00:00[+-]\d\d:\d\d$/.test(time) &&
    new Date(time).toLocaleTimeString('en-GB', { timeZone }) === '00:00:00'
  );
}

export function createSalesRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  return new Hono<AuthorizedEnvironment>().get('/amazon/api/sales/v1/orderMetrics', (context) => {
    const marketplace = parseMarketplace(context);
    const { timeZone, currency } = MARKETPLACE_DETAILS[marketplace];
    const { interval = '', granularity, granularityTimeZone, sku } = context.req.query();
    const [start = '', end = ''] = interval.split('--');
    if (
      granularity !== 'Day' ||
      granularityTimeZone !== timeZone ||
      ![start, end].every((time) => isLocalMidnight(time, timeZone))
    ) {
      throw createInvalidInputError(context, 'interval must be whole days of granularityTimeZone');
    }
    const seller = getStandInSeller(state.sellers, context.var.sellerId);
    const offers = listStandInOffers(seller, marketplace).filter(
      (offer) => sku === undefined || offer.sku === sku,
    );
    const createMoney = (amount: number): object => ({
      amount: amount.toFixed(2),
      currencyCode: currency,
    });
    // Amazon omits the seconds in its response.
    const formatBound = (dayIndex: number): string =>
      formatLocalMidnight(marketplace, Date.parse(start), dayIndex).replace('T00:00:00', 'T00:00');
    return context.json({
      payload: listDates(start.slice(0, 10), end.slice(0, 10)).map((date, dayIndex) => {
        const { revenue, unitCount } = getSales(offers, [date]);
        return {
          interval: `${formatBound(dayIndex)}--${formatBound(dayIndex + 1)}`,
          unitCount,
          orderItemCount: unitCount,
          orderCount: unitCount,
          averageUnitPrice: createMoney(revenue / Math.max(unitCount, 1)),
          totalSales: createMoney(revenue),
        };
      }),
    });
  });
}
