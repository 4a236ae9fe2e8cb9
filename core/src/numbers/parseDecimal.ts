import type { Language } from '../marketplaces';

const MAX_INPUT_LENGTH = 40;
const IGNORED_PATTERN = /[\s'’€£%]|\p{Cf}|eur|gbp|sek|pln|kr|zł/giu;

export type DecimalResult =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  | { kind: 'invalid' }
  /** Such as "1,234" in English, which is 1234 or, from a German keypad, 1.234. */
  | { kind: 'ambiguous' };

function parseWithSeparator(digits: string, decimalSeparator: '.' | ','): number | undefined {
  const pattern =
    decimalSeparator === '.'
      ? /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/
      : /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
  const [, integerPart, fractionPart = ''] = pattern.exec(digits) ?? [];
  if (integerPart === undefined || integerPart + fractionPart === '') {
    return undefined;
  }
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
}

/** Parses a number as people type it: "24,99", "24.99", "1.234,50", "€ 6" or "19 %". */
export function parseDecimal(text: string, language: Language): DecimalResult {
  if (text.length > MAX_INPUT_LENGTH) {
    return { kind: 'invalid' };
  }
  const compactText = text.replace(IGNORED_PATTERN, '');
  if (compactText === '') {
    return { kind: 'empty' };
  }
  const sign = /^[-−]/.test(compactText) ? -1 : 1;
  const digits = compactText.replace(/^[-−+]/, '');
  const withOwnSeparator = parseWithSeparator(digits, language === 'en' ? '.' : ',');
  const withOtherSeparator = parseWithSeparator(digits, language === 'en' ? ',' : '.');
  const hasOwnSeparator = digits.includes(language === 'en' ? '.' : ',');
  const hasTwoReadings =
    withOwnSeparator !== undefined &&
    withOtherSeparator !== undefined &&
    withOwnSeparator !== withOtherSeparator;
  if (hasTwoReadings && !hasOwnSeparator) {
    return { kind: 'ambiguous' };
  }
  const value = withOwnSeparator ?? withOtherSeparator;
  // Adding 0 turns -0 into 0.
  return value === undefined ? { kind: 'invalid' } : { kind: 'number', value: sign * value + 0 };
}
