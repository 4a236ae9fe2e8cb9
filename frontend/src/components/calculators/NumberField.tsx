import type { Currency } from '@shelfgrade/core/marketplaces';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { NumberInput } from '../../hooks/calculators/useFormDraft';
import { Column, Row, TextField, type TextFieldProps } from '../common';

const CURRENCY_SYMBOLS: Record<Currency, string> = { EUR: '€', GBP: '£', SEK: 'kr', PLN: 'zł' };
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'suffix' | 'hint' | 'placeholder'
> {
  input: NumberInput;
  currency?: Currency;
}

export function NumberField({ input, currency, hint, ...fieldProps }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const isMissing = input.value === undefined;
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={input.text}
      onChangeText={input.onChangeText}
      error={input.error}
      hint={hint ?? (isMissing ? t('calculators.input.empty') : undefined)}
      placeholder={isMissing ? undefined : '0'}
      prefix={currency && CURRENCY_SYMBOLS[currency]}
      {...fieldProps}
    />
  );
}

/** Fields of equal width, side by side; stacked at a large font scale. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  if (useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) {
    return <Column gap="md">{children}</Column>;
  }
  return (
    <Row align="flex-start">
      {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
    </Row>
  );
}
