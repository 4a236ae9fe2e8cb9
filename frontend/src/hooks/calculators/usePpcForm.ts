import {
  calculatePpc,
  PPC_INPUT_RANGES as RANGES,
  type PpcInput,
  type PpcResult,
} from '@shelfgrade/core/calculators';
import { calculateProfit } from '@shelfgrade/core/fees';
import { z } from 'zod';
import { useFormDraft, type NumberInput } from './useFormDraft';
import { useInputFormatters } from './useInputFormatters';
import { findProfitInput, type OfferForm } from './useOfferForm';

const ppcValuesSchema = z.object({ targetAcosPercent: z.string(), conversionPercent: z.string() });

interface PpcForm {
  inputs: Record<Exclude<keyof PpcInput, 'price'>, NumberInput>;
  /** The fee calculator's profit, which fills `profitBeforeAds` until the user edits it. */
  calculatedProfit?: number;
  result?: PpcInput & PpcResult;
}

export function usePpcForm(offerForm: OfferForm): PpcForm {
  const { formatAmountInput } = useInputFormatters();
  const { bindNumber } = useFormDraft('ppc', ppcValuesSchema, {
    targetAcosPercent: '20',
    conversionPercent: '10',
  });
  const profitInput = findProfitInput(offerForm);
  const calculatedProfit = profitInput && calculateProfit(profitInput).profit;
  const price = offerForm.inputs.price.value;
  const inputs = {
    profitBeforeAds: offerForm.bindNumber('profitBeforeAds', {
      min: RANGES.profitBeforeAds.min,
      max: price ?? RANGES.profitBeforeAds.max,
      initialText: formatAmountInput(calculatedProfit),
    }),
    targetAcosPercent: bindNumber('targetAcosPercent', RANGES.targetAcosPercent),
    conversionPercent: bindNumber('conversionPercent', RANGES.conversionPercent),
  };

  const profitBeforeAds = inputs.profitBeforeAds.value;
  const targetAcosPercent = inputs.targetAcosPercent.value;
  const conversionPercent = inputs.conversionPercent.value;
  if (!price || profitBeforeAds === undefined || !targetAcosPercent || !conversionPercent) {
    return { inputs, calculatedProfit };
  }
  const input = { price, profitBeforeAds, targetAcosPercent, conversionPercent };
  return { inputs, calculatedProfit, result: { ...input, ...calculatePpc(input) } };
}
