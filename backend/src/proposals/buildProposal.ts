import { randomUUID } from 'node:crypto';
import { auditListing } from '@shelfgrade/core/audit';
import { pickFields } from '@shelfgrade/core/checks';
import { AppError } from '@shelfgrade/core/errors';
import { getListingEdit, listEditedFields, type ListingEdit } from '@shelfgrade/core/proposals';
import { getSubmittedTexts, hashListingTexts } from './listingAttributes';
import type { LiveListing } from './liveListing';
import type { StoredProposal } from './proposalStore';

/** Audits the listing with and without `edit`. It stores nothing and sends nothing. */
export function buildProposal(
  { ownListing, basis, editableFields }: LiveListing,
  edit: ListingEdit,
  nowMs: number,
): StoredProposal {
  const { listing, context } = basis;
  const after = getListingEdit(listing, edit);
  const fields = listEditedFields(after);
  if (fields.length === 0) {
    throw new AppError('listingUnchanged');
  }
  if (after.title === '') {
    throw new AppError('listingTitleEmpty');
  }
  if (!fields.every((field) => editableFields.includes(field))) {
    throw new AppError('listingFieldUnreadable');
  }
  const { highlights = '', bullets = [], searchTerms = '' } = listing;
  return {
    id: randomUUID(),
    sku: ownListing.sku,
    marketplace: ownListing.marketplace,
    productTitle: listing.title,
    thumbnailUrl: ownListing.thumbnailUrl,
    before: pickFields({ ...listing, highlights, bullets, searchTerms }, fields),
    after,
    scoreBefore: auditListing(listing, context).score,
    scoreAfter: auditListing({ ...listing, ...after }, context).score,
    status: 'proposed',
    createdAtMs: nowMs,
    listingHash: hashListingTexts(ownListing),
    previousTexts: Object.fromEntries(
      fields.map((field) => [field, getSubmittedTexts(ownListing, field)]),
    ),
  };
}
