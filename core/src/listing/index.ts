import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits';
import { marketplaceSchema } from '../marketplaces';

export const MAX_LISTING_BULLET_COUNT = 30;

const fieldSchema = z.string().max(MAX_TEXT_LENGTH);

/** An undefined field is unknown; '' and [] are empty. */
export const listingSchema = z.strictObject({
  marketplace: marketplaceSchema,
  title: fieldSchema,
  brand: fieldSchema.optional(),
  category: fieldSchema.optional(),
  highlights: fieldSchema.optional(),
  bullets: z.array(fieldSchema).max(MAX_LISTING_BULLET_COUNT).optional(),
  description: fieldSchema.optional(),
  searchTerms: fieldSchema.optional(),
  imageCount: z.int().min(0).optional(),
  rating: z.number().min(0).max(5).optional(),
  reviewCount: z.int().min(0).optional(),
});
export type Listing = z.infer<typeof listingSchema>;
