import type { Job } from '@shelfgrade/core/jobs';
import type { ProductReference } from '@shelfgrade/core/product-id';
import type { Review } from '@shelfgrade/core/review-import';
import { reviewAnalysisContract } from '@shelfgrade/core/review-results';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../context/ApiContext';
import { useCreateJob } from '../jobs/useCreateJob';
import { useRequestId } from '../jobs/useRequestId';

interface AnalysisRequest {
  reviews: Review[];
  name: string;
  product: ProductReference | undefined;
}

/** Uploads the reviews and creates their job. Repeating an unchanged request creates one job. */
export function useStartAnalysis(
  onCreated: (job: Job) => void,
): UseMutationResult<Job, unknown, AnalysisRequest> {
  const apiClient = useApiClient();
  const { getRequestId, resetRequestId } = useRequestId();
  const createJob = useCreateJob(reviewAnalysisContract, onCreated);
  return useMutation({
    mutationFn: async ({ reviews, name, product }: AnalysisRequest) => {
      const uploadId = getRequestId(reviews);
      await apiClient.uploadReviews.mutate({ uploadId, reviews });
      return createJob.mutateAsync({ uploadId, name, product });
    },
    onSuccess: resetRequestId,
  });
}
