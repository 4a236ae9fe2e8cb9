import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseReviewFile } from '@shelfgrade/backend/src/reviews/parseReviewFile';
import type { Job } from '@shelfgrade/core/jobs';
import type { ProductId } from '@shelfgrade/core/product-id';
import { parseReviewText, type Review } from '@shelfgrade/core/review-import';
import {
  reviewAnalysisContract,
  reviewTopicsContract,
  type ReviewAnalysis,
} from '@shelfgrade/core/review-results';
import type { DevUser } from './devUser';

export const BOTTLE_REVIEWS_PATH = fileURLToPath(
  new URL('reviews/bottle-reviews.csv', import.meta.url),
);
export const LAMP_REVIEW_PAGE = readFileSync(
  new URL('reviews/lamp-review-page.txt', import.meta.url),
  'utf8',
);

export async function readBottleReviews(): Promise<Review[]> {
  return (await parseReviewFile(readFileSync(BOTTLE_REVIEWS_PATH), BOTTLE_REVIEWS_PATH)).reviews;
}

/** Uploads `reviews` and resolves when their analysis has finished. */
export async function completeAnalysis(
  user: DevUser,
  reviews: Review[],
  product?: ProductId,
): Promise<{ job: Job; output: ReviewAnalysis | undefined }> {
  const uploadId = randomUUID();
  await user.api.uploadReviews({ uploadId, reviews });
  return user.completeJob(reviewAnalysisContract, { uploadId, name: '', product });
}

export async function seedReviews(user: DevUser): Promise<void> {
  const results = [
    await user.completeJob(reviewTopicsContract, {
      product: { asin: 'B0YOGA0001', marketplace: 'UK' },
    }),
    await completeAnalysis(user, parseReviewText(LAMP_REVIEW_PAGE).reviews, {
      asin: 'B0LAMP0001',
      marketplace: 'UK',
    }),
    await completeAnalysis(user, await readBottleReviews(), {
      asin: 'B0ABCDE123',
      marketplace: 'UK',
    }),
  ];
  for (const { job } of results) {
    await user.api.markJobSeen({ jobId: job.id });
  }
}
