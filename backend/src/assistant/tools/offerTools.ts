import { shortenTitle, type DataSource, type OfferProfit } from '@shelfgrade/core/assistant';
import { costSchema } from '@shelfgrade/core/fees';
import { MARKETPLACE_DETAILS, marketplaceSchema } from '@shelfgrade/core/marketplaces';
import {
  getDailyUnitCount,
  groupOffersByProduct,
  MAX_OFFER_SEARCH_LENGTH,
  searchProducts,
  type Offer,
} from '@shelfgrade/core/seller';
import { z } from 'zod';
import { listOfferProfits, sortByRevenue } from '../offerProfits';
import { readChecks, readOffers } from '../sellerData';
import { defineTool, MAX_RESULT_ROW_COUNT, toPercent } from './defineTool';

const MAX_RULE_COUNT = 3;

const offerOrderSchema = z.enum(['bestSelling', 'mostToImprove', 'lowestStock']);
const offerFilterSchema = z.strictObject({
  marketplace: marketplaceSchema.optional(),
  searchText: z
    .string()
    .max(MAX_OFFER_SEARCH_LENGTH)
    .default('')
    .describe('A SKU, an ASIN, or words of the title in the language of its marketplace.'),
});

/** Matches each offer on its own, so that a SKU does not bring the other offers of its ASIN. */
function searchOffers(offers: Offer[], searchText: string): Offer[] {
  return searchProducts(
    offers.map((offer) => ({ key: offer.sku, offers: [offer] })),
    searchText,
  ).flatMap((product) => product.offers);
}

function sortOffers(matches: Offer[], order: z.infer<typeof offerOrderSchema>): Offer[] {
  const getStockKey = ({ stockCount }: Offer): number => stockCount ?? Number.MAX_SAFE_INTEGER;
  switch (order) {
    case 'bestSelling':
      return sortByRevenue(matches);
    case 'lowestStock':
      return matches.toSorted((first, second) => getStockKey(first) - getStockKey(second));
    case 'mostToImprove':
      return groupOffersByProduct(matches).flatMap((product) => product.offers);
  }
}

function describeOffer(offer: Offer): object {
  const { sku, asin, marketplace, title, price, stockCount, inboundCount, sales, audit } = offer;
  const dailyUnitCount = getDailyUnitCount(offer);
  return {
    sku,
    asin,
    marketplace,
    productName: shortenTitle(title),
    currency: MARKETPLACE_DETAILS[marketplace].currency,
    price,
    stockCount,
    inboundCount,
    last30Days: sales,
    unitsPerDay: dailyUnitCount && Number(dailyUnitCount.toFixed(1)),
    score: audit?.score,
    brokenRules: audit?.ruleIds.slice(0, MAX_RULE_COUNT),
  };
}

const listOffersTool = defineTool({
  name: 'list_offers',
  description: `At most ${MAX_RESULT_ROW_COUNT} of the seller's own offers, with price, stock, 30-day sales and listing score out of 100.`,
  inputSchema: offerFilterSchema.extend({ order: offerOrderSchema }),
  run: async (context, { marketplace, searchText, order }) => {
    const { offers, source } = await readOffers(context, marketplace);
    const matches = sortOffers(searchOffers(offers, searchText), order);
    return {
      result: {
        totalCount: matches.length,
        offers: matches.slice(0, MAX_RESULT_ROW_COUNT).map(describeOffer),
      },
      sources: [source],
    };
  },
});

function describeProfit({ thumbnailUrl, estimate, ...offer }: OfferProfit): object {
  if ('missingInput' in estimate) {
    return { ...offer, ...estimate };
  }
  const { marginRatio, ...amounts } = estimate;
  return { ...offer, ...amounts, marginPercent: toPercent(marginRatio) };
}

const getProfitTool = defineTool({
  name: 'get_profit_per_unit',
  description:
    "Amazon's fees, profit, margin and break-even price per unit of the best-selling offers that match. The seller enters a missing unit cost under Charts in the assistant's full screen.",
  inputSchema: offerFilterSchema.extend({
    price: costSchema
      .optional()
      .describe('Only for a what-if question: replaces the current price.'),
    unitCost: costSchema
      .optional()
      .describe('Only when the seller states one: replaces the stored cost.'),
  }),
  run: async (context, { marketplace, searchText, ...assumptions }) => {
    const { offers, source } = await readOffers(context, marketplace);
    const profits = await listOfferProfits(context, searchOffers(offers, searchText), assumptions);
    const missingInputs = profits.flatMap(({ estimate }) =>
      'missingInput' in estimate ? estimate.missingInput : [],
    );
    const estimateSources: DataSource[] = [
      { kind: 'fees', isMissing: missingInputs.includes('feeRates') },
      { kind: 'unitCosts', isMissing: missingInputs.includes('unitCost') },
    ];
    return {
      result: { offers: profits.map(describeProfit) },
      sources: profits.length > 0 ? [source, ...estimateSources] : [source],
    };
  },
});

const listChecksTool = defineTool({
  name: 'list_checks',
  description:
    "The seller's latest listing checks, with score and top findings. They may be of competitors' products.",
  inputSchema: z.strictObject({}),
  run: async (context) => {
    const { checks, source } = await readChecks(context, MAX_RESULT_ROW_COUNT);
    const rows = checks.map(({ productKey, jobId, title, checkedAtMs, ...check }) => ({
      ...check,
      productName: shortenTitle(title),
      checkedAt: new Date(checkedAtMs).toISOString(),
    }));
    return { result: { checks: rows }, sources: [source] };
  },
});

export const offerTools = [listOffersTool, getProfitTool, listChecksTool];
