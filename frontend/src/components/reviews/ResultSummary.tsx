import { AppError, type Failure } from '@shelfgrade/core/errors';
import type { Job } from '@shelfgrade/core/jobs';
import type { ReviewResult } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { spacing } from '../../theme';
import { AiNote } from '../ai/AiNote';
import { AppText, Card, Notice } from '../common';
import { LinkSellerCard } from '../seller/LinkSellerCard';

interface ResultSummaryProps {
  job: Job;
  result: ReviewResult & { summary?: string };
  /** Says what is missing when Amazon gave no data about the product. */
  productFailureTitle?: string;
}

/** The model's summary with its note and flag, and what the result had to do without. */
export function ResultSummary({ job, result, productFailureTitle }: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { summary, hasAiContent, aiFailure, productFailure } = result;
  const describeFailure = ({ code, parameters }: Failure): string =>
    getErrorMessage(new AppError(code, parameters));
  return (
    <>
      {hasAiContent && (
        <Card gap="none" style={styles.card}>
          {summary ? (
            <AppText variant="bodyLarge" selectable style={styles.summary}>
              {summary}
            </AppText>
          ) : null}
          <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
        </Card>
      )}
      {aiFailure && (
        <Notice
          title={t('reviews.withoutAi.title')}
          message={t(
            aiFailure.code === 'aiQuotaExceeded'
              ? 'reviews.withoutAi.quotaExceeded'
              : 'reviews.withoutAi.unavailable',
          )}
        />
      )}
      {productFailure?.code === 'sellerLinkRequired' ? (
        <LinkSellerCard message={t('reviews.linkForProduct')} />
      ) : (
        productFailure && (
          <Notice
            tone="warning"
            title={productFailureTitle}
            message={describeFailure(productFailure)}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  summary: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
