import { getFindingFix, type AuditContext, type Finding } from '@shelfgrade/core/audit';
import { getChangedEntries, getQuoteExcerpts } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { useListingLabels } from '../../hooks/checks/useListingLabels';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, Column, HighlightedText, Icon, Row } from '../common';
import { CopyableEntry } from './ListingFields';

export interface FindingProps {
  finding: Finding;
  /** The audited listing and its context, from which the replacement text is computed. */
  listing: Listing;
  context?: AuditContext;
}

/** A finding's reason, the text that it quotes, its fix with the replacement, and its source. */
export function FindingDetails({ finding, listing, context }: FindingProps): ReactNode {
  const styles = useStyles();
  const { getFindingText, getSeverityName } = useFindingText();
  const { getEntryLabel } = useListingLabels();
  const text = getFindingText(finding);
  const fix = useMemo(() => getFindingFix(listing, finding, context), [listing, finding, context]);
  return (
    <Column style={styles.container}>
      <AppText color="neutral">{text.reason}</AppText>
      {getQuoteExcerpts(listing, finding).map((excerpt, index) => (
        <Column key={index} gap="none" style={styles.quote}>
          <AppText variant="caption" color="neutral">
            {getEntryLabel(excerpt)}
          </AppText>
          <HighlightedText text={excerpt.text} ranges={excerpt.ranges} />
        </Column>
      ))}
      <Column gap="md" style={styles.fix}>
        <Row align="flex-start">
          <Icon name="bulb-outline" size={18} color="primary" />
          <AppText variant="label" color="primary" fill>
            {text.fix}
          </AppText>
        </Row>
        {fix &&
          getChangedEntries(listing, fix.listing).map((entry) => (
            <CopyableEntry key={getEntryLabel(entry)} entry={entry} />
          ))}
        {fix && <OmittedPhrases phrases={fix.omittedPhrases} />}
      </Column>
      <AppText variant="caption" color="neutral">
        {[getSeverityName(finding.severity), text.basis, text.source].join(' · ')}
      </AppText>
    </Column>
  );
}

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

const useStyles = createStyles((colors) => ({
  container: { paddingBottom: spacing.sm },
  quote: { borderLeftWidth: 2, borderLeftColor: colors.divider, paddingLeft: spacing.md },
  fix: { borderRadius: radius.sm, padding: spacing.md, backgroundColor: colors.primaryTint },
}));
