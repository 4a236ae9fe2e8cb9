import { findMarketplaceById, type Marketplace } from '@shelfgrade/core/marketplaces';
import { Hono, type MiddlewareHandler } from 'hono';
import {
  findSampleProduct,
  findSampleText,
  NICHE_IDS,
  NICHES,
  type SampleProduct,
} from '../../seed/catalog';
import { NICHE_FEEDBACK, type SampleFeedbackTopic } from '../../seed/reviews/feedbackTopics';
import { respondWithError } from '../faults';

const FEEDBACK_PATH = '/amazon/api/customerFeedback/2024-06-01';
const COUNTRY_CODES: Partial<Record<Marketplace, string>> = {
  UK: 'GB',
  DE: 'DE',
  FR: 'FR',
  IT: 'IT',
  ES: 'ES',
};
const TREND_MONTH_COUNT = 6;

interface FeedbackEnvironment {
  Variables: {
    marketplace: Marketplace;
    /** The fields that every topic and trend response has. */
    scope: object;
    product: SampleProduct;
    itemName: string;
  };
}

/** Returns the range of `monthCount` months that starts `monthOffset` months from this one. */
function createDateRange(monthOffset: number, monthCount: number): object {
  const now = new Date();
  const getMonthStartMs = (offset: number): number =>
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + offset);
  return {
    startDate: new Date(getMonthStartMs(monthOffset)).toISOString(),
    endDate: new Date(getMonthStartMs(monthOffset + monthCount) - 1).toISOString(),
  };
}

function createTopicLists(
  product: SampleProduct,
  createEntry: (topic: SampleFeedbackTopic, reviewCount: number) => object,
): object {
  const { reviewTopics = [], reviewCount = 0 } = NICHE_FEEDBACK[product.nicheId] ?? {};
  const createList = (sign: number): object[] | undefined => {
    const topics = reviewTopics.filter((topic) => Math.sign(topic.starRatingImpact) === sign);
    return topics.length > 0 ? topics.map((topic) => createEntry(topic, reviewCount)) : undefined;
  };
  return { positiveTopics: createList(1), negativeTopics: createList(-1) };
}

function createTopic(topic: SampleFeedbackTopic, reviewCount: number): object {
  return {
    topic: topic.name.en,
    asinMetrics: {
      numberOfMentions: Math.round((reviewCount * topic.mentionPercent) / 100),
      occurrencePercentage: topic.mentionPercent,
      starRatingImpact: topic.starRatingImpact,
    },
    reviewSnippets: [topic.snippet.en],
  };
}

function createTrend(topic: SampleFeedbackTopic): object {
  return {
    topic: topic.name.en,
    trendMetrics: Array.from({ length: TREND_MONTH_COUNT }, (_, monthIndex) => ({
      dateRange: createDateRange(monthIndex - TREND_MONTH_COUNT, 1),
      asinMetrics: {
        occurrencePercentage:
          topic.mentionPercent +
          topic.monthlyChangePercent * (monthIndex - (TREND_MONTH_COUNT - 1) / 2),
      },
    })),
  };
}

const resolveMarketplace: MiddlewareHandler<FeedbackEnvironment> = async (context, next) => {
  const { marketplaceId = '' } = context.req.query();
  const marketplace = findMarketplaceById(marketplaceId);
  const countryCode = marketplace && COUNTRY_CODES[marketplace];
  if (!marketplace || !countryCode) {
    return respondWithError(context, 400, 'InvalidInput', 'Unsupported marketplaceId.');
  }
  context.set('marketplace', marketplace);
  context.set('scope', {
    marketplaceId,
    countryCode,
    dateRange: createDateRange(-TREND_MONTH_COUNT, TREND_MONTH_COUNT),
  });
  return next();
};

const resolveProduct: MiddlewareHandler<FeedbackEnvironment> = async (context, next) => {
  const product = findSampleProduct(context.req.param('asin') ?? '');
  const text = product && findSampleText(product, context.var.marketplace);
  if (!product || !text) {
    return respondWithError(context, 404, 'NotFound', 'The requested ASIN was not found.');
  }
  if (product.childAsins || !NICHE_FEEDBACK[product.nicheId]) {
    return context.body(null, 204);
  }
  context.set('product', product);
  context.set('itemName', text.title);
  return next();
};

export function createFeedbackRoutes(): Hono<FeedbackEnvironment> {
  return new Hono<FeedbackEnvironment>()
    .use(`${FEEDBACK_PATH}/*`, resolveMarketplace)
    .use(`${FEEDBACK_PATH}/items/:asin/*`, resolveProduct)
    .get(`${FEEDBACK_PATH}/items/:asin/reviews/topics`, (context) => {
      if (!['MENTIONS', 'STAR_RATING_IMPACT'].includes(context.req.query('sortBy') ?? '')) {
        return respondWithError(context, 400, 'InvalidInput', 'Missing or invalid sortBy.');
      }
      const { scope, product, itemName } = context.var;
      return context.json({
        ...scope,
        asin: product.asin,
        itemName,
        topics: createTopicLists(product, createTopic),
      });
    })
    .get(`${FEEDBACK_PATH}/items/:asin/reviews/trends`, (context) => {
      const { scope, product, itemName } = context.var;
      return context.json({
        ...scope,
        asin: product.asin,
        itemName,
        reviewTrends: createTopicLists(product, createTrend),
      });
    })
    .get(`${FEEDBACK_PATH}/items/:asin/browseNode`, (context) => {
      const { browseNodeId, vocabulary } = NICHES[context.var.product.nicheId];
      return context.json({ browseNodeId, displayName: vocabulary.en.browsePath.at(-1) });
    })
    .get(`${FEEDBACK_PATH}/browseNodes/:browseNodeId/returns/topics`, (context) => {
      const browseNodeId = context.req.param('browseNodeId');
      const nicheId = NICHE_IDS.find((id) => NICHES[id].browseNodeId === browseNodeId);
      if (!nicheId) {
        return respondWithError(context, 404, 'NotFound', 'The browse node was not found.');
      }
      return context.json({
        ...context.var.scope,
        browseNodeId,
        displayName: NICHES[nicheId].vocabulary.en.browsePath.at(-1),
        topics: (NICHE_FEEDBACK[nicheId]?.returnTopics ?? []).map(({ name, mentionPercent }) => ({
          topic: name.en,
          browseNodeMetrics: { occurrencePercentage: { allProducts: mentionPercent } },
        })),
      });
    });
}
