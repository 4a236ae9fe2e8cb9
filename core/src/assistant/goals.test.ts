import { expect, it } from 'vitest';
import { getGoalRatio, goalInputSchema, measureGoal } from './goals';

/** 58 steady days, a yesterday with twice their sales, and an incomplete today. */
function createSales(marketplace, revenue, unitCount) {
  const days = [...Array(58).fill(1), 2, 0].map((factor) => ({
    date: '',
    revenue: revenue * factor,
    unitCount: unitCount * factor,
  }));
  return { marketplace, days };
}

const SALES = [createSales('DE', 100, 4), createSales('UK', 50, 2)];

it("measures revenue over one marketplace's last 30 complete days", () => {
  expect(measureGoal({ metric: 'revenue', marketplace: 'DE' }, SALES)).toEqual({
    currentValue: 3_100,
    previousValue: 3_000,
  });
});

it('adds the units of all marketplaces', () => {
  expect(measureGoal({ metric: 'units' }, SALES)).toEqual({
    currentValue: 186,
    previousValue: 180,
  });
});

it('leaves the progress unknown, not zero, without sales data', () => {
  expect(measureGoal({ metric: 'revenue', marketplace: 'FR' }, SALES).currentValue).toBeUndefined();
});

it('rejects a revenue goal without a marketplace', () => {
  expect(
    goalInputSchema.safeParse({ text: 'Grow', metric: 'revenue', targetValue: 1 }).success,
  ).toBe(false);
});

it.each([
  [999, 0.99],
  [1_000, 1],
  [1_500, 1],
])('gives %d of 1,000 the ratio %d', (currentValue, expectedRatio) => {
  expect(getGoalRatio({ currentValue, targetValue: 1_000 })).toBe(expectedRatio);
});
