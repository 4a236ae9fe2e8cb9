import { TEXT_FIELDS, type AuditField, type TextField } from '../audit';
import type { Listing } from '../listing';

/** One input of Seller Central: a text field or a single bullet point. */
export interface ListingEntry {
  field: TextField;
  bulletIndex?: number;
  text: string;
}

export function isTextField(field: AuditField): field is TextField {
  return TEXT_FIELDS.some((textField) => textField === field);
}

/** Returns the entries that have text, in Seller Central's order. */
export function getListingEntries(listing: Listing): ListingEntry[] {
  return TEXT_FIELDS.flatMap((field): ListingEntry[] =>
    field === 'bullets'
      ? (listing.bullets ?? []).map((text, bulletIndex) => ({ field, bulletIndex, text }))
      : [{ field, text: listing[field] ?? '' }],
  ).filter(({ text }) => text.trim() !== '');
}

/** Returns the entries of `after` whose text is not in the same field of `before`. */
export function getChangedEntries(before: Listing, after: Listing): ListingEntry[] {
  const previousEntries = getListingEntries(before);
  return getListingEntries(after).filter(
    (entry) =>
      !previousEntries.some(({ field, text }) => field === entry.field && text === entry.text),
  );
}

/** Returns `fields` of `source`. A field that `source` lacks is present and undefined. */
export function pickFields(
  source: Partial<Listing>,
  fields: readonly TextField[],
): Partial<Pick<Listing, TextField>> {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}
