import type { FulfilmentRate } from './fulfilmentFee';
import type { OfferRates } from './offerRates';
import type { ParsedProfitInput } from './profitInput';
import { calculateReferralFeeCents } from './referralFee';
import { applyPercent, fromCents, roundHalfUp, toCents } from './rounding';

/** Where the money of one sale goes, in major currency units. */
export interface Breakdown {
  /** What the buyer pays: the price and any shipping charge. */
  grossRevenue: number;
  vat: number;
  netPrice: number;
  referralFee: number;
  closingFee: number;
  digitalServicesFeeOnSellingFees: number;
  /** The FBA fee with its surcharges; 0 for merchant fulfilment. */
  fulfilmentFee: number;
  oversizePackagingFee: number;
  digitalServicesFeeOnFbaFees: number;
  storageFee: number;
  /** The sum of both digital services fees. */
  digitalServicesFee: number;
  /** Referral and closing fees with their digital services fee. */
  sellingFees: number;
  /** Fulfilment, packaging and storage fees with their digital services fee. */
  fbaFees: number;
  /** The sum of everything that Amazon charges. */
  totalFees: number;
  merchantShippingCost: number;
  inboundShipping: number;
  unitCost: number;
  profit: number;
}

export function findFulfilmentRate(
  { fba }: OfferRates,
  priceCents: number,
): FulfilmentRate | undefined {
  return fba?.lowPriceRate && priceCents <= fba.lowPriceRate.maxPriceCents
    ? fba.lowPriceRate
    : fba?.regularRate;
}

/**
 * Rounds each amount to a cent, as Amazon's statements do. `listPriceCents` decides Low-Price FBA;
 * it differs from `priceCents` when a coupon lowers what the buyer pays.
 */
export function calculateBreakdown(
  input: ParsedProfitInput,
  rates: OfferRates,
  priceCents: number,
  listPriceCents = priceCents,
): Breakdown {
  const grossCents = priceCents + toCents(input.shippingCharge);
  const netCents = roundHalfUp(
    (grossCents * 100) / (100 + (input.vatPercent ?? rates.table.vatPercent)),
  );

  const referralCents = calculateReferralFeeCents(rates.referralRule, grossCents);
  const sellingCents = referralCents + rates.closingFeeCents;
  const digitalOnSellingCents = applyPercent(sellingCents, rates.digitalServices.sellingFeePercent);

  const fulfilmentCents = findFulfilmentRate(rates, listPriceCents)?.feeCents ?? 0;
  const packagingCents = input.hasOversizePackagingFee
    ? (rates.fba?.oversizePackagingFeeCents ?? 0)
    : 0;
  const fbaCents = fulfilmentCents + packagingCents;
  const digitalOnFbaCents = applyPercent(fbaCents, rates.digitalServices.fbaFeePercent);

  const digitalCents = digitalOnSellingCents + digitalOnFbaCents;
  const storageCents = rates.fba?.storageFeeCents ?? 0;
  const feeCents = sellingCents + fbaCents + digitalCents + storageCents;

  const merchantShippingCents = rates.fba ? 0 : toCents(input.merchantShippingCost);
  const inboundCents = toCents(input.inboundShipping);
  const unitCostCents = toCents(input.unitCost);

  return {
    grossRevenue: fromCents(grossCents),
    vat: fromCents(grossCents - netCents),
    netPrice: fromCents(netCents),
    referralFee: fromCents(referralCents),
    closingFee: fromCents(rates.closingFeeCents),
    digitalServicesFeeOnSellingFees: fromCents(digitalOnSellingCents),
    fulfilmentFee: fromCents(fulfilmentCents),
    oversizePackagingFee: fromCents(packagingCents),
    digitalServicesFeeOnFbaFees: fromCents(digitalOnFbaCents),
    storageFee: fromCents(storageCents),
    digitalServicesFee: fromCents(digitalCents),
    sellingFees: fromCents(sellingCents + digitalOnSellingCents),
    fbaFees: fromCents(fbaCents + digitalOnFbaCents + storageCents),
    totalFees: fromCents(feeCents),
    merchantShippingCost: fromCents(merchantShippingCents),
    inboundShipping: fromCents(inboundCents),
    unitCost: fromCents(unitCostCents),
    profit: fromCents(netCents - feeCents - merchantShippingCents - inboundCents - unitCostCents),
  };
}
