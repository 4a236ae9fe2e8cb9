import { getScoreChange } from '@shelfgrade/core/audit';
import { isTextField } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DraftAudit } from '../../../hooks/checks/useDraftAudit';
import { spacing } from '../../../theme';
import { AppText, Card, Column, Row, ScoreRing, Tag } from '../../common';

export function DraftScore({
  audit: { result, originalResult },
}: {
  audit: DraftAudit;
}): ReactNode {
  const { t } = useTranslation();
  const count = result.findings.filter(({ field }) => isTextField(field)).length;
  const change = getScoreChange(originalResult.categoryRatios, result.categoryRatios);
  // A newly assessed category can move the score although no compared category changed.
  const hasTrend = change * (result.score - originalResult.score) > 0;
  const trend = t(change > 0 ? 'checks.editor.upFrom' : 'checks.editor.downFrom', {
    score: originalResult.score,
  });
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ScoreRing score={result.score} size={54} />
        <Column fill gap="none">
          <Row>
            <AppText variant="heading" aria-live="polite" maxFontSizeMultiplier={1.3} fill>
              {hasTrend ? trend : t('checks.editor.draftScore')}
            </AppText>
            <Tag
              label={
                count > 0 ? t('checks.editor.remaining', { count }) : t('checks.category.allGood')
              }
              tone={count > 0 ? 'warning' : 'primary'}
            />
          </Row>
          <AppText variant="caption" color="neutral" maxFontSizeMultiplier={1.3}>
            {t('checks.editor.scoreHint')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
