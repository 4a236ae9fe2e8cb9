import {
  applyAuditBasis,
  fillUnknownFields,
  updateAdditions,
  type AdditionsUpdate,
  type ListingCheck,
  type VariationList,
} from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import type { ProductId } from '@shelfgrade/core/product-id';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';
import type { UserContext } from '../dependencies';
import { findCatalogAccess } from '../seller/access';
import { storeOfferAudit } from '../seller/offerAudits';
import { findOwnListing } from '../seller/ownListing';
import { findStoredBasis, storeBasis } from './auditBases';
import { buildAuditContext } from './auditContext';
import { requireCatalogItem } from './resolveProduct';

const MAX_LISTED_VARIATION_COUNT = 3 * SEARCH_PAGE_SIZE;

/** A product as it is audited. For an own offer, what the seller submitted takes precedence. */
type AuditedProduct = Pick<
  ListingCheck,
  'listing' | 'context' | 'sku' | 'suppressionIssue' | 'additions' | 'failedParts'
>;

/** Throws `sellerLinkRequired` when neither a seller link nor an operator token exists. */
export async function requireCatalogAccess(context: UserContext): Promise<AmazonAccess> {
  const access = await findCatalogAccess(context);
  if (!access) {
    throw new AppError('sellerLinkRequired');
  }
  return access;
}

/** Reads everything that the score of `item` depends on, and stores it for the offer list. */
export async function refreshProduct(
  context: UserContext,
  access: AmazonAccess,
  item: CatalogItem,
  additionsUpdate: AdditionsUpdate = {},
): Promise<AuditedProduct> {
  const { asin, listing } = item;
  const previousBasis = await findStoredBasis(context, item);
  const [ownListing, contextResult] = await Promise.all([
    findOwnListing(context, { asin, marketplace: listing.marketplace }),
    buildAuditContext(context, access, { listing, item, previousContext: previousBasis?.context }),
  ]);
  const additions = updateAdditions(previousBasis?.additions ?? {}, additionsUpdate);
  const catalogBasis = {
    listing: fillUnknownFields(listing, additions),
    context: contextResult.context,
  };
  const basis = ownListing ? applyAuditBasis(ownListing, catalogBasis) : catalogBasis;
  await storeBasis(context, { ...catalogBasis, asin, additions });
  if (ownListing) {
    await storeOfferAudit(context, { ...basis, asin });
  }
  return {
    ...basis,
    sku: ownListing?.sku,
    suppressionIssue: ownListing?.issues.find(({ suppression }) => suppression),
    additions,
    failedParts: contextResult.failedParts,
  };
}

/** Stores the basis that a check of `productId` would, with no job, history entry or points. */
export async function refreshAuditBasis(context: UserContext, productId: ProductId): Promise<void> {
  const access = await requireCatalogAccess(context);
  await refreshProduct(context, access, await requireCatalogItem(context, access, productId));
}

export async function readVariations(
  { amazon }: UserContext,
  access: AmazonAccess,
  { listing, childAsins }: CatalogItem,
): Promise<VariationList> {
  const { marketplace, title } = listing;
  const asins = childAsins.slice(0, MAX_LISTED_VARIATION_COUNT);
  const children: CatalogItem[] = [];
  for (const identifiers of splitIntoBatches(asins, SEARCH_PAGE_SIZE)) {
    const { items } = await searchCatalogItems(amazon, access, {
      marketplace,
      identifiers,
      identifiersType: 'ASIN',
      includedData: ['summaries', 'images'],
    });
    children.push(...items);
  }
  return {
    kind: 'variations',
    marketplace,
    title,
    variationCount: childAsins.length,
    variations: children.map((child) => ({ ...child, title: child.listing.title })),
  };
}
