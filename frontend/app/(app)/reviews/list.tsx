import { reviewFilterSchema } from '@shelfgrade/core/review-results';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewListScreen } from '../../../src/components/reviews/ReviewListScreen';

export default function ReviewListRoute(): ReactNode {
  const { jobId, topicId, month, variant } = useLocalSearchParams();
  return (
    <ReviewListScreen
      jobId={String(jobId)}
      filter={reviewFilterSchema.catch({}).parse({ topicId, month, variant })}
    />
  );
}
