import { formatProductReference, type ProductReference } from '@shelfgrade/core/product-id';
import { reviewSchema } from '@shelfgrade/core/review-import';
import { reviewAnalysisContract, type ReviewResult } from '@shelfgrade/core/review-results';
import { analyzeReviews, computeFigures, mergeTopics } from '@shelfgrade/core/reviews';
import { recordAcademyAction } from '../academy/recordAcademyAction';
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
  writeReviewSet,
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

    return {
      output: { ...figures, ...advice, ...ai.status, product, productFailure },
      subject: input.name || product?.listing.title,
      writeRecords: (transaction) => {
        writeReviewSet(transaction, getAnalysisSet(context, context.jobId), highlightedReviews);
        uploadReferences.forEach((reference) => transaction.delete(reference));
      },
      // The same reviews earn points once.
      onStored: () =>
        recordAcademyAction(context, { type: 'reviewsAnalyzed', key: JSON.stringify(reviews) }),
    };
  },
});
