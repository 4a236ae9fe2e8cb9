import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { SALES_PERIOD_DAY_COUNT, sumSales, type SkuAmounts } from '@shelfgrade/core/seller';
import { DAY_MS } from '@shelfgrade/core/time';
import {
  createSkuSalesReport,
  downloadSkuSalesReport,
  getReportProgress,
} from '../adapters/amazon/reports';
import { getDailySales } from '../adapters/amazon/sales';
import type { SellerContext } from './access';
import { ignoreAmazonOutage } from './ignoreAmazonOutage';
import { readSkuSalesState, storeSkuSalesState, type SkuSalesState } from './salesStore';

/** A result this old is replaced by reading order metrics when no report arrives. */
const MAX_RESULT_AGE_MS = 3 * DAY_MS;
/** getOrderMetrics allows one request every 2 s, so this takes a minute per marketplace. */
const MAX_SKU_REQUESTS_PER_SYNC = 30;
/** Keeps the document within 1 MiB for a catalogue far beyond the watched offers. */
const MAX_ROW_COUNT = 10_000;

type SkuIdentity = Pick<SkuAmounts, 'sku' | 'asin'>;

function createResult(rows: SkuAmounts[], readAtMs: number): SkuSalesState['latest'] {
  const soldRows = rows
    .filter(({ unitCount }) => unitCount > 0)
    .sort((first, second) => second.revenue - first.revenue);
  return { rows: soldRows.slice(0, MAX_ROW_COUNT), readAtMs };
}

async function requestReport(
  context: SellerContext,
  marketplace: Marketplace,
  state: SkuSalesState,
): Promise<SkuSalesState> {
  const nowMs = context.getNowMs();
  if (state.pendingReport && nowMs - state.pendingReport.createdAtMs < DAY_MS) {
    return state;
  }
  const id = await createSkuSalesReport(context.amazon, context.access, { marketplace, nowMs });
  return { ...state, pendingReport: { id, createdAtMs: nowMs } };
}

/** A report can queue for hours, so each sync polls it once. A failure keeps the last result. */
async function pollReport(context: SellerContext, state: SkuSalesState): Promise<SkuSalesState> {
  const { pendingReport, ...stateWithoutReport } = state;
  if (!pendingReport) {
    return state;
  }
  const progress = await getReportProgress(context.amazon, context.access, pendingReport.id);
  if (progress.status !== 'done') {
    return progress.status === 'pending' ? state : stateWithoutReport;
  }
  const rows = await downloadSkuSalesReport(context, context.access, progress.documentId);
  return { latest: createResult(rows, pendingReport.createdAtMs) };
}

/** Reads the next SKUs. Top sellers of a partial result would be wrong, so it is not published. */
async function readOrderMetrics(
  context: SellerContext,
  marketplace: Marketplace,
  skus: SkuIdentity[],
  { partialRows = [], ...state }: SkuSalesState,
): Promise<SkuSalesState> {
  const nowMs = context.getNowMs();
  const rows = [...partialRows];
  const readSkus = new Set(rows.map(({ sku }) => sku));
  const unreadSkus = skus.filter(({ sku }) => !readSkus.has(sku));
  for (const { sku, asin } of unreadSkus.slice(0, MAX_SKU_REQUESTS_PER_SYNC)) {
    const days = await getDailySales(context.amazon, context.access, {
      marketplace,
      sku,
      lastDayMs: nowMs - DAY_MS,
      dayCount: SALES_PERIOD_DAY_COUNT,
    });
    rows.push({ sku, asin, ...sumSales(days) });
  }
  return unreadSkus.length > MAX_SKU_REQUESTS_PER_SYNC
    ? { ...state, partialRows: rows }
    : { ...state, latest: createResult(rows, nowMs) };
}

/** Refreshes 30-day sales by SKU once a day, from a report or else from the order metrics of `skus`. */
export async function syncSkuSales(
  context: SellerContext,
  marketplace: Marketplace,
  skus: SkuIdentity[],
): Promise<void> {
  const getAgeMs = ({ latest }: SkuSalesState): number =>
    latest ? context.getNowMs() - latest.readAtMs : Infinity;
  let state = await readSkuSalesState(context, marketplace);
  if (getAgeMs(state) < DAY_MS) {
    return;
  }
  state = (await ignoreAmazonOutage(requestReport(context, marketplace, state))) ?? state;
  state = (await ignoreAmazonOutage(pollReport(context, state))) ?? state;
  if (getAgeMs(state) >= MAX_RESULT_AGE_MS) {
    state =
      (await ignoreAmazonOutage(readOrderMetrics(context, marketplace, skus, state))) ?? state;
  }
  await storeSkuSalesState(context, marketplace, state);
}
