import { AppError } from '@shelfgrade/core/errors';
import { formatProductReference, type ProductReference } from '@shelfgrade/core/product-id';
import { maskPersonalData } from '@shelfgrade/core/replies';
import {
  OTHER_CAUSE_ID,
  returnReducerContract,
  reviewAnalysisContract,
  type ReviewAnalysis,
  type ReviewResult,
} from '@shelfgrade/core/review-results';
import {
  combineCauses,
  countReturns,
  findAspect,
  mergeCauses,
  parseReturnReasons,
  rankCauses,
  type CauseCandidate,
} from '@shelfgrade/core/reviews';
import {
  getCategoryReturnTopics,
  type CategoryReturnTopics,
} from '../adapters/amazon/customerFeedback';
import type { UserContext } from '../dependencies';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { getJobOutput } from '../jobs/jobStore';
import { groupSynonyms } from './ai/groupSynonyms';
import { createOptionalAi } from './ai/optionalAi';
import { writeAdvice } from './ai/writeAdvice';
import { extractReturnReasons } from './extractReturnReasons';
import { getProductFailure, loadProduct } from './reviewedProduct';

type AmazonReturns = Pick<ReviewResult, 'product' | 'productFailure'> & {
  category?: CategoryReturnTopics;
};

async function loadAmazonReturns(
  context: UserContext,
  reference: ProductReference,
): Promise<AmazonReturns> {
  const result: AmazonReturns = {};
  try {
    const { product, access } = await loadProduct(context, reference);
    result.product = product;
    result.category = await getCategoryReturnTopics(context.amazon, access, product);
    result.productFailure = result.category ? undefined : { code: 'noReturnTopics' };
  } catch (error) {
    result.productFailure = getProductFailure(error);
  }
  return result;
}

function listReviewCauses(analysis: ReviewAnalysis | undefined): CauseCandidate[] {
  return (analysis?.complaints ?? []).map(({ label, aspectId, name, reviewCount, quotes }) => ({
    label,
    aspectId,
    name,
    reviewCount,
    quotes,
  }));
}

function listCategoryCauses(category: CategoryReturnTopics | undefined): CauseCandidate[] {
  return (category?.topics ?? []).map(({ name, mentionPercent }) => ({
    label: name,
    aspectId: findAspect(name),
    categoryPercent: mentionPercent,
    quotes: [],
  }));
}

export const returnReducerHandler = defineJobHandler(returnReducerContract, {
  sanitizeInput: (input) => ({
    ...input,
    reasonsText: maskPersonalData(extractReturnReasons(input.reasonsText)).maskedText,
  }),
  getSubject: ({ product }) => (product ? formatProductReference(product) : ''),
  run: async (context, input) => {
    const [analysis, amazon] = await Promise.all([
      input.analysisJobId === undefined
        ? undefined
        : getJobOutput(context, reviewAnalysisContract, input.analysisJobId),
      input.product && loadAmazonReturns(context, input.product),
      context.reportStage('topics'),
    ]);
    const reasons = parseReturnReasons(input.reasonsText, context.user.settings.locale);
    const candidates = combineCauses([
      ...reasons.causes,
      ...listReviewCauses(analysis),
      ...listCategoryCauses(amazon?.category),
    ]);
    if (candidates.length === 0) {
      throw new AppError(
        amazon?.productFailure?.code ?? 'noReturnCauses',
        amazon?.productFailure?.parameters,
      );
    }

    const ai = createOptionalAi();
    const groups = await groupSynonyms(context, ai, candidates, ({ label, quotes }) => ({
      label,
      examples: quotes.map(({ text }) => text),
    }));
    const causes = rankCauses(groups.map(({ items }) => mergeCauses(items)));
    const product = amazon?.product ?? analysis?.product;

    await context.reportStage('advice');
    const { complaints, summary } = await writeAdvice(context, ai, {
      source: 'returns',
      complaints: causes.filter(({ id }) => id !== OTHER_CAUSE_ID),
      praise: [],
      getExamples: ({ quotes }) => quotes.map(({ text }) => text),
      listing: product?.listing,
    });

    return {
      subject: product?.listing.title,
      output: {
        ...ai.status,
        // A saved analysis contributes the names that its own model request wrote.
        hasAiContent: ai.status.hasAiContent || complaints.some(({ name }) => name),
        product,
        productFailure: amazon?.productFailure,
        returnCount: countReturns(reasons.causes),
        reviewCount: analysis?.reviewCount,
        categoryName: amazon?.category?.categoryName,
        safetyReports: [...reasons.safetyReports, ...(analysis?.safetyReports ?? [])],
        causes: [...complaints, ...causes.filter(({ id }) => id === OTHER_CAUSE_ID)],
        summary,
      },
    };
  },
});
