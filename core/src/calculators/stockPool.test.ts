import { expect, it } from 'vitest';
import { getPooledDailyUnitCount } from '.';

const createOffer = (marketplace, unitCount, sku = 'MUG') => ({
  sku,
  marketplace,
  fulfilmentChannel: 'fba',
  sales: unitCount && { unitCount },
});
const OFFERS = [
  createOffer('DE', 300),
  createOffer('FR', 60),
  createOffer('UK', 90),
  createOffer('DE', 30, 'CUP'),
];

it.each([
  ['FR', 12],
  ['UK', 3],
])('gives the stock of %s daily sales of %d', (marketplace, expectedUnitCount) => {
  expect(getPooledDailyUnitCount(createOffer(marketplace), OFFERS)).toBe(expectedUnitCount);
});

it('is undefined while sales are unknown', () => {
  expect(getPooledDailyUnitCount(createOffer('DE'), [createOffer('DE')])).toBeUndefined();
});
