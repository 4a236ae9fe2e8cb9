import {
  getPrimaryCondition,
  getProductName,
  isAlertResolved,
  listAlertMarketplaces,
  listSalesAtStake,
  type WatchAlert,
} from '@shelfgrade/core/alerts';
import {
  getMarketplaceShares,
  sumCompleteDays,
  type BriefingChange,
  type SalesPeriod,
} from '@shelfgrade/core/assistant';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import {
  getSalesTotals,
  SALES_PERIOD_DAY_COUNT,
  sumSales,
  type MarketplaceSales,
} from '@shelfgrade/core/seller';
import { z } from 'zod';
import { getBriefing } from '../briefing';
import { countAlerts, readAlerts, readSales } from '../sellerData';
import { defineTool, MAX_RESULT_ROW_COUNT, toPercent } from './defineTool';

function describeChange(change: BriefingChange): object {
  switch (change.kind) {
    case 'sales':
      return { ...change, currency: MARKETPLACE_DETAILS[change.marketplace].currency };
    case 'goal':
      return {
        kind: change.kind,
        text: change.text,
        percent: toPercent(change.ratio),
        previousPercent: toPercent(change.previousRatio),
      };
    default:
      return change;
  }
}

const getBriefingTool = defineTool({
  name: 'get_briefing',
  description:
    'What changed since yesterday (the largest changes in daily sales, alerts, scores and goals) and the three best next steps.',
  inputSchema: z.strictObject({}),
  run: async (context) => {
    const { changes, steps, sources } = await getBriefing(context);
    return { result: { changes: changes.map(describeChange), steps }, sources };
  },
});

/** `allSales` must share one currency. */
function comparePeriods(
  allSales: MarketplaceSales[],
  dayCount: number,
  skippedDayCount: number,
): object {
  const listPeriods = (skipped: number): SalesPeriod[] =>
    allSales.flatMap((sales) => sumCompleteDays(sales, dayCount, skipped) ?? []);
  const periods = listPeriods(skippedDayCount);
  const previousPeriods = listPeriods(skippedDayCount + dayCount);
  const { revenue, unitCount } = sumSales(periods);
  const previous = previousPeriods.length > 0 ? sumSales(previousPeriods) : undefined;
  const [period] = periods;
  if (!period) {
    return { error: 'This period is older than the stored sales.' };
  }
  return {
    ...period,
    revenue,
    unitCount,
    previousPeriod: previous,
    revenueChangePercent: previous?.revenue ? toPercent(revenue / previous.revenue - 1) : undefined,
  };
}

const getSalesTool = defineTool({
  name: 'get_sales',
  description:
    'Revenue and units of a period of complete days, compared with the period before, per marketplace and per currency. `last30Days` holds the totals that the Home screen shows, which include today.',
  inputSchema: z.strictObject({
    dayCount: z.int().min(1).max(SALES_PERIOD_DAY_COUNT).describe('The length of the period.'),
    skippedDayCount: z
      .int()
      .min(0)
      .default(0)
      .describe('0 ends the period yesterday, 1 the day before.'),
  }),
  run: async (context, { dayCount, skippedDayCount }) => {
    const { sales, source, linkStatus = 'notLinked' } = await readSales(context);
    const getCurrency = ({ marketplace }: MarketplaceSales): string =>
      MARKETPLACE_DETAILS[marketplace].currency;
    const result = {
      linkStatus,
      byMarketplace: sales.map((entry) => ({
        marketplace: entry.marketplace,
        currency: getCurrency(entry),
        ...comparePeriods([entry], dayCount, skippedDayCount),
      })),
      byCurrency: [...new Set(sales.map(getCurrency))].map((currency) => ({
        currency,
        ...comparePeriods(
          sales.filter((entry) => getCurrency(entry) === currency),
          dayCount,
          skippedDayCount,
        ),
      })),
      last30Days: {
        totals: getSalesTotals(sales).map(({ changeRatio, ...total }) => ({
          ...total,
          revenueChangePercent: toPercent(changeRatio),
        })),
        unitShares: getMarketplaceShares(sales).map(({ unitRatio, ...share }) => ({
          ...share,
          percent: toPercent(unitRatio),
        })),
      },
    };
    return { result, sources: [source] };
  },
});

function describeAlert(alert: WatchAlert): object {
  const condition = getPrimaryCondition(alert);
  return {
    type: alert.type,
    productName: getProductName(condition),
    sku: condition.skus[0],
    searchTerm: alert.term,
    marketplaces: listAlertMarketplaces(alert),
    raisedAt: new Date(alert.createdAtMs).toISOString(),
    isResolved: isAlertResolved(alert),
    dailySalesAtStake: listSalesAtStake(alert).map(({ amount, currency }) => ({
      amount: Math.round(amount),
      currency,
    })),
    evidence: { ...condition.evidence, marketplace: condition.marketplace },
  };
}

const listAlertsTool = defineTool({
  name: 'list_alerts',
  description:
    'The open alerts with the most sales at stake: suppressed offers, top sellers out of stock, lost Buy Boxes and search terms that fell off page 1.',
  inputSchema: z.strictObject({}),
  run: async (context) => {
    const [{ alerts, source }, totalCount] = await Promise.all([
      readAlerts(context, MAX_RESULT_ROW_COUNT),
      countAlerts(context),
    ]);
    return { result: { totalCount, alerts: alerts.map(describeAlert) }, sources: [source] };
  },
});

export const statusTools = [getBriefingTool, getSalesTool, listAlertsTool];
