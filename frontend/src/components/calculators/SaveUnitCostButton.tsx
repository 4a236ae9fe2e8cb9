import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferForm } from '../../hooks/calculators/useOfferForm';
import { useSetUnitCost } from '../../hooks/calculators/useUnitCost';
import { showToast } from '../../store/toastStore';
import { Button, ErrorNotice, Row } from '../common';

/** Saving is explicit, so that trying out a cost does not overwrite the real one. */
export function SaveUnitCostButton({
  form: { values, inputs, table, storedUnitCost },
}: {
  form: OfferForm;
}): ReactNode {
  const { t } = useTranslation();
  const setUnitCost = useSetUnitCost();
  const { sku } = values;
  const unitCost = values.unitCost === undefined ? undefined : inputs.unitCost.value;
  if (!sku || unitCost === undefined || unitCost === storedUnitCost) {
    return null;
  }
  return (
    <>
      <Row justify="flex-end">
        <Button
          size="small"
          variant="outlined"
          icon="save-outline"
          label={t('calculators.offer.saveUnitCost')}
          isLoading={setUnitCost.isPending}
          onPress={() =>
            setUnitCost.mutate(
              { sku, currency: table.currency, unitCost },
              { onSuccess: () => showToast(t('calculators.offer.unitCostSaved')) },
            )
          }
        />
      </Row>
      <ErrorNotice error={setUnitCost.error} />
    </>
  );
}
