import { z } from 'zod';
import { categoryRatiosSchema, RULE_IDS } from '../audit';
import { getAmountSortKey, MARKETPLACE_DETAILS, marketplaceSchema } from '../marketplaces';
import { offerSalesSchema, SALES_PERIOD_DAY_COUNT } from './sales';

const offerAuditSchema = z.object({
  score: z.number(),
  categoryRatios: categoryRatiosSchema,
  /** The rules with a finding, most valuable first. After a release removes a rule, the next sync restores them. */
  ruleIds: z.array(z.enum(RULE_IDS)).catch([]),
  /** True until competitors, the main image and reviews have been read for the product. */
  isProvisional: z.boolean(),
  /** When they were last read. */
  checkedAtMs: z.number().optional(),
  /** Measured over the categories that were assessed both times. */
  lastChange: z.object({ points: z.number(), changedAtMs: z.number() }).optional(),
});
export type OfferAudit = z.infer<typeof offerAuditSchema>;

/** One SKU on one marketplace. An undefined field is unknown. */
export const offerSchema = z.object({
  sku: z.string(),
  marketplace: marketplaceSchema,
  asin: z.string().optional(),
  /** The SKU where Amazon returns no title. */
  title: z.string(),
  /** False when the catalogue lacks the ASIN, so that a listing check would fail. */
  isInCatalog: z.boolean(),
  brand: z.string().optional(),
  mainSearchTerm: z.string().optional(),
  thumbnailUrl: z.string().optional(),
  productType: z.string().optional(),
  price: z.number().optional(),
  fulfilmentChannel: z.enum(['fba', 'merchant']),
  stockCount: z.number().optional(),
  inboundCount: z.number().optional(),
  packageDimensionsCm: z.tuple([z.number(), z.number(), z.number()]).optional(),
  packageWeightG: z.number().optional(),
  sales: offerSalesSchema.optional(),
  audit: offerAuditSchema.optional(),
});
export type Offer = z.infer<typeof offerSchema>;

export function getDailyUnitCount({ sales }: Offer): number | undefined {
  return sales && sales.unitCount / SALES_PERIOD_DAY_COUNT;
}

/** Orders offers of different currencies by revenue. It is approximate: never show it. */
export function getRevenueSortKey({ sales, marketplace }: Offer): number {
  return getAmountSortKey(sales?.revenue ?? 0, MARKETPLACE_DETAILS[marketplace].currency);
}
