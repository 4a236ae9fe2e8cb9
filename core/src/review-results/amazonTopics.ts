import { z } from 'zod';
import type { JobContract } from '../jobs';
import { productReferenceSchema } from '../product-id';
import { safetyReportSchema } from './analysis';
import { namedTopicSchema, reviewResultSchema } from './topic';

const amazonTopicSchema = namedTopicSchema.extend({
  mentionCount: z.number().optional(),
  /** The share of reviews that mention the topic, from 0 to 100. */
  mentionPercent: z.number().optional(),
  snippets: z.array(z.object({ text: z.string(), translation: z.string().optional() })),
  /** Oldest first; `month` is YYYY-MM. */
  months: z.array(z.object({ month: z.string(), mentionPercent: z.number() })),
});
export type AmazonTopic = z.infer<typeof amazonTopicSchema>;

const inputSchema = z.strictObject({ product: productReferenceSchema });
const outputSchema = reviewResultSchema.extend({
  startDate: z.string(),
  endDate: z.string(),
  safetyReports: z.array(safetyReportSchema),
  /** Largest effect on the rating first, as is `praise`. */
  complaints: z.array(amazonTopicSchema),
  praise: z.array(amazonTopicSchema),
  summary: z.string().optional(),
});
export type AmazonTopics = z.infer<typeof outputSchema>;

export const reviewTopicsContract: JobContract<z.infer<typeof inputSchema>, AmazonTopics> = {
  kind: 'reviewTopics',
  inputSchema,
  outputSchema,
};
