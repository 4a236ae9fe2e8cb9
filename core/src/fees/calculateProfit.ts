import type { Currency } from '../marketplaces';
import { calculateBreakdown, findFulfilmentRate, type Breakdown } from './breakdown';
import { findBreakEvenPriceCents } from './breakEven';
import type { FulfilmentRow } from './fulfilmentFee';
import { getOfferRates, type OfferRates } from './offerRates';
import { profitInputSchema, type ProfitInput } from './profitInput';
import { fromCents, toCents } from './rounding';

export interface ProfitResult extends Breakdown {
  currency: Currency;
  /** Profit divided by the net price. */
  marginRatio: number;
  /** The lowest price with non-negative profit. */
  breakEvenPrice: number;
  /** The most profitable lower price, where a fee threshold makes one earn more. */
  betterLowerPrice?: { price: number; profit: number };
  /** Undefined for merchant fulfilment and for a supplied fulfilment fee. */
  fulfilmentRow?: FulfilmentRow;
  /** True when the rate card lists a packaging fee for the unit, whether or not it is included. */
  canIncurOversizePackagingFee: boolean;
}

/** Returns, in ascending order, the prices above which the referral or fulfilment rate changes. */
function getThresholdsCents(rates: OfferRates, shippingChargeCents: number): number[] {
  const referralThresholds = rates.referralRule.segments.map(
    ({ aboveCents }) => aboveCents - shippingChargeCents,
  );
  return [...referralThresholds, rates.fba?.lowPriceRate?.maxPriceCents ?? 0]
    .filter((thresholdCents) => thresholdCents > 0)
    .sort((first, second) => first - second);
}

/**
 * Calculates the fees and profit of one sale from the rates in force on `date`. Throws a ZodError
 * for an input outside FEE_INPUT_RANGES, and a RangeError when `suppliedRates` lacks one of
 * `findMissingRates`.
 */
export function calculateProfit(profitInput: ProfitInput): ProfitResult {
  const input = profitInputSchema.parse(profitInput);
  const rates = getOfferRates(input);
  const priceCents = toCents(input.price);
  const breakdown = calculateBreakdown(input, rates, priceCents);
  const thresholdsCents = getThresholdsCents(rates, toCents(input.shippingCharge));
  const getProfit = (cents: number): number => calculateBreakdown(input, rates, cents).profit;

  const [betterLowerPrice] = thresholdsCents
    .filter((thresholdCents) => thresholdCents < priceCents)
    .map((thresholdCents) => ({
      price: fromCents(thresholdCents),
      profit: getProfit(thresholdCents),
    }))
    .filter(({ profit }) => profit > breakdown.profit)
    .sort((first, second) => second.profit - first.profit);

  return {
    ...breakdown,
    currency: rates.table.currency,
    marginRatio: breakdown.profit / breakdown.netPrice,
    breakEvenPrice: fromCents(findBreakEvenPriceCents(getProfit, thresholdsCents)),
    betterLowerPrice,
    fulfilmentRow: findFulfilmentRate(rates, priceCents)?.row,
    canIncurOversizePackagingFee: rates.fba?.oversizePackagingFeeCents !== undefined,
  };
}
