import type { GoalInput } from '@shelfgrade/core/assistant';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

interface GoalText {
  /** "€1,200 of €5,000 in 30 days", or the target alone. Undefined without a target. */
  describeProgress: (goal: GoalInput, currentValue?: number) => string | undefined;
  formatDueDate: (dueDate: string) => string;
  /** The target, marketplace and due date on one line. */
  describeTarget: (goal: GoalInput) => string;
}

export function useGoalText(): GoalText {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatDate } = useFormatters();

  function formatAmount({ metric, marketplace }: GoalInput, value: number): string {
    return metric === 'revenue' && marketplace
      ? formatMoney(value, MARKETPLACE_DETAILS[marketplace].currency, 0)
      : formatNumber(value, Number.isInteger(value) ? 0 : 2);
  }

  const describeProgress: GoalText['describeProgress'] = (goal, currentValue) => {
    if (goal.targetValue === undefined) {
      return undefined;
    }
    const target = t(`assistant.goals.amounts.${goal.metric}`, {
      amount: formatAmount(goal, goal.targetValue),
    });
    return currentValue === undefined
      ? t('assistant.goals.target', { target })
      : t('assistant.goals.progress', { target, current: formatAmount(goal, currentValue) });
  };

  const formatDueDate: GoalText['formatDueDate'] = (dueDate) =>
    formatDate(dueDate, { day: 'numeric', month: 'short', year: 'numeric' });

  return {
    describeProgress,
    formatDueDate,
    describeTarget: (goal) =>
      [
        describeProgress(goal) ?? t('assistant.goals.text'),
        goal.marketplace && t(`common.marketplaces.${goal.marketplace}`),
        goal.dueDate && t('assistant.goals.due', { date: formatDueDate(goal.dueDate) }),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
