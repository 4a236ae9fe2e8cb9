import type { AcceptedFix } from '@shelfgrade/core/checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFindingText } from '../../../hooks/audit/useFindingText';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { AppText, Button, Column, Icon, Row, Touchable } from '../../common';
import { SeverityIcon } from '../FindingCard';
import { FindingDetails, type FindingProps } from '../FindingDetails';
import { OmittedPhrases } from '../SuggestedText';

interface FindingRowProps extends FindingProps {
  isFixable: boolean;
  onAccept: () => void;
}

/** A finding below its field. A tap shows its details, and its button accepts the fix. */
export function FindingRow({ isFixable, onAccept, ...detailProps }: FindingRowProps): ReactNode {
  const { t } = useTranslation();
  const { finding } = detailProps;
  const { headline } = useFindingText().getFindingText(finding);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="xs" style={styles.container}>
      <Row>
        <Touchable
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Row>
            <SeverityIcon severity={finding.severity} />
            <Column fill gap="none">
              <AppText>{headline}</AppText>
              <Row gap="xs">
                {finding.points > 0 && (
                  <AppText variant="tag" color="primary">
                    {t('checks.finding.points', { count: finding.points })}
                  </AppText>
                )}
                <AppText variant="caption" color="neutral">
                  {t('checks.finding.details')}
                </AppText>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={12} />
              </Row>
            </Column>
          </Row>
        </Touchable>
        {isFixable && (
          <Button
            size="small"
            label={t('checks.editor.accept')}
            accessibilityLabel={t('checks.editor.acceptFinding', { headline })}
            onPress={onAccept}
          />
        )}
      </Row>
      {isExpanded && <FindingDetails {...detailProps} />}
    </Column>
  );
}

export function AcceptedFixRow({
  fix,
  onUndo,
}: {
  fix: AcceptedFix;
  onUndo: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const label = useFindingText().getRuleLabel(fix.ruleId);
  return (
    <Column gap="none" style={styles.container}>
      <Row>
        <Icon name="checkmark-circle" color="primary" />
        <AppText color="neutral" fill>
          {t('checks.editor.accepted', { label })}
        </AppText>
        <Button
          size="small"
          variant="outlined"
          label={t('common.undo')}
          accessibilityLabel={t('checks.editor.undoFix', { label })}
          onPress={onUndo}
        />
      </Row>
      <OmittedPhrases phrases={fix.omittedPhrases} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  toggle: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
