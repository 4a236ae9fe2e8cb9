import { expect, it } from 'vitest';
import { calculatePromotion, getFeeTable } from '.';

const OFFER = {
  marketplace: 'DE',
  date: '2027-01-07',
  fulfilmentChannel: 'fba',
  categoryId: 'everything-else',
  price: 24.99,
  unitCost: 6,
  dimensionsCm: [36, 20, 6],
  unitWeightG: 800,
};
const DEAL = {
  kind: 'deal',
  offer: OFFER,
  discountType: 'percent',
  discount: 20,
  dayCount: 7,
  dailyUnitCount: 10,
  redemptionPercent: 100,
  fixedFee: 4,
  salesPercent: 0.75,
  variableFeeCap: 300,
};

it('charges referral and deal fees on the deal price', () => {
  expect(calculatePromotion(DEAL)).toMatchObject({
    discounted: { grossRevenue: 19.99, referralFee: 3 },
    variableFeePerUnit: 0.15,
    profitPerUnit: 3.8,
    totalFixedFee: 28,
  });
});

it('counts the extra units that recover the discount and the fees', () => {
  // (70 × 7.40 + 28) ÷ 3.80 = 143.7
  expect(calculatePromotion(DEAL).breakEven).toMatchObject({
    unitCount: 144,
    extraUnitCount: 74,
    totalPromotionFee: 49.59,
  });
});

it('stops the variable fee at its cap', () => {
  // (7,000 × 7.40 + 28 + 300) ÷ 3.95 = 13,196.96
  expect(calculatePromotion({ ...DEAL, dailyUnitCount: 1000 }).breakEven).toMatchObject({
    unitCount: 13_197,
    totalPromotionFee: 328,
  });
});

it('has no break-even when each discounted sale is a loss', () => {
  expect(calculatePromotion({ ...DEAL, discount: 50 })).toMatchObject({
    profitPerUnit: -1.31,
    breakEven: undefined,
  });
});

it('charges a coupon once and discounts only the redeemed share', () => {
  const coupon = {
    ...DEAL,
    kind: 'coupon',
    discountType: 'amount',
    discount: 5,
    redemptionPercent: 50,
  };

  // (70 × 7.40 + 4) ÷ ((7.40 + 3.80) ÷ 2) = 93.2
  expect(calculatePromotion(coupon)).toMatchObject({
    totalFixedFee: 4,
    breakEven: { unitCount: 94 },
  });
});

it.each([
  ['deal', 3.32],
  ['coupon', 3.68],
])('gives a %s below the Low-Price threshold a fulfilment fee of %d', (kind, expectedFee) => {
  const offer = { ...OFFER, dimensionsCm: [20, 15, 8], unitWeightG: 350 };

  expect(calculatePromotion({ ...DEAL, kind, offer }).discounted.fulfilmentFee).toBe(expectedFee);
});

it('has no deal fees where the rate card has none', () => {
  expect(getFeeTable('FR', '2027-01-07').deal?.fixedFee).toBeUndefined();
  expect(getFeeTable('NL', '2027-01-07').deal).toBeUndefined();
});
