import { useLanguage } from '../common/useLanguage';

type FormatInput = (value: number | undefined) => string | undefined;

/** Formats numbers as field text: without digit grouping, which `parseDecimal` finds ambiguous. */
export function useInputFormatters(): {
  formatAmountInput: FormatInput;
  formatNumberInput: FormatInput;
} {
  const separator = useLanguage() === 'en' ? '.' : ',';
  return {
    formatAmountInput: (value) => value?.toFixed(2).replace('.', separator),
    formatNumberInput: (value) =>
      value
        ?.toFixed(2)
        .replace(/\.?0+$/, '')
        .replace('.', separator),
  };
}
