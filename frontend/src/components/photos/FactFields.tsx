import { PRODUCT_FACT_NAMES, type ProductFacts } from '@shelfgrade/core/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common';

export function FactFields({
  value,
  onChange,
}: {
  value: ProductFacts;
  onChange: (facts: ProductFacts) => void;
}): ReactNode {
  const { t } = useTranslation();
  return PRODUCT_FACT_NAMES.map((name) => (
    <TextField
      key={name}
      label={t(`photos.facts.names.${name}`)}
      placeholder={t(`photos.facts.examples.${name}`)}
      minLines={name === 'details' ? 2 : undefined}
      value={value[name] ?? ''}
      onChangeText={(text) => onChange({ ...value, [name]: text })}
    />
  ));
}
