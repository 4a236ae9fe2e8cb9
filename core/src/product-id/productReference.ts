import { z } from 'zod';
import {
  asinSchema,
  MARKETPLACE_DETAILS,
  marketplaceSchema,
  type Marketplace,
} from '../marketplaces';
import { parseProductInput } from './parseProductInput';

const MAX_SHORT_LINK_LENGTH = 100;

export const productIdSchema = z.strictObject({ asin: asinSchema, marketplace: marketplaceSchema });
export type ProductId = z.infer<typeof productIdSchema>;

/** True only for the exact form that `parseProductInput` returns: HTTPS, Amazon's host, a token. */
function isShortLink(url: string): boolean {
  const input = parseProductInput(url);
  return input.kind === 'shortLink' && input.url === url;
}

/** A product as the seller named it. Only the server can resolve a short link. */
export const productReferenceSchema = z.union([
  productIdSchema,
  z.strictObject({
    shortLinkUrl: z.string().max(MAX_SHORT_LINK_LENGTH).refine(isShortLink),
    /** Applies when the link leads to a store outside the supported marketplaces. */
    marketplace: marketplaceSchema,
  }),
]);
export type ProductReference = z.infer<typeof productReferenceSchema>;

/** Returns undefined when `text` holds no product ID. */
export function parseProductReference(
  text: string,
  marketplace: Marketplace,
): ProductReference | undefined {
  const input = parseProductInput(text);
  switch (input.kind) {
    case 'asin':
      return { asin: input.asin, marketplace };
    case 'shortLink':
      return { shortLinkUrl: input.url, marketplace };
    case 'invalid':
      return undefined;
  }
}

/** Returns the ASIN or the short link, which names a job until the product's title is known. */
export function formatProductReference(reference: ProductReference): string {
  return 'asin' in reference ? reference.asin : reference.shortLinkUrl;
}

export function getProductUrl({ asin, marketplace }: ProductId): string {
  return `https://www.${MARKETPLACE_DETAILS[marketplace].domain}/dp/${asin}`;
}
