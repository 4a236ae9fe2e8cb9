import { describe, expect, it } from 'vitest';
import {
  countProductsByRule,
  filterProductsByRule,
  findNextOfferToFix,
  groupOffersByProduct,
  searchProducts,
} from './products';

function createOffer(asin, marketplace, { score, revenue = 0, title = asin, ruleIds = [] }) {
  return {
    sku: `SKU-${asin}`,
    asin,
    marketplace,
    title,
    sales: { revenue },
    audit: { score, ruleIds },
  };
}

function describeProducts(products) {
  return products.map(
    ({ key, offers }) => `${key} ${offers.map(({ marketplace }) => marketplace)}`,
  );
}

const OFFERS = [
  createOffer('POOR', 'DE', {
    score: 20,
    revenue: 100,
    ruleIds: ['titleTooLong', 'imagesTooFew'],
    title: 'Gießkanne grün 1,5 l',
  }),
  createOffer('POPULAR', 'FR', {
    score: 90,
    revenue: 500,
    ruleIds: ['imagesTooFew'],
    title: 'Planche à découper',
  }),
  createOffer('POPULAR', 'DE', {
    score: 90,
    revenue: 700,
    ruleIds: ['titleTooLong'],
    title: 'Schneidebrett',
  }),
  createOffer('PERFECT', 'DE', { score: 100, revenue: 9_000 }),
  createOffer('UNSOLD', 'DE', { score: 10, ruleIds: ['titleTooLong'] }),
];
const PRODUCTS = groupOffersByProduct(OFFERS);

describe('groupOffersByProduct', () => {
  it('groups marketplaces under each product and orders by points lost weighted by sales', () => {
    expect(describeProducts(PRODUCTS)).toEqual([
      'POPULAR DE,FR',
      'POOR DE',
      'UNSOLD DE',
      'PERFECT DE',
    ]);
  });

  it('weighs 1,000 kronor less than 200 euros', () => {
    const products = groupOffersByProduct([
      createOffer('A', 'SE', { score: 50, revenue: 1_000 }),
      createOffer('B', 'DE', { score: 50, revenue: 200 }),
    ]);

    expect(describeProducts(products)).toEqual(['B DE', 'A SE']);
  });

  it('keeps SKUs without an ASIN apart', () => {
    const products = groupOffersByProduct([
      { sku: 'a', marketplace: 'DE' },
      { sku: 'b', marketplace: 'DE' },
    ]);

    expect(describeProducts(products)).toEqual(['SKU a DE', 'SKU b DE']);
  });
});

it.each([
  ['  DECOUPER  planche ', ['POPULAR']],
  ['giesskanne GRÜN', ['POOR']],
  ['giesskanne gruen', ['POOR']],
  ['1.5l', ['POOR']],
  ['sku-unsold', ['UNSOLD']],
  ['sku_unsold', ['UNSOLD']],
  ['planche grün', []],
  ['(.*)+ zebra', []],
])('finds the products that match %j', (searchText, expectedKeys) => {
  expect(searchProducts(PRODUCTS, searchText).map(({ key }) => key)).toEqual(expectedKeys);
});

it('finds a product by its pasted link', () => {
  const products = groupOffersByProduct([
    ...OFFERS,
    createOffer('B0ABCDE123', 'DE', { score: 50 }),
  ]);

  expect(
    describeProducts(searchProducts(products, 'https://www.amazon.de/Flasche/dp/B0ABCDE123?th=1')),
  ).toEqual(['B0ABCDE123 DE']);
});

it('keeps only the marketplaces that have the finding', () => {
  expect(describeProducts(filterProductsByRule(PRODUCTS, 'imagesTooFew'))).toEqual([
    'POOR DE',
    'POPULAR FR',
  ]);
});

it('puts the filtered rule first in each offer', () => {
  const [product] = filterProductsByRule(PRODUCTS, 'imagesTooFew');

  expect(product.offers[0].audit.ruleIds).toEqual(['imagesTooFew', 'titleTooLong']);
});

it('counts each product once per rule', () => {
  expect(countProductsByRule(PRODUCTS)).toEqual([
    { ruleId: 'titleTooLong', productCount: 3 },
    { ruleId: 'imagesTooFew', productCount: 2 },
  ]);
});

describe('findNextOfferToFix', () => {
  it('returns the listing after the current one', () => {
    expect(findNextOfferToFix(OFFERS, { asin: 'POPULAR', marketplace: 'DE' })).toMatchObject({
      asin: 'POPULAR',
      marketplace: 'FR',
    });
  });

  it('starts at the top after a listing with nothing to fix', () => {
    expect(findNextOfferToFix(OFFERS, { asin: 'PERFECT', marketplace: 'DE' })).toMatchObject({
      asin: 'POOR',
    });
  });

  it('returns undefined after the last listing', () => {
    expect(findNextOfferToFix(OFFERS, { asin: 'UNSOLD', marketplace: 'DE' })).toBeUndefined();
  });
});
