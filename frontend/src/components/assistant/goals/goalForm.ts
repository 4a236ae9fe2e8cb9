import {
  goalMetricSchema,
  MAX_GOAL_VALUE,
  parseDateInput,
  type GoalInput,
} from '@shelfgrade/core/assistant';
import { marketplaceSchema, type Language } from '@shelfgrade/core/marketplaces';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createAmountSchema } from '../amountSchema';

export const goalFormValuesSchema = z.object({
  text: z.string(),
  metric: goalMetricSchema,
  marketplace: marketplaceSchema.or(z.literal('all')),
  targetValue: z.string(),
  manualValue: z.string(),
  dueDate: z.string(),
});
export type GoalFormValues = z.infer<typeof goalFormValuesSchema>;

/** Turns the typed values into a goal. Each issue's message is the text shown under its field. */
export function createGoalFormSchema(
  language: Language,
  t: TFunction,
): z.ZodType<GoalInput, GoalFormValues> {
  const amountSchema = createAmountSchema(MAX_GOAL_VALUE, language, t);
  return goalFormValuesSchema
    .extend({
      text: z.string().trim().min(1, t('assistant.fieldErrors.textRequired')),
      targetValue: amountSchema,
      manualValue: amountSchema,
      dueDate: z
        .string()
        .trim()
        .refine(
          (text) => text === '' || parseDateInput(text) !== undefined,
          t('assistant.fieldErrors.invalidDate'),
        )
        .transform(parseDateInput),
    })
    .refine(
      ({ metric, targetValue }) =>
        targetValue === undefined ? metric === 'manual' : targetValue > 0,
      {
        path: ['targetValue'],
        message: t('assistant.fieldErrors.positiveNumber'),
      },
    )
    .transform(({ marketplace, manualValue, ...goal }) =>
      goal.metric === 'manual'
        ? { ...goal, manualValue }
        : { ...goal, marketplace: marketplace === 'all' ? undefined : marketplace },
    );
}
