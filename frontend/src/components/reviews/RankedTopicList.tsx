import type { RankedTopic, ReviewAnalysis } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openAnalysisReviews } from '../../hooks/reviews/useAnalysisReviews';
import { useTopicText } from '../../hooks/reviews/useTopicText';
import type { Tone } from '../../theme';
import { AppText, Button } from '../common';
import { EmptySection } from './EmptySection';
import { QuoteList } from './QuoteList';
import { TopicAdvice } from './TopicAdvice';
import { TopicCard } from './TopicCard';

/** A complaint that costs at least this many stars is shown in red. */
const MAJOR_RATING_EFFECT = 0.1;

interface RankedTopicListProps {
  jobId: string;
  analysis: ReviewAnalysis;
  section: 'complaints' | 'praise';
}

function getComplaintTone({ ratingEffect }: RankedTopic): Tone {
  return ratingEffect !== undefined && -ratingEffect < MAJOR_RATING_EFFECT ? 'warning' : 'error';
}

export function RankedTopicList({ jobId, analysis, section }: RankedTopicListProps): ReactNode {
  const { t } = useTranslation();
  const { getName, formatRatingEffect } = useTopicText();
  const topics = analysis[section];
  if (topics.length === 0) {
    return <EmptySection section={section} />;
  }
  const maxReviewCount = Math.max(...topics.map(({ reviewCount }) => reviewCount));
  return (
    <>
      {topics.map((topic, index) => {
        const tone = section === 'praise' ? 'primary' : getComplaintTone(topic);
        return (
          <TopicCard
            key={topic.id}
            name={getName(topic)}
            caption={t('reviews.reviewCount', { count: topic.reviewCount })}
            tag={
              topic.ratingEffect === undefined ? undefined : formatRatingEffect(topic.ratingEffect)
            }
            tone={tone}
            ratio={topic.reviewCount / maxReviewCount}
            isInitiallyExpanded={index === 0}
          >
            <QuoteList quotes={topic.quotes} tone={tone} />
            {section === 'complaints' && <TopicAdvice topic={topic} product={analysis.product} />}
            <Button
              label={t('reviews.analysis.readReviews', { count: topic.reviewCount })}
              variant="outlined"
              size="small"
              onPress={() => openAnalysisReviews(jobId, { topicId: topic.id })}
            />
          </TopicCard>
        );
      })}
      {analysis.averageRating !== undefined && (
        <AppText variant="caption" color="neutral">
          {t('reviews.analysis.effectExplanation')}
        </AppText>
      )}
    </>
  );
}
