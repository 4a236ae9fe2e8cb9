import { getGoalRatio, type Goal } from '@shelfgrade/core/assistant';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoalText } from '../../../hooks/assistant/useGoalText';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { useNowMs } from '../../../hooks/common/useNowMs';
import { AppText, Card, IconButton, IconTile, ProgressBar, Row, Tag } from '../../common';

interface GoalCardProps {
  goal: Goal;
  onEdit: () => void;
  onDelete: () => void;
}

export function GoalCard({ goal, onEdit, onDelete }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { describeProgress, formatDueDate } = useGoalText();
  const nowMs = useNowMs();
  const ratio = getGoalRatio(goal);
  const isReached = ratio === 1;
  const isOverdue =
    !isReached && goal.dueDate !== undefined && endOfDay(parseISO(goal.dueDate)).getTime() < nowMs;
  const progress = describeProgress(goal, goal.currentValue);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isReached ? 'trophy' : 'flag'} tone={isReached ? 'primary' : 'info'} />
        <AppText variant="subheading" fill>
          {goal.text}
        </AppText>
        <Row gap="none">
          <IconButton
            icon="create-outline"
            size={20}
            color="neutral"
            label={t('assistant.goals.editNamed', { goal: goal.text })}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            color="neutral"
            label={t('assistant.goals.deleteNamed', { goal: goal.text })}
            onPress={onDelete}
          />
        </Row>
      </Row>
      {ratio !== undefined && <ProgressBar ratio={ratio} height={8} />}
      {progress !== undefined && (
        <Row>
          <AppText color="neutral" fill>
            {progress}
          </AppText>
          {ratio !== undefined && (
            <AppText variant="label" color="primary">
              {formatPercent(ratio)}
            </AppText>
          )}
        </Row>
      )}
      {ratio === undefined && goal.metric !== 'manual' && (
        <AppText variant="caption" color="neutral">
          {t('assistant.goals.noSalesData')}
        </AppText>
      )}
      <Row wrap gap="xs">
        {isReached && <Tag tone="primary" icon="checkmark" label={t('assistant.goals.reached')} />}
        {goal.marketplace && <Tag label={t(`common.marketplaces.${goal.marketplace}`)} />}
        {goal.dueDate !== undefined && (
          <Tag
            tone={isOverdue ? 'warning' : 'info'}
            icon="calendar-outline"
            label={t(isOverdue ? 'assistant.goals.overdue' : 'assistant.goals.due', {
              date: formatDueDate(goal.dueDate),
            })}
          />
        )}
      </Row>
    </Card>
  );
}
