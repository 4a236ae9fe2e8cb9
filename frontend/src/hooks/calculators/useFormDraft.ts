import type { NumberRange } from '@shelfgrade/core/fees';
import { parseDecimal } from '@shelfgrade/core/numbers';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useDraft } from '../common/useDraft';
import { useLanguage } from '../common/useLanguage';

interface NumberRules extends NumberRange {
  isInteger?: boolean;
  /** An optional field counts as 0 while it is empty. */
  isOptional?: boolean;
  /** Shown until the user edits the field. */
  initialText?: string;
}

/** The state of one NumberField. */
export interface NumberInput {
  text: string;
  onChangeText: (text: string) => void;
  /** Undefined while the text is invalid, or empty and required. */
  value?: number;
  error?: string;
}

export interface FormDraft<Values> {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  /** `name` is a field that holds a number as it was typed. */
  bindNumber: (name: keyof Values & string, rules: NumberRules) => NumberInput;
}

/** The state of a form that is evaluated on every keystroke and remembers what was typed. */
export function useFormDraft<Values extends object>(
  name: string,
  schema: z.ZodType<Values>,
  defaultValues: NoInfer<Values>,
): FormDraft<Values> {
  const { t } = useTranslation();
  const language = useLanguage();
  const [values = defaultValues, setValues] = useDraft(name, schema);

  function parseNumber(text: string, rules: NumberRules): Pick<NumberInput, 'value' | 'error'> {
    const parsed = parseDecimal(text, language);
    if (parsed.kind === 'empty') {
      return { value: rules.isOptional ? 0 : undefined };
    }
    if (parsed.kind !== 'number') {
      return { error: t(`calculators.input.${parsed.kind}`) };
    }
    if (parsed.value < rules.min) {
      return { error: t('calculators.input.tooSmall', { min: rules.min }) };
    }
    if (parsed.value > rules.max) {
      return { error: t('calculators.input.tooLarge', { max: rules.max }) };
    }
    if (rules.isInteger && !Number.isInteger(parsed.value)) {
      return { error: t('calculators.input.notInteger') };
    }
    return { value: parsed.value };
  }

  return {
    values,
    updateValues: (changes) => setValues({ ...values, ...changes }),
    bindNumber: (fieldName, rules) => {
      const typedText = values[fieldName];
      const text = typeof typedText === 'string' ? typedText : (rules.initialText ?? '');
      return {
        text,
        onChangeText: (nextText) => setValues({ ...values, [fieldName]: nextText }),
        ...parseNumber(text, rules),
      };
    },
  };
}
