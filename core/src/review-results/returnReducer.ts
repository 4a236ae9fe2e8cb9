import { z } from 'zod';
import { documentIdSchema } from '../ids';
import type { JobContract } from '../jobs';
import { MAX_TEXT_LENGTH } from '../limits';
import { productReferenceSchema } from '../product-id';
import { safetyReportSchema } from './analysis';
import { namedTopicSchema, quoteSchema, reviewResultSchema } from './topic';

/** The ID of the cause that holds the pasted reasons that fit no other. */
export const OTHER_CAUSE_ID = 'other';

const returnCauseSchema = namedTopicSchema.extend({
  /** The number of pasted reasons with this cause. */
  returnCount: z.number().optional(),
  /** The number of reviews in the saved analysis that complain about it. */
  reviewCount: z.number().optional(),
  /** Its share of the returns in the product's category, from 0 to 100. */
  categoryPercent: z.number().optional(),
  quotes: z.array(quoteSchema),
});
export type ReturnCause = z.infer<typeof returnCauseSchema>;

const inputSchema = z
  .strictObject({
    product: productReferenceSchema.optional(),
    analysisJobId: documentIdSchema.optional(),
    reasonsText: z.string().max(MAX_TEXT_LENGTH),
  })
  .refine(
    ({ product, analysisJobId, reasonsText }) => product ?? analysisJobId ?? reasonsText.trim(),
  );

const outputSchema = reviewResultSchema.extend({
  /** The totals of the sources that were used. */
  returnCount: z.number().optional(),
  reviewCount: z.number().optional(),
  categoryName: z.string().optional(),
  safetyReports: z.array(safetyReportSchema),
  causes: z.array(returnCauseSchema),
  summary: z.string().optional(),
});
export type ReturnReport = z.infer<typeof outputSchema>;

export const returnReducerContract: JobContract<z.infer<typeof inputSchema>, ReturnReport> = {
  kind: 'returnReducer',
  inputSchema,
  outputSchema,
};
