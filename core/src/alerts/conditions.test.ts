import { expect, it } from 'vitest';
import {
  getAlertSortKey,
  getPrimaryCondition,
  getProductName,
  listSalesAtStake,
  normalizeTerm,
} from '.';

function createAlert(...conditions) {
  return {
    type: 'suppressed',
    conditions: conditions.map(([marketplace, revenue, resolvedAtMs]) => ({
      marketplace,
      resolvedAtMs,
      dailySales: revenue && { revenue, unitCount: 1 },
    })),
  };
}

it('totals the sales at stake per currency, without resolved marketplaces', () => {
  const alert = createAlert(['DE', 100], ['UK', 50], ['FR', 40], ['IT', 900, 1]);

  expect(listSalesAtStake(alert)).toEqual([
    { amount: 140, currency: 'EUR' },
    { amount: 50, currency: 'GBP' },
  ]);
});

it('lists no amount when sales are unknown', () => {
  expect(listSalesAtStake(createAlert(['DE', undefined]))).toEqual([]);
});

it('compares currencies by value when it picks the primary condition', () => {
  expect(getPrimaryCondition(createAlert(['SE', 500], ['DE', 100])).marketplace).toBe('DE');
});

it('orders by sales at stake, then finished jobs, then resolved alerts', () => {
  const alerts = {
    resolved: createAlert(['DE', 900, 1]),
    job: { type: 'jobDone' },
    noSales: createAlert(['DE', undefined]),
    small: createAlert(['DE', 10]),
    large: createAlert(['DE', 8], ['FR', 8]),
  };

  const names = Object.keys(alerts).sort(
    (first, second) => getAlertSortKey(alerts[second]) - getAlertSortKey(alerts[first]),
  );

  expect(names).toEqual(['large', 'small', 'noSales', 'job', 'resolved']);
});

it.each([
  [{ title: 'Nordvik Trinkflasche 0,75 l, Edelstahl' }, 'Nordvik Trinkflasche 0,75 l'],
  [{ title: 'Non-Slip Yoga Mat – 6 mm' }, 'Non-Slip Yoga Mat'],
  [
    { title: 'Nordvik Stainless Steel Vacuum Insulated Water Bottle' },
    'Nordvik Stainless Steel Vacuum Insulated…',
  ],
  [{ title: '', asin: 'B0ABCDE123' }, 'B0ABCDE123'],
  [{}, 'SKU-1'],
])('names the product %j "%s"', (product, expected) => {
  expect(getProductName({ skus: ['SKU-1'], ...product })).toBe(expected);
});

it.each([
  'Gourde  Isotherme Été',
  ' gourde\u00a0isotherme e\u0301te\u0301\n',
  '« gourde isotherme été »',
  'gourde, isotherme\u200b été;',
])('normalizes the term %j', (text) => {
  expect(normalizeTerm(text)).toBe('gourde isotherme été');
});

it('keeps a decimal comma in a term', () => {
  expect(normalizeTerm('Flasche, 1,5 L')).toBe('flasche 1,5 l');
});
