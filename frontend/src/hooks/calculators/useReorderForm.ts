import {
  calculateReorder,
  DAILY_UNIT_COUNT_RANGE,
  REORDER_INPUT_RANGES as RANGES,
  type ReorderInput,
  type ReorderResult,
} from '@shelfgrade/core/calculators';
import { marketplaceSchema, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { useCalculatorOffer } from './useCalculatorOffer';
import { useFormDraft, type NumberInput } from './useFormDraft';
import { useInputFormatters } from './useInputFormatters';

const reorderValuesSchema = z
  .object({
    marketplace: marketplaceSchema,
    sku: z.string(),
    title: z.string(),
    dailyUnitCount: z.string(),
    stockCount: z.string(),
    inboundCount: z.string(),
    leadDays: z.string(),
    safetyDays: z.string(),
    orderCoverDays: z.string(),
  })
  .partial();

interface ReorderProduct {
  marketplace?: Marketplace;
  sku?: string;
  title?: string;
  dailyUnitCount?: number;
  stockCount?: number;
  inboundCount?: number;
}

export interface ReorderForm {
  product: Pick<ReorderProduct, 'sku' | 'title'>;
  setProduct: (product: ReorderProduct) => void;
  /** Keeps the figures. */
  removeProductName: () => void;
  inputs: Record<keyof ReorderInput, NumberInput>;
  result?: ReorderResult;
}

function findResult({
  dailyUnitCount,
  stockCount,
  inboundCount,
  leadDays,
  safetyDays,
  orderCoverDays,
}: ReorderForm['inputs']): ReorderResult | undefined {
  if (
    !dailyUnitCount.value ||
    !leadDays.value ||
    !orderCoverDays.value ||
    stockCount.value === undefined ||
    inboundCount.value === undefined ||
    safetyDays.value === undefined
  ) {
    return undefined;
  }
  return calculateReorder({
    dailyUnitCount: dailyUnitCount.value,
    stockCount: stockCount.value,
    inboundCount: inboundCount.value,
    leadDays: leadDays.value,
    safetyDays: safetyDays.value,
    orderCoverDays: orderCoverDays.value,
  });
}

export function useReorderForm(): ReorderForm {
  const { formatNumberInput } = useInputFormatters();
  const { values, updateValues, bindNumber } = useFormDraft('reorder', reorderValuesSchema, {
    leadDays: '30',
    safetyDays: '14',
    orderCoverDays: '60',
  });
  const offer = useCalculatorOffer(values);
  const inputs = {
    dailyUnitCount: bindNumber('dailyUnitCount', {
      ...DAILY_UNIT_COUNT_RANGE,
      initialText: formatNumberInput(offer?.pooledDailyUnitCount),
    }),
    stockCount: bindNumber('stockCount', { ...RANGES.unitCount, isInteger: true }),
    inboundCount: bindNumber('inboundCount', {
      ...RANGES.unitCount,
      isInteger: true,
      isOptional: true,
    }),
    leadDays: bindNumber('leadDays', { ...RANGES.leadDays, isInteger: true }),
    safetyDays: bindNumber('safetyDays', { ...RANGES.safetyDays, isInteger: true }),
    orderCoverDays: bindNumber('orderCoverDays', { ...RANGES.orderCoverDays, isInteger: true }),
  };
  return {
    product: { sku: values.sku, title: values.title ?? offer?.title },
    setProduct: ({ marketplace, sku, title, dailyUnitCount, stockCount, inboundCount }) =>
      updateValues({
        marketplace,
        sku,
        title,
        dailyUnitCount: formatNumberInput(dailyUnitCount),
        stockCount: formatNumberInput(stockCount),
        inboundCount: formatNumberInput(inboundCount),
      }),
    removeProductName: () =>
      updateValues({
        sku: undefined,
        title: undefined,
        dailyUnitCount: inputs.dailyUnitCount.text,
      }),
    inputs,
    result: findResult(inputs),
  };
}
