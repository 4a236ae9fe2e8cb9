import { getListingEntries, type ListingEntry } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../audit/useFindingText';

interface ListingLabels {
  /** "Title" or "Bullet 2". */
  getEntryLabel: (entry: Omit<ListingEntry, 'text'>) => string;
  /** The whole listing as labelled text, which the paste screen reads back. */
  formatListing: (listing: Listing) => string;
}

export function useListingLabels(): ListingLabels {
  const { t } = useTranslation();
  const { getFieldName } = useFindingText();
  const getEntryLabel: ListingLabels['getEntryLabel'] = ({ field, bulletIndex }) =>
    bulletIndex === undefined
      ? getFieldName(field)
      : t('checks.fields.bullet', { number: bulletIndex + 1 });
  return {
    getEntryLabel,
    formatListing: (listing) =>
      getListingEntries(listing)
        .map((entry) => `${getEntryLabel(entry)}\n${entry.text}`)
        .join('\n\n'),
  };
}
