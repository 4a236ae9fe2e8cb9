import type { Severity } from '@shelfgrade/core/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { MIN_TOUCH_SIZE, spacing, type Tone } from '../../theme';
import { AppText, Card, Icon, Row, Tag, Touchable, type IconName } from '../common';
import { FindingDetails, type FindingProps } from './FindingDetails';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  high: 'error',
  medium: 'warning',
  low: 'info',
};

const SEVERITY_ICONS: Record<Severity, IconName> = {
  high: 'alert-circle',
  medium: 'warning',
  low: 'information-circle',
};

export function SeverityIcon({ severity }: { severity: Severity }): ReactNode {
  return <Icon name={SEVERITY_ICONS[severity]} color={SEVERITY_TONES[severity]} />;
}

interface FindingCardProps extends FindingProps {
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

  return (
    <Card gap="none" stripeTone={SEVERITY_TONES[finding.severity]} style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row style={styles.header}>
          <SeverityIcon severity={finding.severity} />
          <AppText variant="subheading" fill>
            {getFindingText(finding).headline}
          </AppText>
          {finding.points > 0 && (
            <Tag tone="primary" label={t('checks.finding.points', { count: finding.points })} />
          )}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
      </Touchable>
      {isExpanded && <FindingDetails finding={finding} listing={listing} context={context} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  header: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
});
