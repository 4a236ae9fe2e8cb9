import { findReviewCountError } from '@shelfgrade/core/review-import';
import { MAX_ANALYSIS_NAME_LENGTH } from '@shelfgrade/core/review-results';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Button, ErrorNotice, Notice, TextField } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { ProductCard } from '../../../src/components/reviews/ProductCard';
import { ImportInput } from '../../../src/components/reviews/ImportInput';
import { IMPORT_METHODS } from '../../../src/components/reviews/ImportOptions';
import { ImportSummary } from '../../../src/components/reviews/ImportSummary';
import { useDraft } from '../../../src/hooks/common/useDraft';
import { useProductField } from '../../../src/hooks/product/useProductField';
import { useReviewSources } from '../../../src/hooks/reviews/useReviewSources';
import { useStartAnalysis } from '../../../src/hooks/reviews/useStartAnalysis';
import { getJobRoute } from '../../../src/utils/getJobRoute';

const methodSchema = z.enum(IMPORT_METHODS).catch('paste');
const nameSchema = z.string();

export default function ReviewImportRoute(): ReactNode {
  const { t } = useTranslation();
  const draft = useReviewSources();
  const field = useProductField();
  const [name = '', setName] = useDraft('reviewAnalysisName', nameSchema);
  const initialMethod = methodSchema.parse(useLocalSearchParams().method);
  const analysis = useStartAnalysis((job) => {
    router.replace(getJobRoute(job));
    draft.clearSources();
    setName(undefined);
  });
  const { reviews } = draft.combined;
  const countError = findReviewCountError(reviews);

  function startAnalysis(): void {
    const hasProduct = field.text.trim() !== '';
    const product = hasProduct ? field.validate() : undefined;
    if (product || !hasProduct) {
      analysis.mutate({ reviews, product, name: name.trim() });
    }
  }

  return (
    <Screen
      title={t('reviews.import.title')}
      footer={
        <>
          {field.isInvalid && <Notice tone="error" message={t('reviews.import.invalidProduct')} />}
          <ErrorNotice error={countError ?? analysis.error} />
          <Button
            label={
              reviews.length > 0
                ? t('reviews.import.submit', { count: reviews.length })
                : t('reviews.import.submitEmpty')
            }
            isDisabled={reviews.length === 0 || countError !== undefined}
            isLoading={analysis.isPending}
            onPress={startAnalysis}
          />
        </>
      }
    >
      <ImportInput draft={draft} initialMethod={initialMethod} />
      {(draft.sources.length > 0 || draft.text.trim() !== '') && <ImportSummary draft={draft} />}
      <ProductCard
        title={t('reviews.import.productLabel')}
        hint={t('reviews.import.productHint')}
        field={field}
      >
        <TextField
          label={t('reviews.import.nameLabel')}
          value={name}
          onChangeText={setName}
          maxLength={MAX_ANALYSIS_NAME_LENGTH}
        />
      </ProductCard>
      <AppText variant="caption" color="neutral" align="center">
        {t('reviews.import.privacy')}
      </AppText>
    </Screen>
  );
}
