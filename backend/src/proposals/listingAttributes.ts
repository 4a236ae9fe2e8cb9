import { createHash } from 'node:crypto';
import { TEXT_FIELDS, type TextField } from '@shelfgrade/core/audit';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { z } from 'zod';
import { textAttributeSchema } from '../adapters/amazon/attributes';
import type { ListingPatch } from '../adapters/amazon/listings';
import type { OwnListing } from '../adapters/amazon/ownListing';

const ATTRIBUTE_NAMES: Record<TextField, string> = {
  title: 'item_name',
  highlights: 'title_differentiation',
  bullets: 'bullet_point',
  description: 'product_description',
  searchTerms: 'generic_keyword',
};

type TextEntry = z.infer<typeof textAttributeSchema>[number];
export type TextsByField = Partial<Record<TextField, string[]>>;

function getEntries({ attributes }: OwnListing, field: TextField): TextEntry[] {
  return textAttributeSchema.parse(attributes[ATTRIBUTE_NAMES[field]] ?? []);
}

/** Selects the entries that a proposal edits: those of its marketplace, in the title's language. */
function getSelector(listing: OwnListing): { marketplace_id: string; language_tag: string } {
  const { id, languageTag } = MARKETPLACE_DETAILS[listing.marketplace];
  const titleTags = getEntries(listing, 'title')
    .filter((entry) => (entry.marketplace_id ?? id) === id)
    .map((entry) => entry.language_tag);
  return {
    marketplace_id: id,
    language_tag: titleTags.includes(languageTag) ? languageTag : (titleTags[0] ?? languageTag),
  };
}

function partitionEntries(
  listing: OwnListing,
  field: TextField,
): { selected: TextEntry[]; others: TextEntry[] } {
  const selector = getSelector(listing);
  const entries = getEntries(listing, field).map((entry) => ({ ...selector, ...entry }));
  const isSelected = (entry: TextEntry): boolean =>
    entry.marketplace_id === selector.marketplace_id &&
    entry.language_tag === selector.language_tag;
  return {
    selected: entries.filter(isSelected),
    others: entries.filter((entry) => !isSelected(entry)),
  };
}

/** Returns the texts that the seller submitted for `field`, exactly as Amazon holds them. */
export function getSubmittedTexts(listing: OwnListing, field: TextField): string[] {
  return partitionEntries(listing, field).selected.map(({ value }) => value);
}

export function hashListingTexts(listing: OwnListing): string {
  const texts = TEXT_FIELDS.map((field) => getSubmittedTexts(listing, field));
  return createHash('sha256').update(JSON.stringify(texts)).digest('hex');
}

/** A patch replaces a whole attribute, so the entries of other languages are sent with it. */
export function buildPatches(
  listing: OwnListing,
  textsByField: TextsByField,
): ListingPatch['patches'] {
  const selector = getSelector(listing);
  return TEXT_FIELDS.flatMap((field) => {
    const texts = textsByField[field];
    if (!texts) {
      return [];
    }
    const path = `/attributes/${ATTRIBUTE_NAMES[field]}`;
    const entries = [
      ...texts.map((value) => ({ ...selector, value })),
      ...partitionEntries(listing, field).others,
    ];
    return entries.length > 0
      ? { op: 'replace', path, value: entries }
      : { op: 'delete', path, value: [selector] };
  });
}
