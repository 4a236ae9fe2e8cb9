import type { Language } from '@shelfgrade/core/marketplaces';
import { parseDecimal } from '@shelfgrade/core/numbers';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Parses a typed number from 0 to `max`. An empty field gives undefined. */
export function createAmountSchema(
  max: number,
  language: Language,
  t: TFunction,
): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    const result = parseDecimal(text, language);
    if (result.kind === 'empty') {
      return undefined;
    }
    if (result.kind === 'number' && result.value >= 0 && result.value <= max) {
      return result.value;
    }
    context.addIssue(
      result.kind === 'ambiguous'
        ? t('calculators.input.ambiguous')
        : t('assistant.fieldErrors.invalidNumber', { max }),
    );
    return z.NEVER;
  });
}
