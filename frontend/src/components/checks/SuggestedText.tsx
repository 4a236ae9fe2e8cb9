import type { ListingFix } from '@shelfgrade/core/audit';
import { getChangedEntries } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingLabels } from '../../hooks/checks/useListingLabels';
import { AppText, Button, Column } from '../common';
import { CopyableEntry } from './ListingFields';

/** A title and its Item Highlights are never collapsed. */
const COLLAPSED_ENTRY_COUNT = 2;
const MAX_UNCOLLAPSED_LENGTH = 300;
const COLLAPSED_LINE_COUNT = 4;

/** Lists what a fix had to leave out. Renders nothing when everything fitted. */
export function OmittedPhrases({ phrases }: { phrases: string[] }): ReactNode {
  const { t } = useTranslation();
  if (phrases.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <AppText variant="tag" color="neutral">
        {t('checks.finding.omitted')}
      </AppText>
      <AppText selectable>{phrases.join(' · ')}</AppText>
    </Column>
  );
}

/** The text that `fix` writes, ready to copy, or the entries that it removes. */
export function SuggestedText({ listing, fix }: { listing: Listing; fix: ListingFix }): ReactNode {
  const { t } = useTranslation();
  const { getEntryLabel } = useListingLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = getChangedEntries(listing, fix.listing);
  const removedLabels =
    entries.length === 0 ? getChangedEntries(fix.listing, listing).map(getEntryLabel) : [];
  const isCollapsed =
    !isExpanded &&
    (entries.length > COLLAPSED_ENTRY_COUNT ||
      entries.some(({ text }) => text.length > MAX_UNCOLLAPSED_LENGTH));
  return (
    <>
      {(isCollapsed ? entries.slice(0, COLLAPSED_ENTRY_COUNT) : entries).map((entry) => (
        <CopyableEntry
          key={getEntryLabel(entry)}
          entry={entry}
          maxLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        />
      ))}
      {isCollapsed && (
        <Button
          variant="outlined"
          size="small"
          label={t('checks.finding.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {removedLabels.length > 0 && (
        <AppText>{t('checks.finding.removes', { labels: removedLabels.join(', ') })}</AppText>
      )}
      <OmittedPhrases phrases={fix.omittedPhrases} />
    </>
  );
}
