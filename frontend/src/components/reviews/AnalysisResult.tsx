import type { Job } from '@shelfgrade/core/jobs';
import {
  MIN_RELIABLE_REVIEW_COUNT,
  SAFETY_TOPIC_ID,
  type ReviewAnalysis,
} from '@shelfgrade/core/review-results';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openAnalysisReviews } from '../../hooks/reviews/useAnalysisReviews';
import { ChipGroup, ListRow, Notice, RowGroup } from '../common';
import { ExtendAnalysisRow } from './ExtendAnalysisRow';
import { RankedTopicList } from './RankedTopicList';
import { RatingCard } from './RatingCard';
import { ResultHeading } from './ResultHeading';
import { ResultSummary } from './ResultSummary';
import { ReviewGroupList } from './ReviewGroupList';
import { SafetyCard } from './SafetyCard';

const SECTIONS = ['complaints', 'praise', 'months', 'variants'] as const;

export function AnalysisResult({
  job,
  analysis,
}: {
  job: Job;
  analysis: ReviewAnalysis;
}): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('complaints');
  return (
    <>
      <ResultHeading title={job.subject} product={analysis.product} />
      <SafetyCard
        reports={analysis.safetyReports}
        onOpenReviews={() => openAnalysisReviews(job.id, { topicId: SAFETY_TOPIC_ID })}
      />
      <RatingCard analysis={analysis} />
      {analysis.reviewCount < MIN_RELIABLE_REVIEW_COUNT && (
        <Notice
          tone="warning"
          title={t('reviews.analysis.smallSampleTitle')}
          message={t('reviews.analysis.smallSampleMessage', { minimum: MIN_RELIABLE_REVIEW_COUNT })}
        />
      )}
      <ResultSummary
        job={job}
        result={analysis}
        productFailureTitle={t('reviews.analysis.listingNotCompared')}
      />
      <ChipGroup
        label={t('reviews.sections.label')}
        options={SECTIONS.map((value) => ({ value, label: t(`reviews.sections.${value}`) }))}
        value={section}
        onSelect={setSection}
      />
      {section === 'complaints' || section === 'praise' ? (
        <RankedTopicList jobId={job.id} analysis={analysis} section={section} />
      ) : (
        <ReviewGroupList jobId={job.id} analysis={analysis} section={section} />
      )}
      <RowGroup>
        <ListRow
          icon="list"
          tone="info"
          title={t('reviews.list.all')}
          description={t('reviews.analysis.allReviewsHint')}
          onPress={() => openAnalysisReviews(job.id, {})}
        />
        <ExtendAnalysisRow job={job} product={analysis.product} />
        {analysis.complaints.length > 0 && (
          <ListRow
            icon="return-down-back"
            tone="warning"
            title={t('common.jobs.kinds.returnReducer')}
            description={t('reviews.analysis.returnReducerHint')}
            onPress={() =>
              router.push({
                pathname: '/return-reducer',
                params: {
                  analysisJobId: job.id,
                  asin: analysis.product?.asin,
                  marketplace: analysis.product?.marketplace,
                },
              })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
