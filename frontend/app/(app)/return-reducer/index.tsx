import { documentIdSchema } from '@shelfgrade/core/ids';
import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { returnReducerContract } from '@shelfgrade/core/review-results';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  Notice,
  TextField,
} from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { ProductCard } from '../../../src/components/reviews/ProductCard';
import { SavedAnalysisField } from '../../../src/components/returns/SavedAnalysisField';
import { RecentResults } from '../../../src/components/tools/RecentResults';
import { useDraft } from '../../../src/hooks/common/useDraft';
import { useCreateJob } from '../../../src/hooks/jobs/useCreateJob';
import { useProductField } from '../../../src/hooks/product/useProductField';

const textSchema = z.string();

export default function ReturnReducerRoute(): ReactNode {
  const { t } = useTranslation();
  const field = useProductField();
  const [analysisJobId, setAnalysisJobId] = useState(
    documentIdSchema.catch('').parse(useLocalSearchParams().analysisJobId),
  );
  const [reasonsText = '', setReasonsText] = useDraft('returnReasons', textSchema);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const createJob = useCreateJob(returnReducerContract);
  const hasProduct = field.text.trim() !== '';
  const hasSource = hasProduct || analysisJobId !== '' || reasonsText.trim() !== '';
  const isTooLong = reasonsText.length > MAX_TEXT_LENGTH;

  function submitSources(): void {
    setIsSubmitted(true);
    const product = hasProduct ? field.validate() : undefined;
    if (hasSource && !isTooLong && (product || !hasProduct)) {
      createJob.mutate({ product, analysisJobId: analysisJobId || undefined, reasonsText });
    }
  }

  return (
    <Screen
      title={t('common.jobs.kinds.returnReducer')}
      footer={
        <>
          {isSubmitted && !hasSource && (
            <Notice tone="error" message={t('reviews.returns.sourceRequired')} />
          )}
          <ErrorNotice error={createJob.error} />
          <Button
            label={t('reviews.returns.submit')}
            isLoading={createJob.isPending}
            onPress={submitSources}
          />
        </>
      }
    >
      <AppText color="neutral">{t('reviews.returns.introduction')}</AppText>
      <ProductCard
        title={t('reviews.returns.productLabel')}
        hint={t('reviews.returns.categoryNote')}
        field={field}
      />
      <SavedAnalysisField value={analysisJobId} onSelect={setAnalysisJobId} />
      <Card>
        <TextField
          label={t('reviews.returns.reasonsLabel')}
          placeholder={t('reviews.returns.reasonsPlaceholder')}
          hint={t('reviews.returns.reasonsHint')}
          error={isTooLong ? t('errors.textTooLong', { limit: MAX_TEXT_LENGTH }) : undefined}
          value={reasonsText}
          onChangeText={setReasonsText}
          minLines={4}
        />
      </Card>
      <RecentResults kinds={['returnReducer']} />
    </Screen>
  );
}
