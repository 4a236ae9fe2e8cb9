import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDailyTotals, getSalesTotals, rankSkuSales, sumSales } from './sales';

function createSales(marketplace, { previous, current, today = current, lastDate = '2027-01-07' }) {
  const revenues = [...Array(30).fill(previous), ...Array(29).fill(current), today];
  const days = revenues.map((revenue, index) => ({
    date: new Date(Date.parse(lastDate) - (59 - index) * 86_400_000).toISOString().slice(0, 10),
    revenue,
    unitCount: revenue > 0 ? 2 : 0,
  }));
  return { marketplace, days, syncedAtMs: 0 };
}

function listTopSkus(rows) {
  return rankSkuSales(
    'DE',
    rows.map(([sku, asin, revenue]) => ({ sku, asin, revenue, unitCount: 1 })),
  )
    .filter(({ isTopSeller }) => isTopSeller)
    .map(({ sku }) => sku);
}

it('adds amounts without floating-point residue', () => {
  expect(
    sumSales([
      { revenue: 0.1, unitCount: 1 },
      { revenue: 0.2, unitCount: 2 },
    ]),
  ).toEqual({ revenue: 0.3, unitCount: 3 });
});

describe('getSalesTotals', () => {
  it('adds marketplaces of one currency and keeps currencies apart', () => {
    const totals = getSalesTotals([
      createSales('DE', { previous: 80, current: 100 }),
      createSales('UK', { previous: 100, current: 50 }),
      createSales('FR', { previous: 20, current: 25 }),
    ]);

    expect(totals).toEqual([
      { currency: 'EUR', revenue: 3_750, unitCount: 120, changeRatio: 0.25 },
      { currency: 'GBP', revenue: 1_500, unitCount: 60, changeRatio: -0.5 },
    ]);
  });

  it('reports steady sales as unchanged while today has no order yet', () => {
    const [total] = getSalesTotals([createSales('DE', { previous: 100, current: 100, today: 0 })]);

    expect(total).toMatchObject({ revenue: 2_900, changeRatio: 0 });
  });

  it('reports no change when the previous period had no sales', () => {
    const [total] = getSalesTotals([createSales('DE', { previous: 0, current: 100 })]);

    expect(total.changeRatio).toBeUndefined();
  });
});

it('aligns daily totals by date when Germany has passed midnight and the UK has not', () => {
  const days = getDailyTotals([
    createSales('DE', { previous: 1, current: 100, today: 5, lastDate: '2027-01-08' }),
    createSales('UK', { previous: 1, current: 50, today: 70 }),
  ]);

  expect(days.slice(-2)).toMatchObject([
    { date: '2027-01-07', totals: [{ revenue: 100 }, { revenue: 70 }] },
    { date: '2027-01-08', totals: [{ revenue: 5 }, { revenue: 0 }] },
  ]);
});

describe('rankSkuSales', () => {
  it('stops at the product that reaches exactly 80% of revenue', () => {
    expect(
      listTopSkus([
        ['c', 'C', 20],
        ['a', 'A', 50],
        ['b', 'B', 30],
      ]),
    ).toEqual(['a', 'b']);
  });

  it('adds the SKUs of one ASIN', () => {
    expect(
      listTopSkus([
        ['a1', 'A', 79],
        ['b', 'B', 19],
        ['a2', 'A', 2],
      ]),
    ).toEqual(['a1', 'a2']);
  });

  it('finds no top seller without revenue', () => {
    expect(listTopSkus([['a', 'A', 0]])).toEqual([]);
  });

  it('marks the smallest set that covers 80% of revenue', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1 }), (revenues) => {
        const rows = revenues.map((revenue, index) => ({
          sku: String(index),
          revenue,
          unitCount: 1,
        }));
        const topRows = rankSkuSales('DE', rows).filter(({ isTopSeller }) => isTopSeller);

        expect(5 * sumSales(topRows).revenue).toBeGreaterThanOrEqual(4 * sumSales(rows).revenue);
        expect(5 * sumSales(topRows.slice(0, -1)).revenue).toBeLessThan(4 * sumSales(rows).revenue);
      }),
      { seed: 80 },
    );
  });
});
