import {
  calculateProfit,
  FEE_INPUT_RANGES,
  findMissingRates,
  getFeeCategoryId,
  getFeeDate,
  packageSizeSchema,
} from '../fees';
import type { Currency, Marketplace } from '../marketplaces';
import type { Offer } from '../seller';

export type ProfitEstimate =
  | { missingInput: 'price' | 'packageSize' | 'feeRates' | 'unitCost' }
  | {
      price: number;
      unitCost: number;
      totalFees: number;
      profit: number;
      marginRatio: number;
      breakEvenPrice: number;
      /** True for an offer that the seller ships: their postage is not stored. */
      excludesPostage: boolean;
    };

export interface OfferProfit {
  sku: string;
  marketplace: Marketplace;
  currency: Currency;
  productName: string;
  thumbnailUrl?: string;
  estimate: ProfitEstimate;
}

/** Names the first missing input instead of assuming a value for it. */
export function estimateProfit(
  offer: Offer,
  unitCost: number | undefined,
  nowMs: number,
): ProfitEstimate {
  const { marketplace, fulfilmentChannel, price = 0 } = offer;
  if (price < FEE_INPUT_RANGES.price.min || price > FEE_INPUT_RANGES.price.max) {
    return { missingInput: 'price' };
  }
  const packageSize = packageSizeSchema.safeParse({
    dimensionsCm: offer.packageDimensionsCm,
    unitWeightG: offer.packageWeightG,
  }).data;
  if (fulfilmentChannel === 'fba' && !packageSize) {
    return { missingInput: 'packageSize' };
  }
  const rateInput = {
    ...packageSize,
    marketplace,
    fulfilmentChannel,
    date: getFeeDate(marketplace, nowMs),
    categoryId: getFeeCategoryId(offer.productType),
  };
  if (findMissingRates(rateInput).length > 0) {
    return { missingInput: 'feeRates' };
  }
  if (unitCost === undefined) {
    return { missingInput: 'unitCost' };
  }
  const { totalFees, profit, marginRatio, breakEvenPrice } = calculateProfit({
    ...rateInput,
    price,
    unitCost,
  });
  return {
    price,
    unitCost,
    totalFees,
    profit,
    marginRatio,
    breakEvenPrice,
    excludesPostage: fulfilmentChannel === 'merchant',
  };
}
