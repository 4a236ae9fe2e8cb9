import { DAILY_UNIT_COUNT_RANGE } from '@shelfgrade/core/calculators';
import {
  calculatePromotion,
  DISCOUNT_TYPES,
  FEE_INPUT_RANGES,
  PROMOTION_INPUT_RANGES as RANGES,
  type PromotionInput,
  type PromotionKind,
  type PromotionResult,
} from '@shelfgrade/core/fees';
import { z } from 'zod';
import { useFormDraft, type NumberInput } from './useFormDraft';
import { useInputFormatters } from './useInputFormatters';
import { findProfitInput, type OfferForm } from './useOfferForm';

const promotionValuesSchema = z.object({
  discountType: z.enum(DISCOUNT_TYPES),
  discountPercent: z.string(),
  discountAmount: z.string().optional(),
  dayCount: z.string(),
  redemptionPercent: z.string(),
});
const feeValuesSchema = z
  .object({ fixedFee: z.string(), salesPercent: z.string(), variableFeeCap: z.string() })
  .partial();

const DEFAULT_VALUES: Record<PromotionKind, z.infer<typeof promotionValuesSchema>> = {
  deal: { discountType: 'percent', discountPercent: '15', dayCount: '7', redemptionPercent: '100' },
  coupon: {
    discountType: 'percent',
    discountPercent: '10',
    dayCount: '30',
    redemptionPercent: '100',
  },
};

export interface PromotionForm {
  kind: PromotionKind;
  discountType: PromotionInput['discountType'];
  setDiscountType: (discountType: PromotionInput['discountType']) => void;
  inputs: Record<Exclude<keyof PromotionInput, 'kind' | 'offer' | 'discountType'>, NumberInput>;
  result?: PromotionResult;
}

export function usePromotionForm(kind: PromotionKind, offerForm: OfferForm): PromotionForm {
  const { formatAmountInput, formatNumberInput } = useInputFormatters();
  const {
    values: { discountType },
    updateValues,
    bindNumber,
  } = useFormDraft(kind, promotionValuesSchema, DEFAULT_VALUES[kind]);
  // Fees differ by marketplace, so each has its own draft.
  const feeDraft = useFormDraft(`${kind}Fees${offerForm.values.marketplace}`, feeValuesSchema, {});
  const tableFees = offerForm.table[kind];
  const { price: priceRange, cost: costRange } = FEE_INPUT_RANGES;
  const price = offerForm.inputs.price.value ?? priceRange.max;

  const inputs = {
    discount:
      discountType === 'percent'
        ? bindNumber('discountPercent', RANGES.discountPercent)
        : bindNumber('discountAmount', { min: priceRange.min, max: price - priceRange.min }),
    dayCount: bindNumber('dayCount', { ...RANGES.dayCount, isInteger: true }),
    dailyUnitCount: offerForm.bindNumber('dailyUnitCount', DAILY_UNIT_COUNT_RANGE),
    redemptionPercent: bindNumber('redemptionPercent', RANGES.redemptionPercent),
    fixedFee: feeDraft.bindNumber('fixedFee', {
      ...costRange,
      initialText: formatAmountInput(tableFees?.fixedFee),
    }),
    salesPercent: feeDraft.bindNumber('salesPercent', {
      ...RANGES.salesPercent,
      initialText: formatNumberInput(tableFees?.salesPercent),
    }),
    variableFeeCap: feeDraft.bindNumber('variableFeeCap', {
      ...priceRange,
      isOptional: true,
      initialText: formatAmountInput(tableFees?.variableFeeCap),
    }),
  };

  function findResult(): PromotionResult | undefined {
    const offer = findProfitInput(offerForm);
    const {
      discount,
      dayCount,
      dailyUnitCount,
      redemptionPercent,
      fixedFee,
      salesPercent,
      variableFeeCap,
    } = inputs;
    if (
      !offer ||
      !discount.value ||
      !dayCount.value ||
      !dailyUnitCount.value ||
      !redemptionPercent.value ||
      fixedFee.value === undefined ||
      salesPercent.value === undefined ||
      variableFeeCap.error
    ) {
      return undefined;
    }
    return calculatePromotion({
      kind,
      offer,
      discountType,
      discount: discount.value,
      dayCount: dayCount.value,
      dailyUnitCount: dailyUnitCount.value,
      redemptionPercent: redemptionPercent.value,
      fixedFee: fixedFee.value,
      salesPercent: salesPercent.value,
      // The empty field has the value 0 and means that there is no cap.
      variableFeeCap: variableFeeCap.value || undefined,
    });
  }

  return {
    kind,
    discountType,
    setDiscountType: (nextType) => updateValues({ discountType: nextType }),
    inputs,
    result: findResult(),
  };
}
