import { expect, it } from 'vitest';
import { getCompetitivePrices } from './competitiveSummary';

const product = { asin: 'B0ABCDE123', marketplace: 'DE' };

it('reads the price of an offer that has no condition', async () => {
  const body = {
    asin: product.asin,
    marketplaceId: 'A1PA6795UKMFR9',
    lowestPricedOffers: [{ offers: [{ listingPrice: { amount: 19.9 } }] }],
  };
  const amazon = {
    callOperation: async (_access, { responseSchema }) =>
      responseSchema.parse({ responses: [{ body }] }),
  };

  expect(await getCompetitivePrices(amazon, {}, [product])).toEqual([{ ...product, price: 19.9 }]);
});
