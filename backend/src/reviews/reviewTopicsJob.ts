import { AppError } from '@shelfgrade/core/errors';
import { formatProductReference } from '@shelfgrade/core/product-id';
import { reviewTopicsContract, type AmazonTopic } from '@shelfgrade/core/review-results';
import { findAspect, findSafetyMentions, summarizeHazards } from '@shelfgrade/core/reviews';
import { recordAcademyAction } from '../academy/recordAcademyAction';
import {
  getItemReviewTopics,
  getItemReviewTrends,
  type FeedbackTopic,
  type FeedbackTrend,
} from '../adapters/amazon/customerFeedback';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { createOptionalAi } from './ai/optionalAi';
import { translateSnippets } from './ai/translateSnippets';
import { writeAdvice } from './ai/writeAdvice';
import { loadProduct } from './reviewedProduct';

function convertTopics(
  idPrefix: string,
  topics: FeedbackTopic[],
  trends: FeedbackTrend[],
  translations: Map<string | undefined, string>,
): AmazonTopic[] {
  return [...topics]
    .sort(
      (first, second) =>
        Math.abs(second.starRatingImpact ?? 0) - Math.abs(first.starRatingImpact ?? 0),
    )
    .map(({ name, mentionCount, mentionPercent, snippets }, index) => ({
      id: `${idPrefix}-${index + 1}`,
      label: name,
      aspectId: findAspect(name),
      mentionCount,
      mentionPercent,
      snippets: snippets.map((text) => ({ text, translation: translations.get(text) })),
      months: trends.find((trend) => trend.name === name)?.months ?? [],
    }));
}

export const reviewTopicsHandler = defineJobHandler(reviewTopicsContract, {
  getSubject: ({ product }) => formatProductReference(product),
  run: async (context, input) => {
    await context.reportStage('topics');
    const { product, access } = await loadProduct(context, input.product);
    const [topics, trends] = await Promise.all([
      getItemReviewTopics(context.amazon, access, product),
      getItemReviewTrends(context.amazon, access, product),
    ]);
    if (!topics) {
      throw new AppError('noReviewTopics', {
        asin: product.asin,
        marketplace: product.marketplace,
      });
    }

    await context.reportStage('advice');
    const ai = createOptionalAi();
    const snippets = [
      ...new Set(
        [...topics.negativeTopics, ...topics.positiveTopics].flatMap((topic) => topic.snippets),
      ),
    ];
    const translations = await translateSnippets(context, ai, snippets);
    const advice = await writeAdvice(context, ai, {
      source: 'reviews',
      complaints: convertTopics(
        'complaint',
        topics.negativeTopics,
        trends.negativeTopics,
        translations,
      ),
      praise: convertTopics('praise', topics.positiveTopics, trends.positiveTopics, translations),
      getExamples: (topic) => topic.snippets.map(({ text }) => text),
      listing: product.listing,
    });
    const excerpts = advice.complaints.flatMap((topic) => topic.snippets);
    const safetyReports = summarizeHazards(excerpts, findSafetyMentions(excerpts));

    return {
      output: {
        ...advice,
        ...ai.status,
        product,
        safetyReports,
        startDate: topics.startDate,
        endDate: topics.endDate,
      },
      subject: product.listing.title,
      onStored: () =>
        recordAcademyAction(context, {
          type: 'reviewsAnalyzed',
          key: `${product.marketplace} ${product.asin}`,
        }),
    };
  },
});
