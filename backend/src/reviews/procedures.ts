import { AppError } from '@shelfgrade/core/errors';
import { documentIdSchema } from '@shelfgrade/core/ids';
import { MAX_REVIEW_FILE_BYTES } from '@shelfgrade/core/limits';
import { findReviewCountError, getFullText, reviewSchema } from '@shelfgrade/core/review-import';
import {
  highlightedReviewSchema,
  matchesReviewFilter,
  reviewFilterSchema,
} from '@shelfgrade/core/review-results';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import { parseReviewFile } from './parseReviewFile';
import { getAnalysisSet, getUploadSet, readReviewSet, storeReviewSet } from './reviewSets';
import { deleteReviewResult } from './savedAnalyses';

const MIN_PAGE_SIZE = 20;
const MAX_FILE_NAME_LENGTH = 1_000;

export const reviewProcedures = {
  /** Stores nothing: the file holds reviewers' names. */
  readReviewFile: procedure
    .input(
      z.strictObject({ fileName: z.string().max(MAX_FILE_NAME_LENGTH), contentBase64: z.base64() }),
    )
    .mutation(({ input }) =>
      parseReviewFile(Buffer.from(input.contentBase64, 'base64'), input.fileName),
    ),

  /** Stores the input of a `reviewAnalysis` job. A repeated request overwrites its own upload. */
  uploadReviews: procedure
    .input(z.strictObject({ uploadId: z.uuid(), reviews: z.array(reviewSchema).min(1) }))
    .mutation(async ({ ctx, input: { uploadId, reviews } }) => {
      const countError = findReviewCountError(reviews);
      if (countError) {
        throw countError;
      }
      if (Buffer.byteLength(JSON.stringify(reviews.map(getFullText))) > MAX_REVIEW_FILE_BYTES) {
        throw new AppError('reviewsTooLarge');
      }
      await storeReviewSet(ctx, getUploadSet(ctx, uploadId), reviews);
    }),

  listAnalysisReviews: procedure
    .input(
      z.strictObject({
        jobId: documentIdSchema,
        filter: reviewFilterSchema,
        cursor: z.int().min(0).nullish(),
        // react-query's infinite queries add this field.
        direction: z.literal('forward').optional(),
      }),
    )
    .query(({ ctx, input }) =>
      readReviewSet(getAnalysisSet(ctx, input.jobId), highlightedReviewSchema, {
        firstChunkIndex: input.cursor ?? 0,
        minCount: MIN_PAGE_SIZE,
        isMatch: (review) => matchesReviewFilter(review, input.filter),
      }),
    ),

  deleteReviewResult: procedure
    .input(z.strictObject({ jobId: documentIdSchema }))
    .mutation(({ ctx, input }) => deleteReviewResult(ctx, input.jobId)),
};
