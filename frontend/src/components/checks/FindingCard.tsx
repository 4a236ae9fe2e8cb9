import { getFindingFix, type AuditContext, type Finding } from '@shelfgrade/core/audit';
import type { Listing } from '@shelfgrade/core/listing';
import type { Severity } from '@shelfgrade/core/rules';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { MIN_TOUCH_SIZE, spacing, type Tone } from '../../theme';
import { AppText, Card, Icon, Row, Tag, Touchable } from '../common';
import { FindingDetails } from './FindingDetails';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  high: 'error',
  medium: 'warning',
  low: 'info',
};

interface FindingCardProps {
  finding: Finding;
  /** The audited listing and its context, from which the replacement text is computed. */
  listing: Listing;
  context?: AuditContext;
  isInitiallyExpanded?: boolean;
}

export function FindingCard({
  finding,
  listing,
  context,
  isInitiallyExpanded = true,
}: FindingCardProps): ReactNode {
  const { t } = useTranslation();
  const { getFindingText } = useFindingText();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const fix = useMemo(
    () => (isExpanded ? getFindingFix(listing, finding, context) : undefined),
    [isExpanded, listing, finding, context],
  );
  return (
    <Card gap="none" stripeTone={SEVERITY_TONES[finding.severity]} style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row style={styles.header}>
          <AppText variant="subheading" fill>
            {getFindingText(finding).headline}
          </AppText>
          {finding.points > 0 && (
            <Tag tone="primary" label={t('checks.finding.points', { count: finding.points })} />
          )}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
      </Touchable>
      {isExpanded && <FindingDetails finding={finding} listing={listing} fix={fix} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  header: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
});
