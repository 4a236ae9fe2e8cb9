import { MARKETPLACE_DETAILS, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';

export const attributesSchema = z.record(z.string(), z.unknown());
export type Attributes = z.infer<typeof attributesSchema>;

const textEntrySchema = z.object({
  value: z.string(),
  language_tag: z.string().optional(),
  marketplace_id: z.string().optional(),
});

export const textAttributeSchema = z.array(textEntrySchema);

/** Amazon's model leaves attributes untyped, so reading skips the entries that are not text. */
function listTextEntries(attribute: unknown): z.infer<typeof textAttributeSchema> {
  return Array.isArray(attribute)
    ? attribute.flatMap((entry) => textEntrySchema.safeParse(entry).data ?? [])
    : [];
}

/** Returns the values of a text attribute for `marketplace`, in that marketplace's language. */
export function getAttributeTexts(
  attributes: Attributes,
  name: string,
  marketplace: Marketplace,
): string[] {
  const { id, languageTag } = MARKETPLACE_DETAILS[marketplace];
  const entries = listTextEntries(attributes[name]).filter(
    (entry) => (entry.marketplace_id ?? id) === id,
  );
  // A listing may exist only in another language of the marketplace, such as nl_BE.
  const selectedTag = entries.some((entry) => entry.language_tag === languageTag)
    ? languageTag
    : entries[0]?.language_tag;
  return entries.filter((entry) => entry.language_tag === selectedTag).map((entry) => entry.value);
}
