import { FULFILMENT_CHANNELS } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferForm } from '../../hooks/calculators/useOfferForm';
import { ChipGroup } from '../common';
import { FieldRow, NumberField } from './NumberField';

export function FulfilmentFields({
  form: { values, inputs, table, updateValues },
}: {
  form: OfferForm;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup
        label={t('calculators.offer.fulfilment')}
        options={FULFILMENT_CHANNELS.map((value) => ({
          value,
          label: t(`calculators.offer.channels.${value}`),
        }))}
        value={values.fulfilmentChannel}
        onSelect={(fulfilmentChannel) => updateValues({ fulfilmentChannel })}
      />
      {values.fulfilmentChannel === 'merchant' && (
        <FieldRow>
          <NumberField
            label={t('calculators.offer.merchantShippingCost')}
            input={inputs.merchantShippingCost}
            currency={table.currency}
          />
          <NumberField
            label={t('calculators.offer.shippingCharge')}
            input={inputs.shippingCharge}
            currency={table.currency}
          />
        </FieldRow>
      )}
    </>
  );
}
