import type { Job } from '@shelfgrade/core/jobs';
import type { AmazonTopics } from '@shelfgrade/core/review-results';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useFormatMonth } from '../../hooks/reviews/useFormatMonth';
import { BarChart } from '../charts/BarChart';
import { AppText, ChipGroup, SectionHeader } from '../common';
import { EmptySection } from './EmptySection';
import { ImportOptions } from './ImportOptions';
import { QuoteList } from './QuoteList';
import { ResultHeading } from './ResultHeading';
import { ResultSummary } from './ResultSummary';
import { SafetyCard } from './SafetyCard';
import { TopicAdvice } from './TopicAdvice';
import { TopicCard } from './TopicCard';

const SECTIONS = ['complaints', 'praise'] as const;

/** Amazon's own topics. They have a share of reviews and a trend each, but no stars. */
export function AmazonTopicsResult({ job, result }: { job: Job; result: AmazonTopics }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatMonth = useFormatMonth();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    result.complaints.length > 0 ? 'complaints' : 'praise',
  );
  const topics = result[section];
  const tone = section === 'praise' ? 'primary' : 'error';
  const maxPercent = Math.max(...topics.map(({ mentionPercent = 0 }) => mentionPercent));
  return (
    <>
      <ResultHeading title={job.subject} product={result.product} />
      <SafetyCard reports={result.safetyReports} />
      <ResultSummary job={job} result={result} />
      <ChipGroup
        label={t('reviews.sections.label')}
        options={SECTIONS.map((value) => ({ value, label: t(`reviews.sections.${value}`) }))}
        value={section}
        onSelect={setSection}
      />
      {topics.length === 0 && <EmptySection section={section} />}
      {topics.map((topic, index) => (
        <TopicCard
          key={topic.id}
          name={topic.name ?? topic.label}
          caption={
            topic.mentionCount
              ? t('reviews.amazon.mentionCount', { count: topic.mentionCount })
              : undefined
          }
          tag={topic.mentionPercent ? formatPercent(topic.mentionPercent / 100) : undefined}
          tone={tone}
          ratio={topic.mentionPercent && topic.mentionPercent / maxPercent}
          isInitiallyExpanded={index === 0}
        >
          <QuoteList quotes={topic.snippets} tone={tone} />
          <BarChart
            label={t('reviews.amazon.trend')}
            tone={tone}
            height={48}
            bars={topic.months.map(({ month, mentionPercent }) => ({
              label: formatMonth(month),
              value: mentionPercent,
              valueText: t('reviews.amazon.share', {
                percent: formatPercent(mentionPercent / 100),
              }),
            }))}
          />
          {section === 'complaints' && <TopicAdvice topic={topic} product={result.product} />}
        </TopicCard>
      ))}
      <AppText variant="caption" color="neutral">
        {t('reviews.amazon.basis', {
          start: formatMonth(result.startDate.slice(0, 7)),
          end: formatMonth(result.endDate.slice(0, 7)),
        })}
      </AppText>
      <SectionHeader title={t('reviews.amazon.goDeeper')} />
      <ImportOptions asin={result.product?.asin} marketplace={result.product?.marketplace} />
    </>
  );
}
