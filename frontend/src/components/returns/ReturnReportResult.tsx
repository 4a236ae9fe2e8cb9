import type { Job } from '@shelfgrade/core/jobs';
import {
  OTHER_CAUSE_ID,
  type ReturnCause,
  type ReturnReport,
} from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useTopicText } from '../../hooks/reviews/useTopicText';
import { spacing } from '../../theme';
import {
  AppText,
  Card,
  CopyButton,
  FigureRow,
  ProgressBar,
  Row,
  SectionHeader,
  Tag,
} from '../common';
import { QuoteList } from '../reviews/QuoteList';
import { ResultHeading } from '../reviews/ResultHeading';
import { ResultSummary } from '../reviews/ResultSummary';
import { SafetyCard } from '../reviews/SafetyCard';
import { TopicAdvice } from '../reviews/TopicAdvice';

const ACTION_AREAS = ['listing', 'product', 'packaging'] as const;
const MAX_QUOTE_COUNT = 2;

function CauseCard({ cause, report }: { cause: ReturnCause; report: ReturnReport }): ReactNode {
  const { formatPercent } = useFormatters();
  const { getName, getAction, listEvidence } = useTopicText();
  const isOther = cause.id === OTHER_CAUSE_ID;
  const returnRatio = (cause.returnCount ?? 0) / (report.returnCount ?? 1);
  return (
    <Card>
      <Row>
        <AppText role="heading" variant="subheading" fill>
          {getName(cause)}
        </AppText>
        {returnRatio > 0 && <AppText variant="heading">{formatPercent(returnRatio)}</AppText>}
      </Row>
      {returnRatio > 0 && <ProgressBar ratio={returnRatio} tone={isOther ? 'neutral' : 'error'} />}
      <Row wrap gap="xs">
        {listEvidence(cause).map((label) => (
          <Tag key={label} label={label} />
        ))}
      </Row>
      <QuoteList
        quotes={isOther ? cause.quotes : cause.quotes.slice(0, MAX_QUOTE_COUNT)}
        tone="error"
      />
      {!isOther && (
        <>
          <TopicAdvice topic={cause} product={report.product} />
          <Row justify="flex-end" style={styles.copy}>
            <CopyButton
              hasLabel
              subject={getName(cause)}
              text={`${getName(cause)}\n${getAction(cause).text}`}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

export function ReturnReportResult({ job, report }: { job: Job; report: ReturnReport }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getAction } = useTopicText();
  const { returnCount, reviewCount, categoryName } = report;
  const areas = report.causes
    .filter(({ id }) => id !== OTHER_CAUSE_ID)
    .map((cause) => getAction(cause).area);
  const sources = [
    returnCount && t('reviews.returns.returnCount', { count: returnCount }),
    reviewCount && t('reviews.reviewCount', { count: reviewCount }),
    categoryName && t('reviews.returns.categorySource', { name: categoryName }),
  ].filter(Boolean);
  return (
    <>
      <ResultHeading title={job.subject} product={report.product} />
      <SafetyCard reports={report.safetyReports} />
      <Card>
        <AppText role="heading" variant="subheading">
          {t('reviews.returns.changes')}
        </AppText>
        <FigureRow
          figures={ACTION_AREAS.map((area) => ({
            label: t(`reviews.returns.areas.${area}`),
            value: formatNumber(areas.filter((candidate) => candidate === area).length),
          }))}
        />
        <AppText variant="caption" color="neutral">
          {t('reviews.returns.basis', { sources: sources.join(' · ') })}
        </AppText>
      </Card>
      <ResultSummary
        job={job}
        result={report}
        productFailureTitle={t('reviews.returns.withoutAmazon')}
      />
      <SectionHeader title={t('reviews.returns.causes')} />
      {report.causes.map((cause) => (
        <CauseCard key={cause.id} cause={cause} report={report} />
      ))}
      {categoryName ? (
        <AppText variant="caption" color="neutral">
          {t('reviews.returns.categoryNote')}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ copy: { marginTop: -spacing.sm, marginBottom: -spacing.md } });
