import { DISCOUNT_TYPES, type FeeTable } from '@shelfgrade/core/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PromotionForm } from '../../hooks/calculators/usePromotionForm';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Card, ChipGroup, Notice } from '../common';
import { CollapsibleFields } from './CollapsibleFields';
import { FieldRow, NumberField } from './NumberField';

export function PromotionFields({
  form,
  table,
}: {
  form: PromotionForm;
  table: FeeTable;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { kind, inputs } = form;
  const { fixedFee, salesPercent, variableFeeCap } = inputs;
  const { currency } = table;
  return (
    <Card gap="md">
      <ChipGroup
        label={t('calculators.promotion.discountType')}
        options={DISCOUNT_TYPES.map((value) => ({
          value,
          label: t(`calculators.promotion.discountTypes.${value}`),
        }))}
        value={form.discountType}
        onSelect={form.setDiscountType}
      />
      <FieldRow>
        <NumberField
          label={t('calculators.promotion.discount')}
          input={inputs.discount}
          {...(form.discountType === 'percent' ? { suffix: '%' } : { currency })}
        />
        <NumberField
          label={t('calculators.promotion.dayCount')}
          input={inputs.dayCount}
          suffix={t('calculators.daysSuffix')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField label={t('calculators.dailyUnitCount')} input={inputs.dailyUnitCount} />
        {kind === 'coupon' && (
          <NumberField
            label={t('calculators.promotion.redemption')}
            hint={t('calculators.promotion.redemptionHint')}
            input={inputs.redemptionPercent}
            suffix="%"
          />
        )}
      </FieldRow>
      <CollapsibleFields
        label={t(`calculators.${kind}.fees`)}
        summary={
          fixedFee.value === undefined
            ? undefined
            : t(`calculators.${kind}.feeSummary`, {
                fixedFee: formatMoney(fixedFee.value, currency),
                percent: salesPercent.value,
              })
        }
        isIncomplete={[fixedFee, salesPercent, variableFeeCap].some(
          ({ value }) => value === undefined,
        )}
      >
        {table[kind]?.fixedFee === undefined && (
          <Notice message={t('calculators.promotion.missingFees')} />
        )}
        <FieldRow>
          <NumberField
            label={t(`calculators.${kind}.fixedFee`)}
            input={fixedFee}
            currency={currency}
          />
          <NumberField
            label={t('calculators.promotion.salesPercent')}
            input={salesPercent}
            suffix="%"
          />
        </FieldRow>
        <NumberField
          label={t('calculators.promotion.variableFeeCap')}
          placeholder={t('calculators.promotion.noCap')}
          input={variableFeeCap}
          currency={currency}
        />
      </CollapsibleFields>
    </Card>
  );
}
