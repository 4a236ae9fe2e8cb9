import { getFeeTable, type FeeTable } from './feeTable';
import {
  findLowPriceRate,
  findOversizePackagingFeeCents,
  findRegularRate,
  findStandardTier,
  type FbaInput,
  type FulfilmentRate,
  type LowPriceRate,
} from './fulfilmentFee';
import {
  packageSizeSchema,
  rateInputSchema,
  type ParsedRateInput,
  type RateInput,
  type RateName,
} from './profitInput';
import { SELLER_ESTABLISHMENTS } from './rateCard';
import { createFlatReferralRule, findReferralRule, type ReferralRule } from './referralFee';
import { toCents } from './rounding';
import { findStorageFee } from './storageFee';

const HEAVY_OVERSIZE_TIER_ID = 'heavy-oversize';

interface FbaRates {
  regularRate: FulfilmentRate;
  lowPriceRate?: LowPriceRate;
  oversizePackagingFeeCents?: number;
  storageFeeCents: number;
  isHeavyOversize: boolean;
}

/** The rates of one offer at any price. */
export interface OfferRates {
  table: FeeTable;
  referralRule: ReferralRule;
  closingFeeCents: number;
  digitalServices: { sellingFeePercent: number; fbaFeePercent: number };
  /** Undefined for merchant fulfilment. */
  fba?: FbaRates;
}

/** Provides a rate that the rate card lacks. */
type GetSuppliedRate = (name: RateName) => number;

function getStorageFee(table: FeeTable, input: FbaInput, getSuppliedRate: GetSuppliedRate): number {
  if (input.storageMonths === 0) {
    return 0;
  }
  const fee = findStorageFee(table, input);
  if (fee === undefined) {
    return getSuppliedRate('storageFee');
  }
  return table.storage?.currency === table.currency
    ? fee
    : fee * getSuppliedRate('euroExchangeRate');
}

function getFbaRates(table: FeeTable, input: FbaInput, getSuppliedRate: GetSuppliedRate): FbaRates {
  return {
    regularRate: findRegularRate(table, input) ?? {
      feeCents: toCents(getSuppliedRate('fulfilmentFee')),
    },
    lowPriceRate: findLowPriceRate(table, input),
    oversizePackagingFeeCents: findOversizePackagingFeeCents(table, input),
    storageFeeCents: toCents(getStorageFee(table, input, getSuppliedRate)),
    isHeavyOversize: findStandardTier(table, input)?.id === HEAVY_OVERSIZE_TIER_ID,
  };
}

function getClosingFee(
  { closingFee }: FeeTable,
  input: ParsedRateInput,
  getSuppliedRate: GetSuppliedRate,
): number {
  if (!closingFee?.categoryIds.includes(input.categoryId)) {
    return 0;
  }
  const fees = closingFee.fees[input.marketplace];
  return (
    fees?.[input.categoryId === 'books' ? 'books' : 'otherMedia'] ?? getSuppliedRate('closingFee')
  );
}

function resolveRates(input: ParsedRateInput, getSuppliedRate: GetSuppliedRate): OfferRates {
  const table = getFeeTable(input.marketplace, input.date);
  const fba =
    input.fulfilmentChannel === 'fba'
      ? getFbaRates(table, { ...input, ...packageSizeSchema.parse(input) }, getSuppliedRate)
      : undefined;
  const establishment =
    input.sellerEstablishment ??
    SELLER_ESTABLISHMENTS.find((country) => country === input.marketplace) ??
    'OTHER';
  return {
    table,
    fba,
    referralRule:
      findReferralRule(table, input, fba?.isHeavyOversize ?? false) ??
      createFlatReferralRule(getSuppliedRate('referralPercent')),
    closingFeeCents: toCents(getClosingFee(table, input, getSuppliedRate)),
    digitalServices: table.digitalServicesFee?.bySellerEstablishment[establishment][
      input.marketplace
    ] ?? { sellingFeePercent: 0, fbaFeePercent: 0 },
  };
}

/** Throws a RangeError when neither the rate card nor `input.suppliedRates` has a required rate. */
export function getOfferRates(input: ParsedRateInput): OfferRates {
  return resolveRates(input, (name) => {
    const rate = input.suppliedRates[name];
    if (rate === undefined) {
      throw new RangeError(
        `suppliedRates.${name} is required: the rate card has no figure for marketplace ${input.marketplace}, categoryId ${input.categoryId} and date ${input.date}`,
      );
    }
    return rate;
  });
}

/** Returns the rates that the rate card lacks for `input`, which the seller must supply. */
export function findMissingRates(input: RateInput): RateName[] {
  const names: RateName[] = [];
  resolveRates(rateInputSchema.parse(input), (name) => {
    names.push(name);
    return 0;
  });
  return names;
}
