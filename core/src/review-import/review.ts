import { z } from 'zod';
import { AppError } from '../errors';
import { MAX_REVIEW_COUNT, MAX_TEXT_LENGTH } from '../limits';

export const MAX_VARIANT_LENGTH = 120;

/** It has no field for the reviewer, whose name is never kept. */
export const reviewSchema = z.strictObject({
  text: z.string().max(MAX_TEXT_LENGTH),
  title: z.string().max(MAX_TEXT_LENGTH).optional(),
  rating: z.number().min(1).max(5).optional(),
  date: z.iso.date().optional(),
  variant: z.string().max(MAX_VARIANT_LENGTH).optional(),
});
export type Review = z.infer<typeof reviewSchema>;

export const SKIP_REASONS = [
  'noText',
  'tooLong',
  'invalidRating',
  'extraCells',
  'incomplete',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The result of reading one paste or file. */
export const reviewImportSchema = z.object({
  reviews: z.array(reviewSchema),
  skippedCounts: z.partialRecord(z.enum(SKIP_REASONS), z.number()),
  /** Reviews that are kept without a date because theirs is ambiguous or unreadable. */
  unreadableDateCount: z.number(),
});
export type ReviewImport = z.infer<typeof reviewImportSchema>;

/** Returns the title and text on separate lines. Highlight ranges index this string. */
export function getFullText({ title, text }: Review): string {
  return title ? `${title}\n${text}` : text;
}

export function findReviewCountError(reviews: Review[]): AppError | undefined {
  return reviews.length > MAX_REVIEW_COUNT
    ? new AppError('tooManyReviews', { reviewCount: reviews.length, limit: MAX_REVIEW_COUNT })
    : undefined;
}

function validateReview(review: Review): Review | SkipReason {
  // Amazon publishes a rated title without text. A title alone is a heading or a totals row.
  if (review.text === '' && (!review.title || review.rating === undefined)) {
    return 'noText';
  }
  return Math.max(review.text.length, review.title?.length ?? 0) > MAX_TEXT_LENGTH
    ? 'tooLong'
    : review;
}

export function createReviewImport(
  entries: (Review | SkipReason)[],
  unreadableDateCount = 0,
): ReviewImport {
  const reviews: Review[] = [];
  const skippedCounts: ReviewImport['skippedCounts'] = {};
  for (const entry of entries) {
    const result = typeof entry === 'string' ? entry : validateReview(entry);
    if (typeof result === 'string') {
      skippedCounts[result] = (skippedCounts[result] ?? 0) + 1;
    } else {
      reviews.push(result);
    }
  }
  return { reviews, skippedCounts, unreadableDateCount };
}
