import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findOfferDetails, type OfferForm } from '../../hooks/calculators/useOfferForm';
import { CategoryField } from './CategoryField';
import { CollapsibleFields } from './CollapsibleFields';
import { CostFields } from './CostFields';
import { FulfilmentFields } from './FulfilmentFields';
import { OfferCard } from './OfferCard';
import { SizeFields } from './SizeFields';

/** The offer's fields for a calculator that has inputs of its own; the details start collapsed. */
export function CompactOfferCard({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const { fulfilmentChannel, sizeId, categoryId } = form.values;
  const isFba = fulfilmentChannel === 'fba';
  const summaryParts = [
    t(`calculators.offer.channels.${fulfilmentChannel}`),
    ...(isFba && sizeId ? [t(`calculators.sizes.${sizeId}`)] : []),
    t(`calculators.categories.${categoryId}`),
  ];
  return (
    <OfferCard form={form}>
      <CollapsibleFields
        label={t('calculators.offer.details')}
        summary={summaryParts.join(' · ')}
        isIncomplete={!findOfferDetails(form)}
      >
        <FulfilmentFields form={form} />
        {isFba && <SizeFields form={form} />}
        <CategoryField form={form} />
        <CostFields form={form} />
      </CollapsibleFields>
    </OfferCard>
  );
}
