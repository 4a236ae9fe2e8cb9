import { reviewAnalysisContract } from '@shelfgrade/core/review-results';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../src/components/common';
import { AnalysisResult } from '../../../../src/components/reviews/AnalysisResult';
import { ImportOptions } from '../../../../src/components/reviews/ImportOptions';
import { ResultScreen } from '../../../../src/components/reviews/ResultScreen';
import { useShareTexts } from '../../../../src/hooks/reviews/useShareTexts';

export default function ReviewAnalysisRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ResultScreen
      contract={reviewAnalysisContract}
      formatShareText={useShareTexts().formatAnalysis}
      renderAlternatives={() => <ImportOptions />}
      footer={
        <Button
          label={t('reviews.draftReply')}
          icon="chatbubble-ellipses"
          onPress={() => router.push('/replies')}
        />
      }
    >
      {(analysis, job) => <AnalysisResult job={job} analysis={analysis} />}
    </ResultScreen>
  );
}
