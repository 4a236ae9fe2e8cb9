import { expect, it } from 'vitest';
import { getBuyBoxReading, getStockReading, getSuppressionReading } from './readings';

const SUPPRESSING_ISSUE = {
  message: 'The main image is missing.',
  suppression: 'searchSuppressed',
};
const OTHER_WINNER = { isWinner: false, hasWinner: true, ownPrice: 20, winnerPrice: 19 };

function createProduct(offers, isComplete = true) {
  return {
    id: { marketplace: 'DE', asin: 'B0ABCDE123' },
    isPriority: true,
    isComplete,
    offers: offers.map((offer, index) => ({ sku: `SKU-${index}`, isBuyable: true, ...offer })),
  };
}

it.each([
  [
    'one of two SKUs is suppressed',
    [{ issues: [] }, { issues: [SUPPRESSING_ISSUE] }],
    true,
    'present',
  ],
  [
    'an issue only mentions suppression',
    [{ issues: [{ message: 'Suppressed soon.' }] }],
    true,
    'absent',
  ],
  ['Amazon omits the issues', [{}], true, undefined],
  ['a SKU may be missing', [{ issues: [] }], false, undefined],
])('suppression: %s', (_name, offers, isComplete, expected) => {
  expect(getSuppressionReading(createProduct(offers, isComplete))?.status).toBe(expected);
});

it.each([
  [[0, 0], true, 'present'],
  [[0, 3], true, 'absent'],
  [[undefined, 3], false, 'absent'],
  [[0, undefined], true, undefined],
  [[0], false, undefined],
  [[], true, 'removed'],
])('stock counts %j with isComplete %s read as %s', (stockCounts, isComplete, expected) => {
  const product = createProduct(
    stockCounts.map((stockCount) => ({ stockCount })),
    isComplete,
  );

  expect(getStockReading(product)?.status).toBe(expected);
});

it.each([
  ['another offer wins', { stockCount: 3 }, OTHER_WINNER, 'present'],
  [
    'no offer is featured',
    { stockCount: 3 },
    { isWinner: false, hasWinner: false, ownPrice: 20 },
    'present',
  ],
  [
    'Amazon lists no offers',
    { stockCount: 3 },
    { isWinner: false, hasWinner: false },
    'inapplicable',
  ],
  [
    'the offer is sold out but still flagged buyable',
    { stockCount: 0 },
    OTHER_WINNER,
    'inapplicable',
  ],
  ['the offer is not buyable', { stockCount: 3, isBuyable: false }, OTHER_WINNER, 'inapplicable'],
  ['the stock is unknown', {}, OTHER_WINNER, undefined],
])('Buy Box: %s', (_name, offer, buyBox, expected) => {
  expect(getBuyBoxReading(createProduct([offer]), buyBox)?.status).toBe(expected);
});
