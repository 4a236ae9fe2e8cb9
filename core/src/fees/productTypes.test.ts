import { expect, it } from 'vitest';
import { getFeeCategoryId } from '.';

it.each([
  ['CUTTING_BOARD', 'kitchen'],
  ['BABY_BOTTLE', 'baby-products'],
  ['HERBAL_SUPPLEMENT', 'vitamins-minerals-and-supplements'],
  ['UNLISTED_TYPE', 'everything-else'],
  [undefined, 'everything-else'],
])('maps the product type %s to %s', (productType, expectedCategoryId) => {
  expect(getFeeCategoryId(productType)).toBe(expectedCategoryId);
});
