import { SELLER_ESTABLISHMENTS } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferForm } from '../../hooks/calculators/useOfferForm';
import { SelectField, SwitchRow } from '../common';
import { FieldRow, NumberField } from './NumberField';

const ESTABLISHMENT_OPTIONS = ['domestic', ...SELLER_ESTABLISHMENTS] as const;

/** The inputs whose defaults suit most sellers. */
export function CostFields({
  form: { values, inputs, table, updateValues },
}: {
  form: OfferForm;
}): ReactNode {
  const { t } = useTranslation();
  const isFba = values.fulfilmentChannel === 'fba';
  return (
    <>
      <FieldRow>
        <NumberField
          label={t('calculators.offer.vatPercent')}
          input={inputs.vatPercent}
          suffix="%"
        />
        {isFba && (
          <NumberField label={t('calculators.offer.storageMonths')} input={inputs.storageMonths} />
        )}
      </FieldRow>
      {isFba && (
        <NumberField
          label={t('calculators.offer.inboundShipping')}
          input={inputs.inboundShipping}
          currency={table.currency}
        />
      )}
      <SelectField
        label={t('calculators.offer.establishment')}
        options={ESTABLISHMENT_OPTIONS.map((value) => ({
          value,
          label:
            value === 'domestic' || value === 'OTHER'
              ? t(`calculators.offer.establishments.${value}`)
              : t(`common.marketplaces.${value}`),
        }))}
        value={values.sellerEstablishment ?? 'domestic'}
        onSelect={(value) =>
          updateValues({ sellerEstablishment: value === 'domestic' ? undefined : value })
        }
      />
      {isFba && (
        <SwitchRow
          title={t('calculators.offer.dangerousGoods')}
          isOn={values.isDangerousGoods ?? false}
          onChange={(isDangerousGoods) => updateValues({ isDangerousGoods })}
        />
      )}
      {isFba && values.marketplace === 'DE' && (
        <SwitchRow
          title={t('calculators.offer.centralEurope')}
          description={t('calculators.offer.centralEuropeDescription')}
          isOn={values.isCentralEuropeProgramme ?? false}
          onChange={(isCentralEuropeProgramme) => updateValues({ isCentralEuropeProgramme })}
        />
      )}
    </>
  );
}
