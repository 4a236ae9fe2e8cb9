import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient } from './amazonClient';

const FEEDBACK_PATH = '/customerFeedback/2024-06-01';
/** The marketplaces that the Customer Feedback API covers. It answers in English only. */
const FEEDBACK_MARKETPLACES: Marketplace[] = ['UK', 'DE', 'FR', 'IT', 'ES'];

/** Amazon sends null, or omits the field, for a list or metric with too few mentions. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}
const metricSchema = z
  .number()
  .nullish()
  .transform((metric) => metric ?? undefined);

const topicSchema = z
  .object({
    topic: z.string(),
    asinMetrics: z.object({
      numberOfMentions: metricSchema,
      occurrencePercentage: metricSchema,
      starRatingImpact: metricSchema,
    }),
    reviewSnippets: createListSchema(z.string()),
  })
  .transform(({ topic, asinMetrics, reviewSnippets }): FeedbackTopic => ({
    name: topic,
    mentionCount: asinMetrics.numberOfMentions,
    mentionPercent: asinMetrics.occurrencePercentage,
    starRatingImpact: asinMetrics.starRatingImpact,
    snippets: reviewSnippets,
  }));

const topicsResponseSchema = z.object({
  itemName: z.string(),
  dateRange: z.object({ startDate: z.string(), endDate: z.string() }),
  topics: z.object({
    positiveTopics: createListSchema(topicSchema),
    negativeTopics: createListSchema(topicSchema),
  }),
});

const trendSchema = z
  .object({
    topic: z.string(),
    trendMetrics: createListSchema(
      z.object({
        dateRange: z.object({ startDate: z.string() }),
        asinMetrics: z.object({ occurrencePercentage: metricSchema }),
      }),
    ),
  })
  .transform(({ topic, trendMetrics }): FeedbackTrend => ({
    name: topic,
    months: trendMetrics
      .flatMap(({ dateRange, asinMetrics: { occurrencePercentage } }) =>
        occurrencePercentage === undefined
          ? []
          : { month: dateRange.startDate.slice(0, 7), mentionPercent: occurrencePercentage },
      )
      .sort((first, second) => first.month.localeCompare(second.month)),
  }));

const trendsResponseSchema = z.object({
  reviewTrends: z.object({
    positiveTopics: createListSchema(trendSchema),
    negativeTopics: createListSchema(trendSchema),
  }),
});

const returnTopicsResponseSchema = z.object({
  displayName: z.string(),
  topics: createListSchema(
    z.object({
      topic: z.string(),
      browseNodeMetrics: z.object({ occurrencePercentage: z.object({ allProducts: z.number() }) }),
    }),
  ),
});

interface FeedbackItem {
  asin: string;
  marketplace: Marketplace;
}

export interface FeedbackTopic {
  name: string;
  mentionCount?: number;
  /** The share of reviews that mention the topic, from 0 to 100. */
  mentionPercent?: number;
  /** Amazon's own index of the effect on the rating. Its unit is not documented. */
  starRatingImpact?: number;
  snippets: string[];
}

export interface ItemReviewTopics {
  itemName: string;
  /** YYYY-MM-DD */
  startDate: string;
  endDate: string;
  positiveTopics: FeedbackTopic[];
  negativeTopics: FeedbackTopic[];
}

export interface FeedbackTrend {
  name: string;
  /** Oldest first; `month` is YYYY-MM. */
  months: { month: string; mentionPercent: number }[];
}

export interface CategoryReturnTopics {
  categoryName: string;
  topics: { name: string; mentionPercent: number }[];
}

async function getFeedback<Body>(
  amazon: AmazonClient,
  access: AmazonAccess,
  request: {
    operationName: string;
    path: string;
    marketplace: Marketplace;
    sortBy?: 'STAR_RATING_IMPACT';
    responseSchema: z.ZodType<Body>;
  },
): Promise<Body | undefined> {
  if (!FEEDBACK_MARKETPLACES.includes(request.marketplace)) {
    return undefined;
  }
  return amazon.callOperation(access, {
    operation: { name: request.operationName, method: 'GET', requestsPerSecond: 1, burst: 10 },
    path: FEEDBACK_PATH + request.path,
    query: { marketplaceId: MARKETPLACE_DETAILS[request.marketplace].id, sortBy: request.sortBy },
    responseSchema: request.responseSchema,
  });
}

/** Returns topics by effect on the rating, or undefined when Amazon has none for the child `asin`. */
export async function getItemReviewTopics(
  amazon: AmazonClient,
  access: AmazonAccess,
  { asin, marketplace }: FeedbackItem,
): Promise<ItemReviewTopics | undefined> {
  const response = await getFeedback(amazon, access, {
    operationName: 'getItemReviewTopics',
    path: `/items/${encodeURIComponent(asin)}/reviews/topics`,
    marketplace,
    sortBy: 'STAR_RATING_IMPACT',
    responseSchema: topicsResponseSchema,
  });
  if (
    !response ||
    response.topics.positiveTopics.length + response.topics.negativeTopics.length === 0
  ) {
    return undefined;
  }
  return {
    itemName: response.itemName,
    startDate: response.dateRange.startDate.slice(0, 10),
    endDate: response.dateRange.endDate.slice(0, 10),
    ...response.topics,
  };
}

export async function getItemReviewTrends(
  amazon: AmazonClient,
  access: AmazonAccess,
  { asin, marketplace }: FeedbackItem,
): Promise<{ positiveTopics: FeedbackTrend[]; negativeTopics: FeedbackTrend[] }> {
  const response = await getFeedback(amazon, access, {
    operationName: 'getItemReviewTrends',
    path: `/items/${encodeURIComponent(asin)}/reviews/trends`,
    marketplace,
    responseSchema: trendsResponseSchema,
  });
  return response?.reviewTrends ?? { positiveTopics: [], negativeTopics: [] };
}

/** Returns the return topics of the category of `asin`: Amazon has none per product. */
export async function getCategoryReturnTopics(
  amazon: AmazonClient,
  access: AmazonAccess,
  { asin, marketplace }: FeedbackItem,
): Promise<CategoryReturnTopics | undefined> {
  const browseNode = await getFeedback(amazon, access, {
    operationName: 'getItemBrowseNode',
    path: `/items/${encodeURIComponent(asin)}/browseNode`,
    marketplace,
    responseSchema: z.object({ browseNodeId: z.string() }),
  });
  if (!browseNode) {
    return undefined;
  }
  const response = await getFeedback(amazon, access, {
    operationName: 'getBrowseNodeReturnTopics',
    path: `/browseNodes/${encodeURIComponent(browseNode.browseNodeId)}/returns/topics`,
    marketplace,
    responseSchema: returnTopicsResponseSchema,
  });
  if (!response || response.topics.length === 0) {
    return undefined;
  }
  return {
    categoryName: response.displayName,
    topics: response.topics.map(({ topic, browseNodeMetrics }) => ({
      name: topic,
      mentionPercent: browseNodeMetrics.occurrencePercentage.allProducts,
    })),
  };
}
