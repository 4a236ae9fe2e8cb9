import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MARKETPLACES } from '../marketplaces';
import { calculateProfit, FEE_CATEGORY_IDS, findMissingRates, type ProfitInput } from '.';

const PARCEL: ProfitInput = {
  marketplace: 'DE',
  date: '2027-01-07',
  fulfilmentChannel: 'fba',
  categoryId: 'everything-else',
  price: 24.99,
  unitCost: 6,
  dimensionsCm: [36, 20, 6],
  unitWeightG: 800,
};
const HOME_PRODUCT = {
  categoryId: 'home-products',
  unitCost: 11,
  dimensionsCm: [20, 15, 8],
  unitWeightG: 350,
};
const ENVELOPE = { dimensionsCm: [20, 15, 1], unitWeightG: 50 };
const SMALL_PARCEL = { dimensionsCm: [20, 10, 7], unitWeightG: 900 };

function calculateWith(overrides) {
  return calculateProfit({ ...PARCEL, ...overrides });
}

describe('worked examples of the rate card', () => {
  it.each([
    [{}, [21, 3.75, 3.73, 0.12, 0, 7.4, 14.27], 0.352],
    [{ date: '2027-01-15' }, [21, 3.75, 3.51, 0.12, 0, 7.62, 13.95], 0.363],
    [{ marketplace: 'UK' }, [20.83, 3.75, 3.24, 0.12, 0.14, 7.58, 13.83], 0.364],
    [{ ...HOME_PRODUCT, price: 20 }, [16.81, 1.6, 3.32, 0.07, 0, 0.82, 18.92], 0.049],
    [{ ...HOME_PRODUCT, price: 20.01 }, [16.82, 3, 3.68, 0.07, 0, -0.93, 18.92], -0.055],
  ])('matches every amount of %j', (overrides, expectedAmounts, expectedMarginRatio) => {
    const [
      netPrice,
      referralFee,
      fulfilmentFee,
      storageFee,
      digitalServicesFee,
      profit,
      breakEvenPrice,
    ] = expectedAmounts;

    expect(calculateWith(overrides)).toMatchObject({
      netPrice,
      referralFee,
      fulfilmentFee,
      storageFee,
      digitalServicesFee,
      profit,
      breakEvenPrice,
      marginRatio: expect.closeTo(expectedMarginRatio, 3),
    });
  });

  it.each([
    [{ ...ENVELOPE, date: '2026-11-01' }, 2.43],
    [{ ...ENVELOPE, date: '2026-11-02' }, 2.44],
    [{ ...ENVELOPE, price: 11 }, 1.96],
    [{ ...ENVELOPE, price: 12, marketplace: 'FR' }, 2.32],
    [SMALL_PARCEL, 3.68],
    [{ ...SMALL_PARCEL, isCentralEuropeProgramme: true }, 3.42],
    [{ ...SMALL_PARCEL, marketplace: 'FR' }, 5.91],
    [{ ...SMALL_PARCEL, marketplace: 'ES' }, 4.03],
    [{ dimensionsCm: [30, 20, 5], date: '2026-08-01', isDangerousGoods: true }, 3.57],
  ])('matches the fulfilment fee of %j', (overrides, expectedFee) => {
    expect(calculateWith({ date: '2026-11-16', price: 25, ...overrides }).fulfilmentFee).toBe(
      expectedFee,
    );
  });

  it.each([
    [{ categoryId: 'electronic-accessories', price: 3600.28 }, 295.02],
    [{ categoryId: 'automotive-and-powersports', price: 60, marketplace: 'UK' }, 8.1],
  ])('matches the marginal referral fee of %j', (overrides, expectedFee) => {
    expect(calculateWith(overrides).referralFee).toBe(expectedFee);
  });

  it('charges a digital services fee of 0.05 on UK selling fees of 2.25', () => {
    expect(calculateWith({ marketplace: 'UK', price: 15 })).toMatchObject({
      referralFee: 2.25,
      digitalServicesFeeOnSellingFees: 0.05,
    });
  });
});

describe('fulfilment fee', () => {
  it.each([
    ['the sides in any order', { dimensionsCm: [6, 36, 20] }, 3.73],
    ['the peak rate on its last day', { date: '2027-01-14' }, 3.73],
    [
      'dimensional weight above unit weight',
      { dimensionsCm: [40, 30, 20], unitWeightG: 300 },
      5.67,
    ],
    ['an inclusive band limit', { unitWeightG: 900 }, 3.73],
    ['the next band one gram above the limit', { unitWeightG: 901 }, 4.26],
    [
      'each started kilogram of an oversize unit',
      { dimensionsCm: [61, 13, 13], unitWeightG: 1100 },
      5.02,
    ],
    ['special oversize for a side over 175 cm', { dimensionsCm: [180, 10, 10] }, 21.73],
    ['special oversize for length plus girth over 360 cm', { dimensionsCm: [130, 60, 60] }, 21.73],
    ['the selected-category peak rate', { categoryId: 'mattresses' }, 4.29],
    ['no peak rate for apparel', { categoryId: 'footwear' }, 4.07],
    [
      'the standard rate for a selected-category envelope',
      { ...ENVELOPE, categoryId: 'footwear' },
      2.44,
    ],
    [
      'Low-Price at the restricted threshold',
      { ...ENVELOPE, categoryId: 'kitchen', price: 11 },
      1.96,
    ],
    [
      'the standard rate above the restricted threshold',
      { ...ENVELOPE, categoryId: 'kitchen', price: 11.01 },
      2.44,
    ],
    [
      'no restricted threshold in 2027',
      { ...ENVELOPE, categoryId: 'kitchen', price: 20, date: '2027-01-15' },
      2.03,
    ],
    ['the standard rate for a cheap parcel over 400 g', { ...SMALL_PARCEL, price: 9 }, 3.68],
    [
      "Ireland's own tiers in 2026",
      { ...ENVELOPE, marketplace: 'IE', suppliedRates: { referralPercent: 15 } },
      0.64,
    ],
  ])('uses %s', (_description, overrides, expectedFee) => {
    expect(calculateWith(overrides).fulfilmentFee).toBe(expectedFee);
  });

  it('adds the oversize packaging fee only when asked', () => {
    const oversize = { dimensionsCm: [61, 13, 13], unitWeightG: 1100 };

    expect(calculateWith(oversize)).toMatchObject({
      oversizePackagingFee: 0,
      canIncurOversizePackagingFee: true,
    });
    expect(calculateWith({ ...oversize, hasOversizePackagingFee: true }).oversizePackagingFee).toBe(
      0.69,
    );
  });
});

describe('referral fee', () => {
  it.each([
    ['the minimum', { price: 1 }, 0.3],
    ['no minimum to grocery', { price: 1, categoryId: 'grocery-and-gourmet' }, 0.05],
    [
      'the heavy oversize minimum',
      { dimensionsCm: [80, 50, 40], unitWeightG: 25_000, price: 100 },
      20,
    ],
    ['the middle clothing band', { categoryId: 'clothing-and-accessories', price: 20 }, 2],
    [
      'the FBA clothing scale above 45',
      { categoryId: 'clothing-and-accessories', price: 100 },
      10.6,
    ],
    [
      'the plain clothing scale to a merchant',
      { categoryId: 'clothing-and-accessories', price: 100, fulfilmentChannel: 'merchant' },
      15,
    ],
    ['the 2026 linen rate', { categoryId: 'home-linen-and-rugs', price: 20 }, 3],
    [
      'the 2027 linen rate',
      { categoryId: 'home-linen-and-rugs', price: 20, date: '2027-01-15' },
      1.6,
    ],
    [
      'everything-else to a category that a complete table omits',
      { categoryId: '3d-printers', price: 300 },
      45,
    ],
  ])('applies %s', (_description, overrides, expectedFee) => {
    expect(calculateWith(overrides).referralFee).toBe(expectedFee);
  });

  it('subtracts the closing fee of a book', () => {
    expect(calculateWith({ categoryId: 'books' })).toMatchObject({
      closingFee: 1.01,
      profit: 6.39,
    });
  });
});

describe('storage fee', () => {
  it.each([
    [{ date: '2026-12-01' }, 0.23],
    [{ storageMonths: 3 }, 0.36],
    [{ categoryId: 'footwear' }, 0.09],
    [{ isDangerousGoods: true }, 0.13],
    [{ dimensionsCm: [100, 50, 20] }, 2.18],
  ])('with %j is %d', (overrides, expectedFee) => {
    expect(calculateWith(overrides).storageFee).toBe(expectedFee);
  });
});

describe('profit', () => {
  it("counts a merchant's shipping charge as revenue and in the referral base", () => {
    const result = calculateWith({
      fulfilmentChannel: 'merchant',
      shippingCharge: 3.99,
      merchantShippingCost: 4.5,
    });

    expect(result).toMatchObject({
      netPrice: 24.35,
      referralFee: 4.35,
      fulfilmentFee: 0,
      storageFee: 0,
      profit: 9.5,
    });
  });

  it.each([
    [{ vatPercent: 7 }, 9.76],
    [{ inboundShipping: 0.4 }, 7],
    [{ sellerEstablishment: 'FR' }, 7.18],
  ])('with %j is %d', (overrides, expectedProfit) => {
    expect(calculateWith(overrides).profit).toBe(expectedProfit);
  });

  it('names a lower price that earns more', () => {
    expect(calculateWith({ ...HOME_PRODUCT, price: 21.49 }).betterLowerPrice).toEqual({
      price: 20,
      profit: 0.82,
    });
  });

  it('names no lower price once the higher one earns more', () => {
    expect(calculateWith({ ...HOME_PRODUCT, price: 22.99 }).betterLowerPrice).toBeUndefined();
  });

  it.each([
    { price: 0 },
    { price: NaN },
    { price: 1e9 },
    { unitCost: -1 },
    { date: '7.1.2027' },
    { categoryId: 'gadgets' },
    { dimensionsCm: undefined },
  ])('rejects %o and names the parameter', (overrides) => {
    expect(() => calculateWith(overrides)).toThrow(Object.keys(overrides)[0]);
  });
});

describe('rates that the card lacks', () => {
  it.each([
    [{}, []],
    [{ marketplace: 'SE' }, ['referralPercent']],
    [{ marketplace: 'NL', categoryId: 'kitchen' }, []],
    [{ marketplace: 'NL', categoryId: 'books' }, ['referralPercent', 'closingFee']],
    [{ marketplace: 'NL', dimensionsCm: [180, 10, 10] }, ['fulfilmentFee']],
    [{ marketplace: 'PL', categoryId: '3d-printers', date: '2027-01-15' }, ['euroExchangeRate']],
  ])('for %j are %j', (overrides, expectedNames) => {
    expect(findMissingRates({ ...PARCEL, ...overrides })).toEqual(expectedNames);
  });

  it('are never borrowed from another marketplace', () => {
    expect(() => calculateWith({ marketplace: 'BE' })).toThrow(
      'suppliedRates.referralPercent is required',
    );
  });

  it('are taken from suppliedRates', () => {
    const result = calculateWith({
      marketplace: 'PL',
      price: 100,
      suppliedRates: { referralPercent: 10, euroExchangeRate: 4.3 },
    });

    expect(result).toMatchObject({ referralFee: 10, storageFee: 0.51, fulfilmentFee: 3.88 });
  });
});

describe('break-even price', () => {
  const createAmountArbitrary = (maxCents) =>
    fc.integer({ min: 0, max: maxCents }).map((cents) => cents / 100);
  const sideArbitrary = fc.oneof(fc.integer({ min: 1, max: 25 }), fc.integer({ min: 1, max: 130 }));
  const inputArbitrary = fc.record({
    marketplace: fc.constantFrom(...MARKETPLACES),
    date: fc.constantFrom('2026-12-01', '2027-01-14', '2027-01-15'),
    fulfilmentChannel: fc.constantFrom('fba', 'merchant'),
    categoryId: fc.constantFrom(...FEE_CATEGORY_IDS),
    unitCost: createAmountArbitrary(3_000),
    shippingCharge: fc.oneof(fc.constant(0), createAmountArbitrary(500)),
    dimensionsCm: fc.tuple(sideArbitrary, sideArbitrary, sideArbitrary),
    unitWeightG: fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 40_000 })),
    suppliedRates: fc.constant({
      referralPercent: 15,
      closingFee: 1,
      fulfilmentFee: 20,
      euroExchangeRate: 4.3,
    }),
  });

  it('has a profit within rounding of zero, and a loss one cent below', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { breakEvenPrice } = calculateWith(input);
        fc.pre(breakEvenPrice > 0.02);

        expect([0, 0.01]).toContain(calculateWith({ ...input, price: breakEvenPrice }).profit);
        expect(calculateWith({ ...input, price: breakEvenPrice - 0.01 }).profit).toBeLessThan(0);
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it('has a loss at every lower price', () => {
    fc.assert(
      fc.property(inputArbitrary, fc.integer({ min: 1, max: 400 }), (input, distanceCents) => {
        const price = calculateWith(input).breakEvenPrice - distanceCents / 100;
        fc.pre(price >= 0.01);

        expect(calculateWith({ ...input, price }).profit).toBeLessThan(0);
      }),
      { seed: 2, numRuns: 2_000 },
    );
  });

  it('exists at the largest accepted inputs', () => {
    const { breakEvenPrice } = calculateWith({
      marketplace: 'PL',
      unitCost: 1e6,
      inboundShipping: 1e6,
      vatPercent: 50,
      storageMonths: 36,
      sellerEstablishment: 'FR',
      dimensionsCm: [1000, 1000, 1000],
      suppliedRates: { referralPercent: 60, fulfilmentFee: 1e6, euroExchangeRate: 100 },
    });

    expect(breakEvenPrice).toBeGreaterThan(1e9);
  });
});
