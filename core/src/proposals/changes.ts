import { z } from 'zod';
import { MAX_LISTING_BULLET_COUNT } from '../listing';

/** Above every limit of Amazon's, and low enough for a proposal to fit one document. */
export const MAX_PROPOSAL_TEXT_LENGTH = 5_000;

export const PROPOSAL_FIELDS = [
  'title',
  'highlights',
  'bullets',
  'description',
  'searchTerms',
] as const;
export type ProposalField = (typeof PROPOSAL_FIELDS)[number];

const textSchema = z.string().max(MAX_PROPOSAL_TEXT_LENGTH);

/** An undefined field is left as it is. */
export const listingEditSchema = z.strictObject({
  title: textSchema.optional(),
  highlights: textSchema.optional(),
  bullets: z.array(textSchema).max(MAX_LISTING_BULLET_COUNT).optional(),
  description: textSchema.optional(),
  searchTerms: textSchema.optional(),
});
export type ListingEdit = z.infer<typeof listingEditSchema>;

/** `before` and `after` hold one text per bullet point, at most one for any other field. */
export const fieldChangeSchema = z.object({
  field: z.enum(PROPOSAL_FIELDS),
  before: z.array(z.string()),
  after: z.array(z.string()),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** Returns the field's non-empty texts, or undefined when the field is unknown. */
export function getFieldTexts(listing: ListingEdit, field: ProposalField): string[] | undefined {
  const value = listing[field];
  return value === undefined
    ? undefined
    : [value]
        .flat()
        .map((text) => text.trim())
        .filter((text) => text !== '');
}

export function hasFieldTexts(
  listing: ListingEdit,
  field: ProposalField,
  expectedTexts: string[],
): boolean {
  const texts = getFieldTexts(listing, field);
  return (
    texts?.length === expectedTexts.length &&
    texts.every((text, index) => text === expectedTexts[index])
  );
}

/** True when every changed field of `listing` has the texts of that `side`. */
export function matchesChanges(
  listing: ListingEdit,
  changes: FieldChange[],
  side: 'before' | 'after',
): boolean {
  return changes.every((change) => hasFieldTexts(listing, change.field, change[side]));
}

/** Returns the fields of `editedListing` that differ from `originalListing`. */
export function getListingEdit(
  originalListing: ListingEdit,
  editedListing: ListingEdit,
): ListingEdit {
  const editedFields = PROPOSAL_FIELDS.filter(
    (field) =>
      editedListing[field] !== undefined &&
      !hasFieldTexts(editedListing, field, getFieldTexts(originalListing, field) ?? []),
  );
  return Object.fromEntries(editedFields.map((field) => [field, editedListing[field]]));
}
