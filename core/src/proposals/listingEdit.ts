import { z } from 'zod';
import { TEXT_FIELDS, type TextField } from '../audit';
import { MAX_LISTING_BULLET_COUNT } from '../listing';

/** Above every limit of Amazon's, and low enough for a proposal to fit one document. */
const MAX_PROPOSAL_TEXT_LENGTH = 5_000;

const textSchema = z.string().trim().max(MAX_PROPOSAL_TEXT_LENGTH);

/** An undefined field is left as it is. */
export const listingEditSchema = z.strictObject({
  title: textSchema.optional(),
  highlights: textSchema.optional(),
  bullets: z.array(textSchema).max(MAX_LISTING_BULLET_COUNT).optional(),
  description: textSchema.optional(),
  searchTerms: textSchema.optional(),
});
export type ListingEdit = z.infer<typeof listingEditSchema>;

export function listEditedFields(edit: ListingEdit): TextField[] {
  return TEXT_FIELDS.filter((field) => edit[field] !== undefined);
}

/** Returns the field's non-empty texts: one per bullet point, at most one for any other field. */
export function getFieldTexts(listing: ListingEdit, field: TextField): string[] {
  return [listing[field] ?? []]
    .flat()
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

function isFieldEqual(first: ListingEdit, second: ListingEdit, field: TextField): boolean {
  return (
    JSON.stringify(getFieldTexts(first, field)) === JSON.stringify(getFieldTexts(second, field))
  );
}

/** True when `listing` has the text of every field that `edit` sets. */
export function containsEdit(listing: ListingEdit, edit: ListingEdit): boolean {
  return listEditedFields(edit).every((field) => isFieldEqual(listing, edit, field));
}

/** Returns the fields of `editedListing` that differ from `originalListing`. */
export function getListingEdit(
  originalListing: ListingEdit,
  editedListing: ListingEdit,
): ListingEdit {
  const changedFields = listEditedFields(editedListing).filter(
    (field) => !isFieldEqual(originalListing, editedListing, field),
  );
  return Object.fromEntries(changedFields.map((field) => [field, editedListing[field]]));
}
