import { z } from 'zod';
import { goalInputSchema } from './goals';

const DATA_SOURCE_KINDS = [
  'sales',
  'alerts',
  'offers',
  'listing',
  'checks',
  'reviewAnalyses',
  'fees',
  'unitCosts',
  'goals',
] as const;

/** Data that a tool read for a reply. Code records it, so the model cannot misstate it. */
const dataSourceSchema = z.object({
  kind: z.enum(DATA_SOURCE_KINDS),
  isMissing: z.boolean(),
  /** Undefined for data that is always current, such as goals. */
  updatedAtMs: z.number().optional(),
});
export type DataSource = z.infer<typeof dataSourceSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  /** The position in the thread. */
  index: z.number(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAtMs: z.number(),
  isReported: z.boolean(),
  sources: z.array(dataSourceSchema),
  proposalId: z.string().optional(),
  suggestedGoal: goalInputSchema.optional(),
  /** A reply to a buyer that has passed the policy check. */
  replyDraft: z.object({ text: z.string(), buyerText: z.string() }).optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
