import { getFindingFix, type AuditContext, type Finding } from '@shelfgrade/core/audit';
import { getQuoteExcerpts } from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { useMemo, type ReactNode } from 'react';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { useListingLabels } from '../../hooks/checks/useListingLabels';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, Column, HighlightedText, Icon, Row } from '../common';
import { SuggestedText } from './SuggestedText';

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
        {fix && <SuggestedText listing={listing} fix={fix} />}
      </Column>
      <AppText variant="caption" color="neutral">
        {[getSeverityName(finding.severity), text.basis, text.source].join(' · ')}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingBottom: spacing.sm },
  quote: { borderLeftWidth: 2, borderLeftColor: colors.divider, paddingLeft: spacing.md },
  fix: { borderRadius: radius.sm, padding: spacing.md, backgroundColor: colors.primaryTint },
}));
