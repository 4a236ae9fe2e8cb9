import { expect, it } from 'vitest';
import { calculateReorder } from '.';

const INPUT = {
  dailyUnitCount: 10,
  stockCount: 500,
  inboundCount: 100,
  leadDays: 30,
  safetyDays: 14,
  orderCoverDays: 60,
};

it('schedules the order for the day on which stock reaches the reorder point', () => {
  expect(calculateReorder(INPUT)).toEqual({
    reorderPoint: 440,
    daysOfCover: 60,
    daysUntilOrder: 16,
    daysUntilArrival: 46,
    orderQuantity: 600,
    stockOutDays: 0,
  });
});

it('restores the safety stock with an overdue order', () => {
  expect(calculateReorder({ ...INPUT, stockCount: 300 })).toMatchObject({
    daysUntilOrder: 0,
    orderQuantity: 640,
  });
});

it('does not order the sales lost during a stock-out', () => {
  expect(calculateReorder({ ...INPUT, stockCount: 0 })).toMatchObject({
    stockOutDays: 20,
    orderQuantity: 740,
  });
});

it.each([
  [0.33, 17],
  [1.1, 55],
])(
  'rounds the reorder point of %d units a day for 50 days to %d',
  (dailyUnitCount, expectedPoint) => {
    expect(calculateReorder({ ...INPUT, dailyUnitCount, safetyDays: 20 }).reorderPoint).toBe(
      expectedPoint,
    );
  },
);
