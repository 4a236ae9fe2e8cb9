import { describe, expect, it } from 'vitest';
import { estimateDemand, estimateFees, getPriceBand } from '.';

const createRanks = (ranks, title = 'Kitchen') => ranks.map((rank) => ({ title, rank }));

describe('estimateDemand', () => {
  it.each([
    ['DE', [10, 5_000, 900_000], 'high'],
    ['DE', [10, 5_001, 900_000], 'medium'],
    ['DE', [10, 30_001, 900_000], 'low'],
    ['FR', [10, 5_000, 900_000], 'medium'],
    ['NL', [10, 5_000, 900_000], 'low'],
  ])('rates %s ranks %j as %s', (marketplace, ranks, expectedLevel) => {
    expect(estimateDemand(marketplace, createRanks(ranks))?.level).toBe(expectedLevel);
  });

  it('ignores ranks of a less common department', () => {
    const ranks = [...createRanks([1, 2], 'Garden'), ...createRanks([40_000, 50_000, 60_000])];

    expect(estimateDemand('DE', ranks)?.basis).toMatchObject({
      medianRank: 50_000,
      productCount: 3,
      department: 'Kitchen',
    });
  });

  it('gives no rating from two products', () => {
    expect(estimateDemand('DE', createRanks([1, 2]))).toBeUndefined();
  });
});

describe('getPriceBand', () => {
  it('is not widened by outliers', () => {
    expect(getPriceBand([199, 19.99, 2, 24.99, 21.5])).toEqual({
      low: 19.99,
      typical: 21.5,
      high: 24.99,
      offerCount: 5,
    });
  });

  it('is undefined without prices', () => {
    expect(getPriceBand([])).toBeUndefined();
  });
});

describe('estimateFees', () => {
  const offer = {
    marketplace: 'UK',
    date: '2027-01-07',
    categoryId: 'kitchen',
    price: 24.99,
    dimensionsCm: [36, 20, 6],
    unitWeightG: 800,
  };

  it('splits the price into VAT, fees and proceeds', () => {
    expect(estimateFees(offer)).toEqual({
      vat: 4.16,
      sellingFees: 3.83,
      fbaFees: 3.42,
      totalFees: 7.25,
      netProceeds: 13.58,
    });
  });

  it('is undefined where the rate card has no referral rate', () => {
    expect(estimateFees({ ...offer, marketplace: 'BE' })).toBeUndefined();
  });
});
