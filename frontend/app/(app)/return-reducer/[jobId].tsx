import { returnReducerContract } from '@shelfgrade/core/review-results';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../src/components/common';
import { ReturnReportResult } from '../../../src/components/returns/ReturnReportResult';
import { ResultScreen } from '../../../src/components/reviews/ResultScreen';
import { useShareTexts } from '../../../src/hooks/reviews/useShareTexts';

export default function ReturnReportRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ResultScreen
      contract={returnReducerContract}
      formatShareText={useShareTexts().formatReturnReport}
      renderAlternatives={() => (
        <Button
          label={t('reviews.returns.pasteReasons')}
          variant="outlined"
          onPress={() => router.dismissTo('/return-reducer')}
        />
      )}
    >
      {(report, job) => <ReturnReportResult job={job} report={report} />}
    </ResultScreen>
  );
}
