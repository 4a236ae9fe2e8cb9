import { z } from 'zod';
import { documentIdSchema } from '../ids';
import type { JobContract } from '../jobs';
import { productReferenceSchema } from '../product-id';
import { reviewSchema } from '../review-import/review';
import { HAZARDS } from '../safety/hazards';
import { namedTopicSchema, quoteSchema, reviewResultSchema, textRangeSchema } from './topic';

export const MAX_ANALYSIS_NAME_LENGTH = 120;
/** The `topicId` of the highlights of safety reports. */
export const SAFETY_TOPIC_ID = 'safety';

export const safetyReportSchema = z.object({
  hazard: z.enum(HAZARDS),
  reportCount: z.number(),
  quotes: z.array(quoteSchema),
});
export type HazardSummary = z.infer<typeof safetyReportSchema>;

const rankedTopicSchema = namedTopicSchema.extend({
  reviewCount: z.number(),
  /** The average rating minus the average without this topic's reviews. */
  ratingEffect: z.number().optional(),
  quotes: z.array(quoteSchema),
});
export type RankedTopic = z.infer<typeof rankedTopicSchema>;

const reviewGroupSchema = z.object({
  /** YYYY-MM for a month, or the name of a variant. */
  key: z.string(),
  reviewCount: z.number(),
  averageRating: z.number().optional(),
  /** The ID of the complaint that most of the group's reviews make. */
  topComplaintId: z.string().optional(),
});
export type ReviewGroup = z.infer<typeof reviewGroupSchema>;

const reviewFiguresSchema = z.object({
  reviewCount: z.number(),
  averageRating: z.number().optional(),
  /** The numbers of reviews with one to five stars. */
  starCounts: z.array(z.number()),
  /** Oldest first. */
  months: z.array(reviewGroupSchema),
  /** Lowest rating first. */
  variants: z.array(reviewGroupSchema),
  safetyReports: z.array(safetyReportSchema),
  /** Largest effect on the rating first, as is `praise`. */
  complaints: z.array(rankedTopicSchema),
  praise: z.array(rankedTopicSchema),
});
export type ReviewFigures = z.infer<typeof reviewFiguresSchema>;

export const highlightedReviewSchema = reviewSchema.extend({
  /** Ranges of `getFullText(review)`. */
  highlights: z.array(textRangeSchema.extend({ topicId: z.string() })),
});
export type HighlightedReview = z.infer<typeof highlightedReviewSchema>;

export const reviewFilterSchema = z.strictObject({
  topicId: documentIdSchema.optional(),
  stars: z.int().min(1).max(5).optional(),
  month: z
    .string()
    .regex(/^\d{4}-\d\d$/)
    .optional(),
  variant: reviewSchema.shape.variant,
});
export type ReviewFilter = z.infer<typeof reviewFilterSchema>;

export function matchesReviewFilter(
  review: HighlightedReview,
  { topicId, stars, month, variant }: ReviewFilter,
): boolean {
  return (
    (!topicId || review.highlights.some((highlight) => highlight.topicId === topicId)) &&
    (!stars || Math.round(review.rating ?? 0) === stars) &&
    (!month || review.date?.slice(0, 7) === month) &&
    (!variant || review.variant === variant)
  );
}

const inputSchema = z.strictObject({
  /** The reviews are uploaded first, because they can exceed the size of a job's input. */
  uploadId: documentIdSchema,
  name: z.string().max(MAX_ANALYSIS_NAME_LENGTH),
  product: productReferenceSchema.optional(),
});
const outputSchema = z.object({
  ...reviewResultSchema.shape,
  ...reviewFiguresSchema.shape,
  summary: z.string().optional(),
});
export type ReviewAnalysis = z.infer<typeof outputSchema>;

export const reviewAnalysisContract: JobContract<z.infer<typeof inputSchema>, ReviewAnalysis> = {
  kind: 'reviewAnalysis',
  inputSchema,
  outputSchema,
};
