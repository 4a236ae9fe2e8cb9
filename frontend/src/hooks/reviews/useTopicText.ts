import {
  ASPECT_NAMES,
  getStandardActionArea,
  OTHER_CAUSE_ID,
  type ActionArea,
  type NamedTopic,
  type ReturnCause,
} from '@shelfgrade/core/review-results';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';
import { useLanguage } from '../common/useLanguage';

interface TopicText {
  getName: (topic: NamedTopic) => string;
  /** The model's advice, or else the standard advice for the topic's aspect. */
  getAction: (topic: NamedTopic) => { area: ActionArea; text: string };
  formatRatingEffect: (ratingEffect: number) => string;
  /** One phrase for each source that has the cause. */
  listEvidence: (cause: ReturnCause) => string[];
}

export function useTopicText(): TopicText {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber, formatPercent, formatSigned } = useFormatters();
  return {
    getName: ({ id, name, aspectId, label }) => {
      const text = name ?? (aspectId ? ASPECT_NAMES[aspectId][language] : label);
      return id === OTHER_CAUSE_ID
        ? t('reviews.returns.otherReasons')
        : text.charAt(0).toUpperCase() + text.slice(1);
    },
    getAction: ({ action, aspectId, label }) =>
      action ?? {
        area: getStandardActionArea(aspectId),
        text: t(`reviews.advice.${aspectId ?? 'other'}`, { label }),
      },
    formatRatingEffect: (ratingEffect) => {
      const fractionDigits = Math.abs(ratingEffect) < 0.095 ? 2 : 1;
      return `${formatSigned(Number(ratingEffect.toFixed(fractionDigits)), (magnitude) => formatNumber(magnitude, fractionDigits))} ★`;
    },
    listEvidence: ({ returnCount, reviewCount, categoryPercent }) =>
      [
        returnCount && t('reviews.returns.returnCount', { count: returnCount }),
        reviewCount && t('reviews.reviewCount', { count: reviewCount }),
        categoryPercent &&
          t('reviews.returns.categoryShare', { percent: formatPercent(categoryPercent / 100) }),
      ].filter((phrase) => typeof phrase === 'string'),
  };
}
