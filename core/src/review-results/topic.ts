import { z } from 'zod';
import { failureSchema } from '../errors';
import { listingSchema } from '../listing';
import { asinSchema, marketplaceSchema } from '../marketplaces';
import { actionAreaSchema, aspectIdSchema } from './aspects';

/** Below this many reviews, a single one moves the figures noticeably. */
export const MIN_RELIABLE_REVIEW_COUNT = 30;
/** A month or variant with fewer reviews is marked as uncertain. */
export const MIN_RELIABLE_GROUP_SIZE = 5;

export const textRangeSchema = z.object({ startIndex: z.number(), endIndex: z.number() });

/** Verbatim text. The range is that of the phrase to highlight within `text`. */
export const quoteSchema = textRangeSchema.extend({ text: z.string() });
export type Quote = z.infer<typeof quoteSchema>;

export const actionSchema = z.object({ area: actionAreaSchema, text: z.string() });

/** What a review topic, one of Amazon's topics and a return cause have in common. */
export const namedTopicSchema = z.object({
  id: z.string(),
  /** The topic in the words of its source. */
  label: z.string(),
  aspectId: aspectIdSchema.optional(),
  /** Written by the model, as is `action`. */
  name: z.string().optional(),
  action: actionSchema.optional(),
  /** The words of the listing that this complaint contradicts. */
  disputedPromise: z
    .object({ field: z.enum(['title', 'highlights', 'bullets', 'description']), text: z.string() })
    .optional(),
});
export type NamedTopic = z.infer<typeof namedTopicSchema>;
export type DisputedPromise = NonNullable<NamedTopic['disputedPromise']>;

/** The fields that the output of every review job has. */
export const reviewResultSchema = z.object({
  product: z
    .object({
      asin: asinSchema,
      marketplace: marketplaceSchema,
      listing: listingSchema,
      imageUrl: z.string().optional(),
    })
    .optional(),
  /** Why Amazon's data about the requested product is missing. */
  productFailure: failureSchema.optional(),
  hasAiContent: z.boolean(),
  /** Why the model's part is missing. */
  aiFailure: failureSchema.optional(),
});
export type ReviewResult = z.infer<typeof reviewResultSchema>;
export type ReviewedProduct = NonNullable<ReviewResult['product']>;
