import { SIZE_PRESET_IDS, SIZE_PRESETS } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferForm } from '../../hooks/calculators/useOfferForm';
import { SelectField } from '../common';
import { FieldRow, NumberField } from './NumberField';

const SIDE_NAMES = ['lengthCm', 'widthCm', 'heightCm'] as const;

export function SizeFields({
  form: { values, inputs, updateValues },
}: {
  form: OfferForm;
}): ReactNode {
  const { t } = useTranslation();
  const presetOptions = SIZE_PRESET_IDS.map((value) => {
    const { dimensionsCm, unitWeightG } = SIZE_PRESETS[value];
    return {
      value,
      label: t('calculators.offer.sizeWithWeight', {
        size: t(`calculators.sizes.${value}`),
        unitWeightG,
      }),
      description: `${dimensionsCm.join(' × ')} cm`,
    };
  });
  return (
    <>
      <SelectField
        label={t('calculators.offer.size')}
        placeholder={t('calculators.offer.chooseSize')}
        options={[
          {
            value: 'custom',
            label: t('calculators.sizes.custom'),
            description: t('calculators.offer.customSizeDescription'),
          },
          ...presetOptions,
        ]}
        value={values.sizeId}
        onSelect={(sizeId) => updateValues({ sizeId })}
      />
      {values.sizeId === 'custom' && (
        <>
          <FieldRow>
            {SIDE_NAMES.map((name) => (
              <NumberField key={name} label={t(`calculators.offer.${name}`)} input={inputs[name]} />
            ))}
          </FieldRow>
          <NumberField label={t('calculators.offer.weightG')} input={inputs.weightG} suffix="g" />
        </>
      )}
    </>
  );
}
