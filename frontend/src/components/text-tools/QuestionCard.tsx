import { findSpans } from '@shelfgrade/core/text';
import type { AnswerStatus, ShopperQuestion } from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, Card, Column, CopyButton, HighlightedText, Row, Tag } from '../common';
import type { StatusStyle } from './StatusBreakdown';

const PLACEHOLDER = /\[[^[\]]+\]/g;

export const ANSWER_STATUS_STYLES: Record<AnswerStatus, StatusStyle> = {
  answered: { tone: 'primary', icon: 'checkmark-circle' },
  partial: { tone: 'warning', icon: 'contrast' },
  missing: { tone: 'error', icon: 'close-circle' },
};

export function QuestionCard({
  question: { question, status, quote, sentenceToAdd },
}: {
  question: ShopperQuestion;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tone } = ANSWER_STATUS_STYLES[status];
  return (
    <Card stripeTone={tone}>
      <Row align="flex-start">
        <AppText role="heading" variant="subheading" fill>
          {question}
        </AppText>
        <Tag tone={tone} label={t(`textTools.shoppingAiCheck.statuses.${status}`)} />
      </Row>
      {quote !== undefined && (
        <AppText color="neutral" style={styles.quote}>
          {t('textTools.quotation', { text: quote })}
        </AppText>
      )}
      {sentenceToAdd !== undefined && (
        <Row gap="none" style={styles.sentence}>
          <Column gap="xs" fill>
            <AppText variant="tag" color="primary">
              {t('textTools.shoppingAiCheck.sentenceToAdd')}
            </AppText>
            <HighlightedText
              selectable
              text={sentenceToAdd}
              ranges={findSpans(sentenceToAdd, PLACEHOLDER)}
              tone="warning"
            />
          </Column>
          <CopyButton text={sentenceToAdd} subject={sentenceToAdd} />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  quote: { fontStyle: 'italic' },
  sentence: {
    borderRadius: radius.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.primaryTint,
  },
}));
