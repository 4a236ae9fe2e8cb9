export { calculateProfit, type ProfitResult } from './calculateProfit';
export * from './categories';
export { getFeeDate } from './feeDate';
export { getFeeTable, type FeeTable } from './feeTable';
export { findMissingRates } from './offerRates';
export { getFeeCategoryId } from './productTypes';
export {
  costSchema,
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
