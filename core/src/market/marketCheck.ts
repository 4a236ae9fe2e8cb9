import { z } from 'zod';
import { failureSchema } from '../errors';
import { feeCategoryIdSchema, packageSizeSchema } from '../fees';
import { documentIdSchema } from '../ids';
import type { JobContract } from '../jobs';
import { MAX_TEXT_LENGTH } from '../limits';
import { MARKETPLACES, marketplaceSchema } from '../marketplaces';

const marketCheckInputSchema = z
  .strictObject({
    text: z.string().trim().max(MAX_TEXT_LENGTH),
    photoId: documentIdSchema.optional(),
    marketplaces: z.array(marketplaceSchema).min(1).max(MARKETPLACES.length),
  })
  .refine(
    ({ text, photoId }) => text !== '' || photoId !== undefined,
    'text or photoId is required',
  )
  .refine(
    ({ marketplaces }) => new Set(marketplaces).size === marketplaces.length,
    'marketplaces must be unique',
  );
export type MarketCheckInput = z.infer<typeof marketCheckInputSchema>;

export const DEMAND_LEVELS = ['low', 'medium', 'high'] as const;
export const demandLevelSchema = z.enum(DEMAND_LEVELS);
export type DemandLevel = z.infer<typeof demandLevelSchema>;

const demandSchema = z.object({
  level: demandLevelSchema,
  /** Undefined for a model's estimate. */
  basis: z
    .object({
      medianRank: z.number(),
      productCount: z.number(),
      department: z.string(),
      maxHighRank: z.number(),
      maxMediumRank: z.number(),
    })
    .optional(),
});
export type Demand = z.infer<typeof demandSchema>;

const priceBandSchema = z.object({
  low: z.number(),
  typical: z.number(),
  high: z.number(),
  /** Undefined for a model's estimate. */
  offerCount: z.number().optional(),
});
export type PriceBand = z.infer<typeof priceBandSchema>;

/** FBA at the typical price. */
const feeEstimateSchema = z.object({
  vat: z.number(),
  sellingFees: z.number(),
  fbaFees: z.number(),
  totalFees: z.number(),
  /** What remains for the unit's cost and profit. */
  netProceeds: z.number(),
});
export type FeeEstimate = z.infer<typeof feeEstimateSchema>;

const comparableProductSchema = z.object({
  asin: z.string(),
  title: z.string(),
  thumbnailUrl: z.string().optional(),
  salesRank: z.number().optional(),
  price: z.number().optional(),
});

const marketAssessmentSchema = z.object({
  status: z.literal('assessed'),
  marketplace: marketplaceSchema,
  searchTerm: z.string(),
  demand: demandSchema.optional(),
  priceBand: priceBandSchema.optional(),
  categoryId: feeCategoryIdSchema,
  packageSize: packageSizeSchema.optional(),
  fees: feeEstimateSchema.optional(),
  comparables: z.array(comparableProductSchema),
});
export type MarketAssessment = z.infer<typeof marketAssessmentSchema>;

const marketResultSchema = z.discriminatedUnion('status', [
  marketAssessmentSchema,
  z.object({
    status: z.literal('noMatches'),
    marketplace: marketplaceSchema,
    searchTerm: z.string(),
  }),
  z.object({ status: z.literal('failed'), marketplace: marketplaceSchema, failure: failureSchema }),
]);
export type MarketResult = z.infer<typeof marketResultSchema>;

const marketCheckOutputSchema = z.object({
  productName: z.string(),
  /** False when the model was unavailable and the seller's text was searched as typed. */
  isAiIdentified: z.boolean(),
  /** `ai` means that the user has no catalogue access, so demand and prices are the model's. */
  source: z.enum(['amazon', 'ai']),
  results: z.array(marketResultSchema),
});
export type MarketCheckOutput = z.infer<typeof marketCheckOutputSchema>;

export const MARKET_CHECK_STAGES = ['identifying', 'searching', 'pricing'] as const;

export const marketCheckContract: JobContract<MarketCheckInput, MarketCheckOutput> = {
  kind: 'marketCheck',
  inputSchema: marketCheckInputSchema,
  outputSchema: marketCheckOutputSchema,
};
