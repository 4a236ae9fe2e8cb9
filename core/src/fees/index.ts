export { calculateProfit, type ProfitResult } from './calculateProfit';
export * from './categories';
export { getFeeDate } from './feeDate';
export { getFeeTable, type FeeTable } from './feeTable';
export { findMissingRates } from './offerRates';
export { getFeeCategoryId } from './productTypes';
export {
  costSchema,
  priceSchema,
  rateNameSchema,
  FEE_INPUT_RANGES,
  FULFILMENT_CHANNELS,
  fulfilmentChannelSchema,
  packageSizeSchema,
  type FulfilmentChannel,
  type NumberRange,
  type PackageSize,
  type ProfitInput,
  type RateInput,
  type RateName,
} from './profitInput';
export { SELLER_ESTABLISHMENTS, sellerEstablishmentSchema } from './rateCard';
export * from './unitCost';
export * from './promotions';
export * from './sizePresets';
export { getVolumeCm3 } from './sizeTier';
export type { Breakdown } from './breakdown';
