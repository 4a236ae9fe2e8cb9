import type { Listing } from '../listing';
import { auditListing } from './auditListing';
import { MAX_TITLE_LENGTH } from './limits';
import type { AuditContext, Finding, TextField } from './schemas';

export interface ListingFix {
  listing: Listing;
  changedFields: TextField[];
  /** Phrases and words that no longer fit in the title, Item Highlights or search terms. */
  omittedPhrases: string[];
}

/** Returns the mechanical fix of `finding`, or undefined when only the seller can fix it. */
export function getFindingFix(
  listing: Listing,
  finding: Pick<Finding, 'ruleId' | 'field'>,
  context: AuditContext = {},
): ListingFix | undefined {
  return finding.ruleId === 'titleTooLong' ? fixListing(listing, context) : undefined;
}

/** Applies every mechanical fix. */
export function fixListing(listing: Listing, context: AuditContext = {}): ListingFix {
  if (auditListing(listing, context).findings.length === 0) {
    return { listing, changedFields: [], omittedPhrases: [] };
  }
  const index = listing.title.lastIndexOf(' ', MAX_TITLE_LENGTH);
  return {
    listing: { ...listing, title: listing.title.slice(0, index) },
    changedFields: ['title'],
    omittedPhrases: [listing.title.slice(index + 1)],
  };
}

export function applyAutomaticFixes(listing: Listing, context?: AuditContext): Listing {
  return fixListing(listing, context).listing;
}
