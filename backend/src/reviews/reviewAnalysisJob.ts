import { formatProductReference, type ProductReference } from '@shelfgrade/core/product-id';
import { reviewSchema } from '@shelfgrade/core/review-import';
import { reviewAnalysisContract, type ReviewResult } from '@shelfgrade/core/review-results';
import { analyzeReviews, computeFigures, mergeTopics } from '@shelfgrade/core/reviews';
import { FieldValue } from 'firebase-admin/firestore';
import { recordAcademyAction } from '../academy/recordAcademyAction';
import { runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { groupSynonyms } from './ai/groupSynonyms';
import { judgeUnratedReviews } from './ai/judgeUnratedReviews';
import { createOptionalAi } from './ai/optionalAi';
import { writeAdvice } from './ai/writeAdvice';
import { getProductFailure, loadProduct } from './reviewedProduct';
import {
  getAnalysisSet,
  getUploadSet,
  listChunkReferences,
  readReviewSet,
  storeReviewSet,
} from './reviewSets';

async function loadOptionalProduct(
  context: UserContext,
  reference: ProductReference | undefined,
): Promise<Pick<ReviewResult, 'product' | 'productFailure'>> {
  try {
    return { product: reference && (await loadProduct(context, reference)).product };
  } catch (error) {
    return { productFailure: getProductFailure(error) };
  }
}

export const reviewAnalysisHandler = defineJobHandler(reviewAnalysisContract, {
  getSubject: ({ name, product }) => name || (product ? formatProductReference(product) : ''),
  run: async (context, input) => {
    const upload = getUploadSet(context, input.uploadId);
    const [{ reviews }, uploadReferences, { product, productFailure }] = await Promise.all([
      readReviewSet(upload, reviewSchema),
      listChunkReferences(upload),
      loadOptionalProduct(context, input.product),
      context.reportStage('topics'),
    ]);

    const ai = createOptionalAi();
    const extraction = analyzeReviews(reviews, context.user.settings.locale);
    const candidates = extraction.topics.filter(({ isProductName }) => !isProductName);
    const groups = await groupSynonyms(context, ai, candidates, ({ label, quotes }) => ({
      label,
      examples: quotes,
    }));
    const { figures, highlightedReviews } = computeFigures(reviews, {
      ...extraction,
      // The model may drop a noun, but no complaint that the lexicon recognised.
      topics: groups
        .filter(({ isFiller, items }) => !isFiller || items[0].aspectId)
        .map(({ items }) => mergeTopics(items)),
      tones: await judgeUnratedReviews(context, ai, reviews, extraction.tones),
    });

    await context.reportStage('advice');
    const advice = await writeAdvice(context, ai, {
      source: 'reviews',
      complaints: figures.complaints,
      praise: figures.praise,
      getExamples: ({ quotes }) => quotes.map(({ text }) => text),
      listing: product?.listing,
    });
    const chunkReferences = await storeReviewSet(
      context,
      getAnalysisSet(context, context.jobId),
      highlightedReviews,
    );

    return {
      output: { ...figures, ...advice, ...ai.status, product, productFailure },
      subject: input.name || product?.listing.title,
      writeRecords: (transaction) =>
        chunkReferences.forEach((reference) =>
          transaction.update(reference, { expiresAt: FieldValue.delete() }),
        ),
      onStored: async () => {
        // Deleted documents count towards a transaction's 10 MiB, so both sets do not fit in one.
        await runUserTransaction(context, (transaction) =>
          uploadReferences.forEach((reference) => transaction.delete(reference)),
        );
        // The same reviews earn points once.
        await recordAcademyAction(context, {
          type: 'reviewsAnalyzed',
          key: JSON.stringify(reviews),
        });
      },
    };
  },
});
