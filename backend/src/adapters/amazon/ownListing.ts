import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import type { ListingIssue, Offer } from '@shelfgrade/core/seller';
import { z } from 'zod';
import { attributesSchema, type Attributes } from './attributes';

const MERCHANT_CHANNEL_CODE = 'DEFAULT';
const SEVERITIES: Partial<Record<string, ListingIssue['severity']>> = {
  ERROR: 'error',
  INFO: 'info',
};
/** Most severe first. ATTRIBUTE_SUPPRESSED is absent because it rejects only one value. */
const SUPPRESSIONS: [string, ListingIssue['suppression']][] = [
  ['CATALOG_ITEM_REMOVED', 'removed'],
  ['LISTING_SUPPRESSED', 'listingSuppressed'],
  ['SEARCH_SUPPRESSED', 'searchSuppressed'],
];

export const rawIssueSchema = z.object({
  code: z.string().nullish(),
  message: z.string(),
  severity: z.string(),
  attributeNames: z.array(z.string()).default([]),
  categories: z.array(z.string()).default([]),
  enforcements: z
    .object({
      actions: z.array(z.object({ action: z.string() })),
      exemption: z.object({ status: z.string() }),
    })
    .optional(),
});

export const rawListingSchema = z.object({
  sku: z.string(),
  summaries: z
    .array(
      z.object({
        marketplaceId: z.string(),
        asin: z.string().optional(),
        productType: z.string().optional(),
        status: z.array(z.string()).default([]),
        itemName: z.string().optional(),
        mainImage: z.object({ link: z.string() }).optional(),
      }),
    )
    .default([]),
  attributes: attributesSchema.default({}),
  issues: z.array(rawIssueSchema).optional(),
  offers: z
    .array(
      z.object({
        marketplaceId: z.string(),
        offerType: z.string(),
        price: z.object({ amount: z.coerce.number() }),
      }),
    )
    .default([]),
  fulfillmentAvailability: z
    .array(z.object({ fulfillmentChannelCode: z.string(), quantity: z.number().optional() }))
    .default([]),
  relationships: z
    .array(
      z.object({
        relationships: z.array(
          z.object({ type: z.string(), childSkus: z.array(z.string()).default([]) }),
        ),
      }),
    )
    .default([]),
});

/** One SKU on one marketplace, as its seller sees it. An undefined field is unknown. */
export interface OwnListing {
  sku: string;
  marketplace: Marketplace;
  asin?: string;
  title?: string;
  productType?: string;
  thumbnailUrl?: string;
  price?: number;
  /** Also false for a sold-out offer and for a variation parent. */
  isBuyable: boolean;
  isVariationParent: boolean;
  fulfilmentChannel?: Offer['fulfilmentChannel'];
  merchantQuantity?: number;
  /** The seller's submission in every language, which may differ from the catalogue. */
  attributes: Attributes;
  issues?: ListingIssue[];
}

export function toListingIssue({
  code,
  message,
  severity,
  attributeNames,
  categories,
  enforcements,
}: z.infer<typeof rawIssueSchema>): ListingIssue {
  const enforcedActions =
    enforcements?.exemption.status === 'NOT_EXEMPT'
      ? enforcements.actions.map(({ action }) => action)
      : [];
  return {
    code: code ?? undefined,
    message,
    severity: SEVERITIES[severity] ?? 'warning',
    attributeNames,
    categories,
    suppression: SUPPRESSIONS.find(([action]) => enforcedActions.includes(action))?.[1],
  };
}

export function toOwnListing(
  raw: z.infer<typeof rawListingSchema>,
  marketplace: Marketplace,
): OwnListing {
  const { id } = MARKETPLACE_DETAILS[marketplace];
  const summary = raw.summaries.find(({ marketplaceId }) => marketplaceId === id);
  const channels = raw.fulfillmentAvailability;
  const isFba = channels.some(
    (channel) => channel.fulfillmentChannelCode !== MERCHANT_CHANNEL_CODE,
  );
  const merchantChannel = isFba ? undefined : channels[0];
  return {
    sku: raw.sku,
    marketplace,
    asin: summary?.asin,
    title: summary?.itemName,
    productType: summary?.productType,
    thumbnailUrl: summary?.mainImage?.link,
    price: raw.offers.find(
      ({ marketplaceId, offerType }) => marketplaceId === id && offerType === 'B2C',
    )?.price.amount,
    isBuyable: summary?.status.includes('BUYABLE') ?? false,
    isVariationParent: raw.relationships
      .flatMap(({ relationships }) => relationships)
      .some(({ type, childSkus }) => type === 'VARIATION' && childSkus.length > 0),
    fulfilmentChannel: isFba ? 'fba' : merchantChannel && 'merchant',
    merchantQuantity: merchantChannel?.quantity,
    attributes: raw.attributes,
    issues: raw.issues?.map(toListingIssue),
  };
}
