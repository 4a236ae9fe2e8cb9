import { DEFAULT_FEE_CATEGORY_ID, FEE_CATEGORY_IDS } from '@shelfgrade/core/fees';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferForm } from '../../hooks/calculators/useOfferForm';
import { useLanguage } from '../../hooks/common/useLanguage';
import { SelectField } from '../common';

export function CategoryField({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    return FEE_CATEGORY_IDS.map((value) => ({
      value,
      label: t(`calculators.categories.${value}`),
    })).sort(
      (first, second) =>
        Number(second.value === DEFAULT_FEE_CATEGORY_ID) -
          Number(first.value === DEFAULT_FEE_CATEGORY_ID) ||
        collator.compare(first.label, second.label),
    );
  }, [t, language]);
  return (
    <SelectField
      label={t('calculators.offer.category')}
      options={options}
      value={form.values.categoryId}
      onSelect={form.setCategoryId}
    />
  );
}
