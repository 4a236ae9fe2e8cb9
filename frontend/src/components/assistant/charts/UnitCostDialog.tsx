import type { OfferProfit } from '@shelfgrade/core/assistant';
import { FEE_INPUT_RANGES } from '@shelfgrade/core/fees';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetUnitCost } from '../../../hooks/calculators/useUnitCost';
import { useLanguage } from '../../../hooks/common/useLanguage';
import { Button, Dialog, ErrorNotice, Tag, TextField } from '../../common';
import { createAmountSchema } from '../amountSchema';

export function UnitCostDialog({
  offer,
  onClose,
}: {
  offer: OfferProfit;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const setUnitCost = useSetUnitCost();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  function saveUnitCost(): void {
    const { data: unitCost, error } = createAmountSchema(
      FEE_INPUT_RANGES.cost.max,
      language,
      t,
    ).safeParse(text);
    if (unitCost === undefined) {
      setFieldError(error?.issues[0]?.message ?? t('assistant.fieldErrors.positiveNumber'));
      return;
    }
    setFieldError(undefined);
    setUnitCost.mutate(
      { sku: offer.sku, currency: offer.currency, unitCost },
      { onSuccess: onClose },
    );
  }

  return (
    <Dialog
      isOpen
      title={offer.productName}
      onClose={onClose}
      actions={
        <Button label={t('common.save')} isLoading={setUnitCost.isPending} onPress={saveUnitCost} />
      }
    >
      <TextField
        label={t('assistant.charts.unitCost')}
        labelTrailing={<Tag label={offer.sku} />}
        hint={t('assistant.charts.unitCostHint')}
        suffix={offer.currency}
        inputMode="decimal"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveUnitCost}
        error={fieldError}
      />
      <ErrorNotice error={setUnitCost.error} />
    </Dialog>
  );
}
