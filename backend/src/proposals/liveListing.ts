import { TEXT_FIELDS, type TextField } from '@shelfgrade/core/audit';
import { applyAuditBasis, type AuditBasis } from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import { unitCostKeySchema } from '@shelfgrade/core/fees';
import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { getFieldTexts } from '@shelfgrade/core/proposals';
import { z } from 'zod';
import { getCatalogItem } from '../adapters/amazon/catalog';
import { getListingsItem } from '../adapters/amazon/listings';
import type { OwnListing } from '../adapters/amazon/ownListing';
import { findStoredBasis } from '../checks/auditBases';
import type { SellerContext } from '../seller/access';
import { toSubmission } from '../seller/ownListing';
import { getSubmittedTexts } from './listingAttributes';

export const offerKeySchema = z.strictObject({
  sku: unitCostKeySchema.shape.sku,
  marketplace: marketplaceSchema,
});
type OfferKey = z.infer<typeof offerKeySchema>;

export interface LiveListing {
  ownListing: OwnListing;
  /** What a listing check of this offer would audit. */
  basis: AuditBasis;
  /** The fields whose current text is known, and can therefore be replaced and restored. */
  editableFields: TextField[];
}

/** Throws `offerNotFound` unless the seller has this SKU on this marketplace. */
export async function readOwnListing(
  { amazon, access, marketplaces }: SellerContext,
  { sku, marketplace }: OfferKey,
): Promise<OwnListing> {
  const listing =
    marketplaces.includes(marketplace) &&
    (await getListingsItem(amazon, access, { sku, marketplace }));
  if (!listing) {
    throw new AppError('offerNotFound', { sku });
  }
  return listing;
}

function isEditable(ownListing: OwnListing, { listing }: AuditBasis, field: TextField): boolean {
  if (getSubmittedTexts(ownListing, field).length > 0) {
    return true;
  }
  // An absent field is empty only for the listing's author, and only if the catalogue agrees. The
  // catalogue may withhold a description.
  const isAuthor = getSubmittedTexts(ownListing, 'title').length > 0;
  return isAuthor && field !== 'description' && getFieldTexts(listing, field).length === 0;
}

export async function readLiveListing(seller: SellerContext, key: OfferKey): Promise<LiveListing> {
  const ownListing = await readOwnListing(seller, key);
  const submission = toSubmission(ownListing);
  const { asin, marketplace } = ownListing;
  const [item, storedBasis] = asin
    ? await Promise.all([
        getCatalogItem(seller.amazon, seller.access, { asin, marketplace }),
        findStoredBasis(seller, { asin, listing: submission.listing }),
      ])
    : [];
  const basis = applyAuditBasis(
    submission,
    item ? applyAuditBasis({ listing: item.listing, context: {} }, storedBasis) : storedBasis,
  );
  return {
    ownListing,
    basis,
    editableFields: TEXT_FIELDS.filter((field) => isEditable(ownListing, basis, field)),
  };
}
