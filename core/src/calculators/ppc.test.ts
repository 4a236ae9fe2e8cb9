import { expect, it } from 'vitest';
import { calculatePpc } from '.';

const INPUT = { price: 25, profitBeforeAds: 7.5, targetAcosPercent: 20, conversionPercent: 12 };

it('divides the profit before ads by the price for the break-even ACOS', () => {
  expect(calculatePpc(INPUT).breakEven).toEqual({ acosRatio: 0.3, bid: 0.9 });
});

it('multiplies price, target ACOS and conversion rate for the highest bid', () => {
  expect(calculatePpc(INPUT).highestBid).toBe(0.6);
});

it('reports a loss at a target above the break-even ACOS', () => {
  expect(calculatePpc({ ...INPUT, targetAcosPercent: 40 }).profitAfterAds).toBe(-2.5);
});

it('has no break-even ACOS for a loss before ads', () => {
  expect(calculatePpc({ ...INPUT, profitBeforeAds: -1 }).breakEven).toBeUndefined();
});
