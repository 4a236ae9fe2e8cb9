import { z } from 'zod';
import { mainImageMeasurementsSchema } from '../audit';
import { documentIdSchema } from '../ids';
import type { JobContract } from '../jobs';
import { MAX_TEXT_LENGTH } from '../limits';
import { listingSchema } from '../listing';
import { marketplaceSchema } from '../marketplaces';

const cutOutWarningSchema = z.enum(['uncertainMask', 'productCropped', 'lowResolution']);
export type CutOutWarning = z.infer<typeof cutOutWarningSchema>;

const productImageSchema = z.object({
  role: z.enum(['main', 'closeUp', 'feature']),
  photoId: z.string(),
});
export type ProductImage = z.infer<typeof productImageSchema>;

const studioInputSchema = z.strictObject({ photoId: documentIdSchema });
const studioResultSchema = z.object({
  sourcePhotoId: z.string(),
  mainPhotoId: z.string(),
  /** Includes the main image. */
  images: z.array(productImageSchema),
  mainImage: mainImageMeasurementsSchema,
  warnings: z.array(cutOutWarningSchema),
});
export type StudioResult = z.infer<typeof studioResultSchema>;

export const imageStudioContract: JobContract<z.infer<typeof studioInputSchema>, StudioResult> = {
  kind: 'imageStudio',
  inputSchema: studioInputSchema,
  outputSchema: studioResultSchema,
};

export const PRODUCT_FACT_NAMES = ['brand', 'material', 'size', 'details'] as const;
export const productFactsSchema = z.partialRecord(
  z.enum(PRODUCT_FACT_NAMES),
  z.string().max(MAX_TEXT_LENGTH),
);
export type ProductFacts = z.infer<typeof productFactsSchema>;

/** What buyers need to know and a photo may not show. */
export const missingFactSchema = z.enum([
  'brand',
  'material',
  'size',
  'contents',
  'care',
  'compatibility',
  'power',
  'ingredients',
  'ageRange',
]);

const photoListingInputSchema = studioInputSchema.extend({
  marketplace: marketplaceSchema,
  facts: productFactsSchema,
});
export type PhotoListingInput = z.infer<typeof photoListingInputSchema>;

const photoListingSchema = studioResultSchema.extend({
  listing: listingSchema,
  facts: productFactsSchema,
  missingFacts: z.array(missingFactSchema),
});
export type PhotoListing = z.infer<typeof photoListingSchema>;

/** In the order in which they run. */
export const PHOTO_LISTING_STAGES = ['cutOut', 'text', 'images'] as const;

export const photoListingContract: JobContract<PhotoListingInput, PhotoListing> = {
  kind: 'photoListing',
  inputSchema: photoListingInputSchema,
  outputSchema: photoListingSchema,
};
