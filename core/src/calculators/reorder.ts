import type { NumberRange } from '../fees';
import { roundDown, roundUp } from '../fees/rounding';

export const DAILY_UNIT_COUNT_RANGE: NumberRange = { min: 0.01, max: 100_000 };

export const REORDER_INPUT_RANGES = {
  unitCount: { min: 0, max: 10_000_000 },
  leadDays: { min: 1, max: 730 },
  safetyDays: { min: 0, max: 365 },
  orderCoverDays: { min: 1, max: 730 },
} satisfies Record<string, NumberRange>;

export interface ReorderInput {
  dailyUnitCount: number;
  stockCount: number;
  /** Units already ordered, assumed to arrive before the stock runs out. */
  inboundCount: number;
  leadDays: number;
  safetyDays: number;
  /** How long one order should last. */
  orderCoverDays: number;
}

export interface ReorderResult {
  reorderPoint: number;
  daysOfCover: number;
  /** 0 when the order is due or overdue. */
  daysUntilOrder: number;
  daysUntilArrival: number;
  /** Covers `orderCoverDays` and restores the safety stock. */
  orderQuantity: number;
  /** Days without stock before the order arrives. */
  stockOutDays: number;
}

export function calculateReorder({
  dailyUnitCount,
  stockCount,
  inboundCount,
  leadDays,
  safetyDays,
  orderCoverDays,
}: ReorderInput): ReorderResult {
  const availableCount = stockCount + inboundCount;
  const daysOfCover = roundDown(availableCount / dailyUnitCount);
  const daysUntilOrder = Math.max(daysOfCover - leadDays - safetyDays, 0);
  // Sales missed during a stock-out are lost, so the shortfall never exceeds the safety stock.
  const shortfallCount = Math.min(
    Math.max(dailyUnitCount * (leadDays + safetyDays) - availableCount, 0),
    dailyUnitCount * safetyDays,
  );
  return {
    reorderPoint: roundUp(dailyUnitCount * (leadDays + safetyDays)),
    daysOfCover,
    daysUntilOrder,
    daysUntilArrival: daysUntilOrder + leadDays,
    orderQuantity: roundUp(dailyUnitCount * orderCoverDays + shortfallCount),
    stockOutDays: Math.max(leadDays - daysOfCover, 0),
  };
}
