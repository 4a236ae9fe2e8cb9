import type { Job } from '@shelfgrade/core/jobs';
import type { ReviewedProduct } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useExtendAnalysis } from '../../hooks/reviews/useExtendAnalysis';
import { ListRow } from '../common';

export function ExtendAnalysisRow({
  job,
  product,
}: {
  job: Job;
  product: ReviewedProduct | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useExtendAnalysis(job, product);
  return (
    <ListRow
      icon="add"
      tone="primary"
      title={t('reviews.analysis.extend')}
      description={t('reviews.analysis.extendHint')}
      trailing={isPending ? <ActivityIndicator size={20} /> : undefined}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}
