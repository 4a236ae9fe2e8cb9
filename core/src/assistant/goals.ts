import { z } from 'zod';
import { marketplaceSchema } from '../marketplaces';
import { SALES_PERIOD_DAY_COUNT, sumSales, type MarketplaceSales } from '../seller';
import { sumCompleteDays } from './sales';

export const MAX_GOAL_COUNT = 20;
export const MAX_GOAL_TEXT_LENGTH = 200;
export const MAX_GOAL_VALUE = 1_000_000_000;

/** `revenue` and `units` are measured over the last 30 days; the seller updates a `manual` goal. */
export const GOAL_METRICS = ['revenue', 'units', 'manual'] as const;
export const goalMetricSchema = z.enum(GOAL_METRICS);
export type GoalMetric = z.infer<typeof goalMetricSchema>;

export const goalInputSchema = z
  .strictObject({
    text: z.string().trim().min(1).max(MAX_GOAL_TEXT_LENGTH),
    metric: goalMetricSchema,
    /** Undefined covers all marketplaces. */
    marketplace: marketplaceSchema.optional(),
    targetValue: z.number().positive().max(MAX_GOAL_VALUE).optional(),
    manualValue: z.number().min(0).max(MAX_GOAL_VALUE).optional(),
    dueDate: z.iso.date().optional(),
  })
  .refine((goal) => goal.metric !== 'revenue' || goal.marketplace !== undefined, {
    path: ['marketplace'],
    message: 'metric "revenue" requires marketplace, because currencies are never added',
  })
  .refine((goal) => goal.metric === 'manual' || goal.targetValue !== undefined, {
    path: ['targetValue'],
    message: 'metrics "revenue" and "units" require targetValue',
  });
export type GoalInput = z.infer<typeof goalInputSchema>;

export interface Goal extends GoalInput {
  id: string;
  /** Undefined when there are no sales to measure. */
  currentValue?: number;
  /** The measured value one day earlier. */
  previousValue?: number;
}

/** Revenue and units are measured over complete days, so progress does not dip every morning. */
export function measureGoal(
  { metric, marketplace, manualValue }: GoalInput,
  allSales: MarketplaceSales[],
): Pick<Goal, 'currentValue' | 'previousValue'> {
  if (metric === 'manual') {
    return { currentValue: manualValue ?? 0 };
  }
  const goalSales = allSales.filter(
    (sales) => (marketplace ?? sales.marketplace) === sales.marketplace,
  );
  const measurePeriod = (skippedDayCount: number): number | undefined => {
    const periods = goalSales.flatMap(
      (sales) => sumCompleteDays(sales, SALES_PERIOD_DAY_COUNT, skippedDayCount) ?? [],
    );
    return periods.length > 0
      ? sumSales(periods)[metric === 'revenue' ? 'revenue' : 'unitCount']
      : undefined;
  };
  return { currentValue: measurePeriod(0), previousValue: measurePeriod(1) };
}

/**
 * Returns the reached share of the target, or undefined when either value is unknown. It is rounded
 * down to a whole percent, so that only a reached goal shows 100%.
 */
export function getGoalRatio({ currentValue, targetValue }: Goal): number | undefined {
  return currentValue === undefined || targetValue === undefined
    ? undefined
    : Math.min(Math.floor((100 * currentValue) / targetValue) / 100, 1);
}
