import { findMissingRates } from '@shelfgrade/core/fees';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toOfferProduct } from '../../hooks/calculators/useOfferDraft';
import { findOfferDetails, type OfferForm } from '../../hooks/calculators/useOfferForm';
import { Card, MarketplacePicker, Notice } from '../common';
import { FieldRow, NumberField } from './NumberField';
import { ProductChoice } from './ProductChoice';
import { SaveUnitCostButton } from './SaveUnitCostButton';

function MissingRateFields({ form }: { form: OfferForm }): ReactNode {
  const { t } = useTranslation();
  const details = findOfferDetails(form);
  const rateNames = details ? findMissingRates(details) : [];
  if (rateNames.length === 0) {
    return null;
  }
  return (
    <Card gap="md">
      <Notice message={t('calculators.missingRates.explanation', { count: rateNames.length })} />
      {rateNames.map((name) => (
        <NumberField
          key={name}
          label={t(`calculators.missingRates.${name}`)}
          input={form.inputs[name]}
          {...(name === 'referralPercent' ? { suffix: '%' } : { currency: form.table.currency })}
        />
      ))}
    </Card>
  );
}

/** The marketplace, product, price and cost, then `children`, then any rate that the card lacks. */
export function OfferCard({ form, children }: PropsWithChildren<{ form: OfferForm }>): ReactNode {
  const { t } = useTranslation();
  const { values, inputs, table } = form;

  return (
    <>
      <MarketplacePicker value={values.marketplace} onSelect={form.setMarketplace} />
      <Card gap="md">
        <ProductChoice
          product={values}
          marketplace={values.marketplace}
          onChoose={(offer) => form.setProduct(toOfferProduct(offer))}
          onRemove={() =>
            form.updateValues({ sku: undefined, title: undefined, unitCost: inputs.unitCost.text })
          }
        />
        <FieldRow>
          <NumberField
            label={t('calculators.offer.price')}
            input={inputs.price}
            currency={table.currency}
          />
          <NumberField
            label={t('calculators.offer.unitCost')}
            input={inputs.unitCost}
            currency={table.currency}
            hint={inputs.unitCost.value === 0 ? t('calculators.offer.zeroUnitCost') : undefined}
          />
        </FieldRow>
        <SaveUnitCostButton form={form} />
        {children}
      </Card>
      <MissingRateFields form={form} />
    </>
  );
}
