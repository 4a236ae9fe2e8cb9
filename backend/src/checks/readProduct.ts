import {
  applyAuditBasis,
  fillUnknownFields,
  type AuditBasis,
  type ContextPart,
  type ListingAdditions,
  type VariationList,
} from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import type { ProductId } from '@shelfgrade/core/product-id';
import { runUserTransaction } from '../account/userStore';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import type { UserContext } from '../dependencies';
import { findCatalogAccess } from '../seller/access';
import { findStoredBasis, writeStoredBasis, type StoredBasis } from './auditBases';
import { buildAuditContext } from './auditContext';
import { requireCatalogItem } from './resolveProduct';

const MAX_LISTED_VARIATION_COUNT = 3 * SEARCH_PAGE_SIZE;

/** A product as it is audited. For an own offer, what the seller submitted takes precedence. */
export interface AuditedProduct extends AuditBasis {
  sku?: string;
  storedBasis: StoredBasis;
  failedParts: ContextPart[];
}

/** Throws `sellerLinkRequired` when neither a seller link nor an operator token exists. */
export async function requireCatalogAccess(context: UserContext): Promise<AmazonAccess> {
  const access = await findCatalogAccess(context);
  if (!access) {
    throw new AppError('sellerLinkRequired');
  }
  return access;
}

export async function readProduct(
  context: UserContext,
  access: AmazonAccess,
  item: CatalogItem,
  newAdditions?: ListingAdditions,
): Promise<AuditedProduct> {
  const { asin, listing } = item;
  const previousBasis = await findStoredBasis(context, item);
  const contextResult = await buildAuditContext(context, access, {
    listing,
    item,
    previousContext: previousBasis?.context,
  });
  const additions = newAdditions ?? previousBasis?.additions ?? {};
  const storedBasis = {
    asin,
    additions,
    listing: fillUnknownFields(listing, additions),
    context: contextResult.context,
  };
  return {
    ...applyAuditBasis(storedBasis, storedBasis),
    storedBasis,
    failedParts: contextResult.failedParts,
  };
}

/** Stores the basis that a check of `productId` would, with no job, history entry or points. */
export async function refreshAuditBasis(context: UserContext, productId: ProductId): Promise<void> {
  const access = await requireCatalogAccess(context);
  const product = await readProduct(
    context,
    access,
    await requireCatalogItem(context, access, productId),
  );
  await runUserTransaction(context, (transaction) =>
    writeStoredBasis(context, transaction, product.storedBasis),
  );
}

export async function readVariations(
  { amazon }: UserContext,
  access: AmazonAccess,
  { listing, childAsins }: CatalogItem,
): Promise<VariationList> {
  const { marketplace, title } = listing;
  const asins = childAsins.slice(0, MAX_LISTED_VARIATION_COUNT);
  const children: CatalogItem[] = [];
  for (let startIndex = 0; startIndex < asins.length; startIndex += SEARCH_PAGE_SIZE) {
    const { items } = await searchCatalogItems(amazon, access, {
      marketplace,
      identifiers: asins.slice(startIndex, startIndex + SEARCH_PAGE_SIZE),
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
