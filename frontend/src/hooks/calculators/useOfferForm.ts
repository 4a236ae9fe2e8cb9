import {
  FEE_INPUT_RANGES as RANGES,
  findMissingRates,
  getFeeTable,
  SIZE_PRESETS,
  type FeeTable,
  type FulfilmentChannel,
  type PackageSize,
  type ProfitInput,
  type RateInput,
  type RateName,
} from '@shelfgrade/core/fees';
import { formatISO } from 'date-fns/formatISO';
import { useNowMs } from '../common/useNowMs';
import type { NumberInput } from './useFormDraft';
import { useInputFormatters } from './useInputFormatters';
import { useOfferDraft, type OfferDraft, type OfferValues } from './useOfferDraft';
import { useUnitCost } from './useUnitCost';

type InputName =
  | RateName
  | 'price'
  | 'unitCost'
  | 'lengthCm'
  | 'widthCm'
  | 'heightCm'
  | 'weightG'
  | 'vatPercent'
  | 'inboundShipping'
  | 'storageMonths'
  | 'shippingCharge'
  | 'merchantShippingCost';

export interface OfferForm extends OfferDraft {
  /** Today, as 'YYYY-MM-DD'. */
  date: string;
  table: FeeTable;
  inputs: Record<InputName, NumberInput>;
  storedUnitCost: number | undefined;
}

export function useOfferForm(): OfferForm {
  const draft = useOfferDraft();
  const { values, bindNumber } = draft;
  const { formatAmountInput, formatNumberInput } = useInputFormatters();
  const date = formatISO(useNowMs(), { representation: 'date' });
  const table = getFeeTable(values.marketplace, date);
  const storedUnitCost = useUnitCost(
    values.sku ? { sku: values.sku, currency: table.currency } : undefined,
  );

  const inputs = {
    price: bindNumber('price', RANGES.price),
    unitCost: bindNumber('unitCost', {
      ...RANGES.cost,
      initialText: formatAmountInput(storedUnitCost),
    }),
    lengthCm: bindNumber('lengthCm', RANGES.sideCm),
    widthCm: bindNumber('widthCm', RANGES.sideCm),
    heightCm: bindNumber('heightCm', RANGES.sideCm),
    weightG: bindNumber('weightG', RANGES.weightG),
    vatPercent: bindNumber('vatPercent', {
      ...RANGES.vatPercent,
      initialText: formatNumberInput(table.vatPercent),
    }),
    inboundShipping: bindNumber('inboundShipping', { ...RANGES.cost, isOptional: true }),
    storageMonths: bindNumber('storageMonths', { ...RANGES.storageMonths, initialText: '1' }),
    shippingCharge: bindNumber('shippingCharge', { ...RANGES.cost, isOptional: true }),
    merchantShippingCost: bindNumber('merchantShippingCost', RANGES.cost),
    referralPercent: bindNumber('referralPercent', RANGES.referralPercent),
    closingFee: bindNumber('closingFee', RANGES.cost),
    fulfilmentFee: bindNumber('fulfilmentFee', RANGES.cost),
    storageFee: bindNumber('storageFee', RANGES.cost),
    euroExchangeRate: bindNumber('euroExchangeRate', RANGES.exchangeRate),
  };
  return { ...draft, date, table, inputs, storedUnitCost };
}

function findPackageSize(
  sizeId: OfferValues['sizeId'],
  { lengthCm, widthCm, heightCm, weightG }: OfferForm['inputs'],
): PackageSize | undefined {
  if (sizeId !== 'custom') {
    return sizeId && SIZE_PRESETS[sizeId];
  }
  return lengthCm.value && widthCm.value && heightCm.value && weightG.value
    ? { dimensionsCm: [lengthCm.value, widthCm.value, heightCm.value], unitWeightG: weightG.value }
    : undefined;
}

/** Returns everything but the price, the unit cost and supplied rates; undefined while incomplete. */
export function findOfferDetails(
  { values, inputs, date }: OfferForm,
  fulfilmentChannel: FulfilmentChannel = values.fulfilmentChannel,
): Omit<ProfitInput, 'price' | 'unitCost'> | undefined {
  const size = findPackageSize(values.sizeId, inputs);
  const isFba = fulfilmentChannel === 'fba';
  const costs = {
    vatPercent: inputs.vatPercent.value,
    ...(isFba
      ? { inboundShipping: inputs.inboundShipping.value, storageMonths: inputs.storageMonths.value }
      : {
          shippingCharge: inputs.shippingCharge.value,
          merchantShippingCost: inputs.merchantShippingCost.value,
        }),
  };
  if ((isFba && !size) || Object.values(costs).includes(undefined)) {
    return undefined;
  }
  const {
    marketplace,
    categoryId,
    sellerEstablishment,
    isDangerousGoods,
    isCentralEuropeProgramme,
    hasOversizePackagingFee,
  } = values;
  return {
    marketplace,
    date,
    fulfilmentChannel,
    categoryId,
    sellerEstablishment,
    isDangerousGoods,
    isCentralEuropeProgramme,
    hasOversizePackagingFee,
    ...size,
    ...costs,
  };
}

/** Returns undefined while a field that the calculation needs is empty or invalid. */
export function findProfitInput(
  form: OfferForm,
  fulfilmentChannel?: FulfilmentChannel,
): ProfitInput | undefined {
  const { price, unitCost } = form.inputs;
  const details = findOfferDetails(form, fulfilmentChannel);
  if (!details || price.value === undefined || unitCost.value === undefined) {
    return undefined;
  }
  const suppliedRates: RateInput['suppliedRates'] = Object.fromEntries(
    findMissingRates(details).map((name) => [name, form.inputs[name].value]),
  );
  return Object.values<number | undefined>(suppliedRates).includes(undefined)
    ? undefined
    : { ...details, price: price.value, unitCost: unitCost.value, suppliedRates };
}
