import { productIdSchema } from '@shelfgrade/core/product-id';
import { reviewTopicsContract } from '@shelfgrade/core/review-results';
import type { ReactNode } from 'react';
import { AmazonTopicsResult } from '../../../../src/components/reviews/AmazonTopicsResult';
import { ImportOptions } from '../../../../src/components/reviews/ImportOptions';
import { ResultScreen } from '../../../../src/components/reviews/ResultScreen';
import { useShareTexts } from '../../../../src/hooks/reviews/useShareTexts';

export default function ReviewTopicsRoute(): ReactNode {
  return (
    <ResultScreen
      contract={reviewTopicsContract}
      formatShareText={useShareTexts().formatAmazonTopics}
      renderAlternatives={({ parameters }) => (
        <ImportOptions {...productIdSchema.safeParse(parameters).data} />
      )}
    >
      {(result, job) => <AmazonTopicsResult job={job} result={result} />}
    </ResultScreen>
  );
}
