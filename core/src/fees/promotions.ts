import { calculateBreakdown, type Breakdown } from './breakdown';
import { getOfferRates } from './offerRates';
import { profitInputSchema, type NumberRange, type ProfitInput } from './profitInput';
import { applyPercent, fromCents, roundHalfUp, roundUp, toCents } from './rounding';

export type PromotionKind = 'deal' | 'coupon';

export const DISCOUNT_TYPES = ['percent', 'amount'] as const;

export const PROMOTION_INPUT_RANGES = {
  discountPercent: { min: 1, max: 99 },
  dayCount: { min: 1, max: 90 },
  redemptionPercent: { min: 1, max: 100 },
  salesPercent: { min: 0, max: 20 },
} satisfies Record<string, NumberRange>;

export interface PromotionInput {
  kind: PromotionKind;
  offer: ProfitInput;
  discountType: (typeof DISCOUNT_TYPES)[number];
  discount: number;
  dayCount: number;
  /** Units sold a day without the promotion. */
  dailyUnitCount: number;
  /** The share of buyers who get the discount; 100 for a deal. */
  redemptionPercent: number;
  /** Per day of a deal, or per coupon. */
  fixedFee: number;
  /** Of discounted sales. */
  salesPercent: number;
  /** The most that `salesPercent` costs in total. Undefined is uncapped. */
  variableFeeCap?: number;
}

export interface PromotionResult {
  regular: Breakdown;
  /** A discounted sale before the promotion's own fees. */
  discounted: Breakdown;
  variableFeePerUnit: number;
  /** Of a discounted sale, after `variableFeePerUnit`. */
  profitPerUnit: number;
  totalFixedFee: number;
  regularUnitCount: number;
  /** The sales that match the period's regular profit; undefined when no unit count does. */
  breakEven?: {
    unitCount: number;
    extraUnitCount: number;
    upliftRatio: number;
    /** The fixed and variable promotion fees at `unitCount`. */
    totalPromotionFee: number;
  };
}

/** Returns Infinity when a unit earns nothing. */
function getUnitCountToEarn(targetCents: number, unitProfitCents: number): number {
  return unitProfitCents > 0 ? roundUp(Math.max(targetCents, 0) / unitProfitCents) : Infinity;
}

export function calculatePromotion(input: PromotionInput): PromotionResult {
  const offer = profitInputSchema.parse(input.offer);
  const rates = getOfferRates(offer);
  const priceCents = toCents(offer.price);
  const discountCents =
    input.discountType === 'percent'
      ? applyPercent(priceCents, input.discount)
      : toCents(input.discount);
  const discountedCents = Math.max(priceCents - discountCents, 1);

  const regular = calculateBreakdown(offer, rates, priceCents);
  // A deal changes the offer's price; a coupon leaves it, so it cannot qualify for Low-Price FBA.
  const discounted = calculateBreakdown(
    offer,
    rates,
    discountedCents,
    input.kind === 'deal' ? discountedCents : priceCents,
  );

  const variableFeeCents = (discountedCents * input.salesPercent) / 100;
  const fixedFeeCents = toCents(input.fixedFee) * (input.kind === 'deal' ? input.dayCount : 1);
  const capCents = toCents(input.variableFeeCap ?? Infinity);
  const regularUnitCount = input.dailyUnitCount * input.dayCount;

  const redemptionRatio = input.redemptionPercent / 100;
  const meanProfitCents =
    redemptionRatio * toCents(discounted.profit) + (1 - redemptionRatio) * toCents(regular.profit);
  const meanVariableFeeCents = redemptionRatio * variableFeeCents;
  const targetCents = regularUnitCount * toCents(regular.profit) + fixedFeeCents;
  // The seller pays the lower of the variable fee and its cap, so the lower unit count suffices.
  const unitCount = Math.min(
    getUnitCountToEarn(targetCents, meanProfitCents - meanVariableFeeCents),
    getUnitCountToEarn(targetCents + capCents, meanProfitCents),
  );
  const extraUnitCount = roundUp(Math.max(unitCount - regularUnitCount, 0));

  return {
    regular,
    discounted,
    variableFeePerUnit: fromCents(roundHalfUp(variableFeeCents)),
    profitPerUnit: fromCents(toCents(discounted.profit) - roundHalfUp(variableFeeCents)),
    totalFixedFee: fromCents(fixedFeeCents),
    regularUnitCount,
    breakEven: Number.isFinite(unitCount)
      ? {
          unitCount,
          extraUnitCount,
          upliftRatio: extraUnitCount / regularUnitCount,
          totalPromotionFee: fromCents(
            fixedFeeCents + Math.min(roundHalfUp(unitCount * meanVariableFeeCents), capCents),
          ),
        }
      : undefined,
  };
}
