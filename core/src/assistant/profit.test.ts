import { expect, it } from 'vitest';
import { estimateProfit } from './profit';

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const OFFER = {
  marketplace: 'DE',
  fulfilmentChannel: 'fba',
  price: 119,
  packageDimensionsCm: [28, 8, 8],
  packageWeightG: 420,
};

it('subtracts VAT, the referral fee and the unit cost of an offer that the seller ships', () => {
  expect(
    estimateProfit({ marketplace: 'DE', fulfilmentChannel: 'merchant', price: 119 }, 30, NOW_MS),
  ).toMatchObject({ totalFees: 17.85, profit: 52.15, excludesPostage: true });
});

it.each([
  ['unitCost', OFFER],
  ['price', { ...OFFER, price: undefined }],
  ['packageSize', { ...OFFER, packageWeightG: undefined }],
  ['feeRates', { ...OFFER, marketplace: 'SE' }],
])('names the missing %s', (missingInput, offer) => {
  expect(estimateProfit(offer, undefined, NOW_MS)).toEqual({ missingInput });
});
