import { getChangedFields, type TextField } from '@shelfgrade/core/audit';
import { getChangedEntries, getListingEntries, type ListingEntry } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import type { TextRange } from '@shelfgrade/core/text';
import type { Change } from 'diff';
import { diffWordsWithSpace } from 'diff/lib/diff/word.js';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { createStyles, spacing } from '../../theme';
import { AppText, Column, HighlightedText } from '../common';

/** A diff takes quadratic time in its edits. Texts that differ more are shown without marks. */
const MAX_EDIT_LENGTH = 300;

/** Returns the ranges of the added or removed words in the text that `changes` add up to. */
function getChangedRanges(changes: Change[]): TextRange[] {
  const ranges: TextRange[] = [];
  let index = 0;
  let isRangeOpen = false;
  for (const { value, added, removed } of changes) {
    const isBlank = value.trim() === '';
    if ((added || removed) && !isBlank) {
      const startIndex = (isRangeOpen ? ranges.pop()?.startIndex : undefined) ?? index;
      ranges.push({ startIndex, endIndex: index + value.length });
    }
    isRangeOpen = isBlank ? isRangeOpen : added || removed;
    index += value.length;
  }
  return ranges;
}

function TextChange({ before, after }: { before: string; after: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const changes = useMemo(
    () => diffWordsWithSpace(before, after, { maxEditLength: MAX_EDIT_LENGTH }) ?? [],
    [before, after],
  );
  return (
    <>
      {before !== '' && (
        <Column gap="none" style={styles.version}>
          <AppText variant="tag" color="neutral">
            {t(after === '' ? 'checks.changes.removed' : 'checks.changes.before')}
          </AppText>
          <HighlightedText
            text={before}
            color="neutral"
            ranges={getChangedRanges(changes.filter(({ added }) => !added))}
          />
        </Column>
      )}
      {after !== '' && (
        <Column gap="none" style={[styles.version, styles.newVersion]}>
          <AppText variant="tag" color="primary">
            {t(before === '' ? 'checks.changes.added' : 'checks.changes.after')}
          </AppText>
          <HighlightedText
            text={after}
            tone="primary"
            ranges={
              before === '' ? [] : getChangedRanges(changes.filter(({ removed }) => !removed))
            }
          />
        </Column>
      )}
    </>
  );
}

/** Omits the entries that both listings have, unless only their order or number changed. */
function getVersions(
  before: Listing,
  after: Listing,
  field: TextField,
): { before: string; after: string } {
  const formatEntries = (entries: ListingEntry[]): string =>
    entries
      .filter((entry) => entry.field === field)
      .map(({ text }) => (field === 'bullets' ? `• ${text}` : text))
      .join('\n');
  const versions = {
    before: formatEntries(getChangedEntries(after, before)),
    after: formatEntries(getChangedEntries(before, after)),
  };
  return versions.before || versions.after
    ? versions
    : {
        before: formatEntries(getListingEntries(before)),
        after: formatEntries(getListingEntries(after)),
      };
}

/** Shows each changed field before and after, with the differing words marked. */
export function ListingChanges({ before, after }: { before: Listing; after: Listing }): ReactNode {
  const { getFieldName } = useFindingText();
  return (
    <Column gap="lg">
      {getChangedFields(before, after).map((field) => (
        <Column key={field}>
          <AppText role="heading" variant="subheading">
            {getFieldName(field)}
          </AppText>
          <TextChange {...getVersions(before, after, field)} />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  version: { borderLeftWidth: 2, borderLeftColor: colors.divider, paddingLeft: spacing.md },
  newVersion: { borderLeftColor: colors.primary },
}));
