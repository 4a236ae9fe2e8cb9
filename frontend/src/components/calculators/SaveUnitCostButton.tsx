import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferForm } from '../../hooks/calculators/useOfferForm';
import { useSetUnitCost } from '../../hooks/calculators/useUnitCost';
import { showToast } from '../../store/toastStore';
import { Button, ErrorNotice, Row } from '../common';

/** Saving is explicit, so that trying out a cost does not overwrite the real one. */
export function SaveUnitCostButton({
  form: { values, inputs, table, storedUnitCost, updateValues },
}: {
  form: OfferForm;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error, variables } = useSetUnitCost();
  const { sku } = values;
  const unitCost = values.unitCost === undefined ? undefined : inputs.unitCost.value;

  const handleSaved = useEffectEvent(() => {
    showToast(t('calculators.offer.unitCostSaved'));
    // Without typed text, the field follows the stored cost, which the assistant can change too.
    if (unitCost === variables?.unitCost) {
      updateValues({ unitCost: undefined });
    }
  });
  useEffect(() => {
    if (isSuccess) {
      handleSaved();
    }
  }, [isSuccess]);

  if (!sku || unitCost === undefined || unitCost === storedUnitCost) {
    return null;
  }
  return (
    <>
      <Row justify="flex-end">
        <Button
          size="small"
          icon="save-outline"
          label={t('calculators.offer.saveUnitCost')}
          isLoading={isPending}
          onPress={() => mutate({ sku, currency: table.currency, unitCost })}
        />
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
