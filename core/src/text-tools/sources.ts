import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits';
import { marketplaceSchema } from '../marketplaces';
import { productIdSchema, productReferenceSchema } from '../product-id';

/** A live listing, or text that the seller pasted. */
export const textSourceSchema = z.discriminatedUnion('source', [
  z.strictObject({ source: z.literal('amazon'), product: productReferenceSchema }),
  z.strictObject({
    source: z.literal('text'),
    marketplace: marketplaceSchema,
    text: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  }),
]);
export type TextSource = z.infer<typeof textSourceSchema>;

export const productSummarySchema = productIdSchema.extend({
  /** Undefined when the catalogue could not be read. */
  title: z.string().optional(),
  thumbnailUrl: z.string().optional(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;
