import { z } from 'zod';
import { auditResultSchema } from '../audit';
import { documentIdSchema } from '../ids';
import type { JobContract } from '../jobs';
import { listingSchema } from '../listing';
import { asinSchema, marketplaceSchema } from '../marketplaces';
import { productReferenceSchema } from '../product-id';
import { listingIssueSchema } from '../seller';
import { additionsUpdateSchema, auditBasisSchema, listingAdditionsSchema } from './auditBasis';
import { checkChangesSchema, checkEntrySchema } from './checkHistory';

const titledListingSchema = listingSchema.refine(({ title }) => title.trim() !== '');

const listingCheckInputSchema = z.discriminatedUnion('source', [
  additionsUpdateSchema.extend({ source: z.literal('amazon'), product: productReferenceSchema }),
  z.strictObject({
    source: z.literal('text'),
    listing: titledListingSchema,
    /** Continues the history of this check of pasted text, even under a new title. */
    previousJobId: documentIdSchema.optional(),
  }),
]);
export type ListingCheckInput = z.infer<typeof listingCheckInputSchema>;

const contextPartSchema = z.enum(['competitorTerms', 'mainImage', 'reviewTopics']);
export type ContextPart = z.infer<typeof contextPartSchema>;

const listingCheckSchema = auditBasisSchema.extend({
  kind: z.literal('audit'),
  productKey: z.string(),
  /** Undefined for pasted text. */
  asin: asinSchema.optional(),
  /** Defined for the linked seller's own offer. */
  sku: z.string().optional(),
  /** The issue for which Amazon hides that offer. */
  suppressionIssue: listingIssueSchema.optional(),
  thumbnailUrl: z.string().optional(),
  additions: listingAdditionsSchema,
  /** The parts of `context` that Amazon failed to send for this check. */
  failedParts: z.array(contextPartSchema),
  result: auditResultSchema,
  checkedAtMs: z.number(),
  /** Oldest first; the last entry is this check. */
  history: z.array(checkEntrySchema.pick({ jobId: true, checkedAtMs: true, score: true })),
  changes: checkChangesSchema.optional(),
});
export type ListingCheck = z.infer<typeof listingCheckSchema>;

const variationListSchema = z.object({
  kind: z.literal('variations'),
  marketplace: marketplaceSchema,
  title: z.string(),
  variationCount: z.int(),
  variations: z.array(
    z.object({
      asin: asinSchema,
      title: z.string(),
      color: z.string().optional(),
      size: z.string().optional(),
      thumbnailUrl: z.string().optional(),
    }),
  ),
});
export type VariationList = z.infer<typeof variationListSchema>;

export const listingCheckContract: JobContract<ListingCheckInput, ListingCheck | VariationList> = {
  kind: 'listingCheck',
  inputSchema: listingCheckInputSchema,
  outputSchema: z.discriminatedUnion('kind', [listingCheckSchema, variationListSchema]),
};

const listingRewriteInputSchema = z.strictObject({
  /** Names the editor's draft that the rewrite belongs to. */
  productKey: documentIdSchema,
  listing: titledListingSchema,
  context: auditBasisSchema.shape.context,
});
type ListingRewriteInput = z.infer<typeof listingRewriteInputSchema>;

const listingRewriteSchema = listingRewriteInputSchema.extend({ rewrittenListing: listingSchema });
export type ListingRewrite = z.infer<typeof listingRewriteSchema>;

export const listingRewriteContract: JobContract<ListingRewriteInput, ListingRewrite> = {
  kind: 'listingRewrite',
  inputSchema: listingRewriteInputSchema,
  outputSchema: listingRewriteSchema,
};
