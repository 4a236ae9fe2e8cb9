import { z } from 'zod';
import type { JobContract } from '../jobs';
import { productSummarySchema, textSourceSchema, type TextSource } from './sources';

export const ANSWER_STATUSES = ['answered', 'partial', 'missing'] as const;
export type AnswerStatus = (typeof ANSWER_STATUSES)[number];

const shopperQuestionSchema = z.object({
  question: z.string(),
  status: z.enum(ANSWER_STATUSES),
  /** The listing's own words. Undefined for a missing answer. */
  quote: z.string().optional(),
  /** Facts that only the seller knows are in [square brackets]. Undefined for a full answer. */
  sentenceToAdd: z.string().optional(),
});
export type ShopperQuestion = z.infer<typeof shopperQuestionSchema>;

const outputSchema = z.object({
  product: productSummarySchema.optional(),
  questions: z.array(shopperQuestionSchema),
});
export type ShoppingAiCheckOutput = z.infer<typeof outputSchema>;

export const shoppingAiCheckContract: JobContract<TextSource, ShoppingAiCheckOutput> = {
  kind: 'shoppingAiCheck',
  inputSchema: textSourceSchema,
  outputSchema,
};
