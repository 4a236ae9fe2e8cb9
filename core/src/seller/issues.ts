import { z } from 'zod';
import { marketplaceSchema } from '../marketplaces';

export const listingIssueSchema = z.object({
  code: z.string().optional(),
  /** Amazon's own explanation. */
  message: z.string(),
  severity: z.enum(['error', 'warning', 'info']),
  attributeNames: z.array(z.string()),
  categories: z.array(z.string()),
  /** Set while Amazon hides the offer because of this issue. */
  suppression: z.enum(['searchSuppressed', 'listingSuppressed', 'removed']).optional(),
});
export type ListingIssue = z.infer<typeof listingIssueSchema>;

export const offerIssueSchema = listingIssueSchema.extend({
  sku: z.string(),
  marketplace: marketplaceSchema,
  asin: z.string().optional(),
  title: z.string(),
  thumbnailUrl: z.string().optional(),
});
export type OfferIssue = z.infer<typeof offerIssueSchema>;

type IssueTopic =
  | 'image'
  | 'text'
  | 'safety'
  | 'price'
  | 'approval'
  | 'missingAttribute'
  | 'invalidAttribute'
  | 'other';

/** Matched against attribute names and categories in this order; messages vary by language. */
const TOPIC_PATTERNS: [IssueTopic, RegExp][] = [
  ['safety', /^(gpsr_|dsa_|compliance_media)/],
  ['image', /image_locator|_IMAGE$/],
  ['text', /^(item_name|title_differentiation|bullet_point|product_description|generic_keyword)$/],
  ['price', /^(purchasable_offer|list_price)$|_PRICE$/],
  ['approval', /^QUALIFICATION_REQUIRED$/],
  ['missingAttribute', /^MISSING_ATTRIBUTE$/],
  ['invalidAttribute', /^INVALID_ATTRIBUTE$/],
];

export function getIssueTopic({
  attributeNames,
  categories,
}: Pick<ListingIssue, 'attributeNames' | 'categories'>): IssueTopic {
  const names = [...attributeNames, ...categories];
  return (
    TOPIC_PATTERNS.find(([, pattern]) => names.some((name) => pattern.test(name)))?.[0] ?? 'other'
  );
}

function getIssuePriority({ suppression, severity }: ListingIssue): number {
  return suppression ? 2 : Number(severity === 'error');
}

/** Orders issues that hide an offer first, then other errors, then warnings. */
export function compareIssues(first: ListingIssue, second: ListingIssue): number {
  return getIssuePriority(second) - getIssuePriority(first);
}
