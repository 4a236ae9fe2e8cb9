import {
  MAX_BULLET_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_HIGHLIGHTS_LENGTH,
  MAX_TITLE_LENGTH,
  type TextField,
} from '@shelfgrade/core/audit';
import { getListingEntries, type ListingEntry } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { MAX_SEARCH_TERM_BYTES } from '@shelfgrade/core/search-terms';
import { countCharacters, countUtf8Bytes } from '@shelfgrade/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListingLabels } from '../../hooks/checks/useListingLabels';
import { useCopyText } from '../../hooks/common/useCopyText';
import { spacing } from '../../theme';
import { AppText, Button, Column, CopyButton, Row, RowGroup, type ButtonProps } from '../common';

const LENGTH_LIMITS: Record<TextField, number> = {
  title: MAX_TITLE_LENGTH,
  highlights: MAX_HIGHLIGHTS_LENGTH,
  bullets: MAX_BULLET_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
  searchTerms: MAX_SEARCH_TERM_BYTES,
};

/** The length counter and copy button on the label's line of a field. */
export function EntryControls({ entry }: { entry: ListingEntry }): ReactNode {
  const { t } = useTranslation();
  const { getEntryLabel } = useListingLabels();
  const isCountedInBytes = entry.field === 'searchTerms';
  const length = (isCountedInBytes ? countUtf8Bytes : countCharacters)(entry.text);
  const limit = LENGTH_LIMITS[entry.field];
  return (
    <Row gap="none" style={styles.controls}>
      <AppText
        variant={length > limit ? 'tag' : 'caption'}
        color={length > limit ? 'error' : 'neutral'}
      >
        {t(isCountedInBytes ? 'checks.fields.byteCount' : 'checks.fields.characterCount', {
          length,
          limit,
        })}
      </AppText>
      <CopyButton text={entry.text} subject={getEntryLabel(entry)} />
    </Row>
  );
}

/** One field of a listing with its label, length and copy button. */
export function CopyableEntry({
  entry,
  maxLines,
}: {
  entry: ListingEntry;
  maxLines?: number;
}): ReactNode {
  const { getEntryLabel } = useListingLabels();
  return (
    <Column gap="xs">
      <Row>
        <AppText variant="tag" color="neutral" fill>
          {getEntryLabel(entry)}
        </AppText>
        <EntryControls entry={entry} />
      </Row>
      <AppText selectable={maxLines === undefined} numberOfLines={maxLines}>
        {entry.text}
      </AppText>
    </Column>
  );
}

/** A card of every field of `listing` that has text. */
export function ListingFields({ listing }: { listing: Listing }): ReactNode {
  return (
    <RowGroup>
      {getListingEntries(listing).map((entry) => (
        <Column key={`${entry.field}-${entry.bulletIndex}`} style={styles.row}>
          <CopyableEntry entry={entry} />
        </Column>
      ))}
    </RowGroup>
  );
}

export function CopyListingButton({
  listing,
  ...props
}: { listing: Listing } & Pick<ButtonProps, 'variant' | 'size' | 'fill'>): ReactNode {
  const { t } = useTranslation();
  const { formatListing } = useListingLabels();
  const copyText = useCopyText();
  return (
    <Button
      label={t('checks.fields.copyAll')}
      onPress={() => void copyText(formatListing(listing))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The button keeps its 48 dp target without making the label's line taller.
  controls: { marginVertical: -spacing.md, marginRight: -spacing.md },
  row: { paddingVertical: spacing.md },
});
