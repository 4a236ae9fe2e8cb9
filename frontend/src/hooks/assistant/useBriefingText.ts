import type { Briefing, BriefingChange, BriefingStep } from '@shelfgrade/core/assistant';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

interface BriefingText {
  describeChange: (change: BriefingChange) => string;
  describeStep: (step: BriefingStep) => { title: string; description: string };
  /** Explains missing sales or an empty list of changes. */
  getNote: (briefing: Briefing) => string | undefined;
  /** The changes and the first step, as sentences to speak. */
  getSpokenText: (briefing: Briefing) => string;
}

export function getTrend(difference: number): 'up' | 'down' | 'flat' {
  if (difference === 0) {
    return 'flat';
  }
  return difference > 0 ? 'up' : 'down';
}

export function useBriefingText(): BriefingText {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatDate } = useFormatters();

  const describeChange: BriefingText['describeChange'] = (change) => {
    switch (change.kind) {
      case 'sales': {
        const { currency } = MARKETPLACE_DETAILS[change.marketplace];
        return t(`assistant.briefing.sales.${getTrend(change.revenue - change.previousRevenue)}`, {
          inMarketplace: t(`assistant.inMarketplace.${change.marketplace}`),
          previous: formatMoney(change.previousRevenue, currency, 0),
          current: formatMoney(change.revenue, currency, 0),
        });
      }
      case 'newAlerts':
        return t('assistant.briefing.newAlerts', { count: change.count });
      case 'resolvedAlert':
        return t('assistant.briefing.resolvedAlert', { product: change.productName });
      case 'score':
        return t(
          change.scoreChange > 0 ? 'assistant.briefing.scoreUp' : 'assistant.briefing.scoreDown',
          {
            product: change.productName,
            score: change.score,
            difference: Math.abs(change.scoreChange),
          },
        );
      case 'goal':
        return t(
          change.ratio === 1 ? 'assistant.briefing.goalReached' : 'assistant.briefing.goalProgress',
          {
            goal: change.text,
            previous: formatPercent(change.previousRatio),
            current: formatPercent(change.ratio),
          },
        );
    }
  };

  const describeStep: BriefingText['describeStep'] = (step) => {
    switch (step.kind) {
      case 'alert':
        return {
          title: t(`assistant.briefing.alertSteps.${step.alertType}`),
          description: `${step.productName}, ${t(`common.marketplaces.${step.marketplace}`)}`,
        };
      case 'improveListing':
        return {
          title: t('assistant.briefing.improveListing', { score: step.score }),
          description: `${step.productName}, ${t(`common.marketplaces.${step.marketplace}`)}`,
        };
      case 'goalDue':
        return {
          title: t('assistant.briefing.goalDue', { date: formatDate(step.dueDate) }),
          description: step.text,
        };
      default:
        return {
          title: t(`assistant.briefing.steps.${step.kind}.title`),
          description: t(`assistant.briefing.steps.${step.kind}.description`),
        };
    }
  };

  const getNote: BriefingText['getNote'] = ({ changes, sources }) => {
    const missingKinds = sources.filter(({ isMissing }) => isMissing).map(({ kind }) => kind);
    if (missingKinds.includes('sales')) {
      return t('assistant.briefing.noSales');
    }
    if (changes.length > 0) {
      return undefined;
    }
    return t(
      missingKinds.includes('checks')
        ? 'assistant.briefing.noChecks'
        : 'assistant.briefing.noChanges',
    );
  };

  return {
    describeChange,
    describeStep,
    getNote,
    getSpokenText: (briefing) =>
      [
        getNote(briefing),
        ...briefing.changes.map(describeChange),
        ...briefing.steps
          .slice(0, 1)
          .map((step) => t('assistant.briefing.spokenStep', describeStep(step))),
      ]
        .join(' ')
        .trim(),
  };
}
