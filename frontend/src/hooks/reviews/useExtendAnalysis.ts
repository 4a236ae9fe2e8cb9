import type { Job } from '@shelfgrade/core/jobs';
import { createReviewImport, type Review } from '@shelfgrade/core/review-import';
import type { ReviewedProduct } from '@shelfgrade/core/review-results';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../context/ApiContext';
import type { ApiClient } from '../../services/apiClient';
import { showToast } from '../../store/toastStore';
import { useErrorMessage } from '../common/useErrorMessage';
import { useReviewSources } from './useReviewSources';

async function fetchReviews(apiClient: ApiClient, jobId: string, cursor = 0): Promise<Review[]> {
  const page = await apiClient.listAnalysisReviews.query({ jobId, filter: {}, cursor });
  const laterReviews =
    page.nextCursor === null ? [] : await fetchReviews(apiClient, jobId, page.nextCursor);
  return [...page.reviews.map(({ highlights, ...review }) => review), ...laterReviews];
}

/** Opens the import screen with the reviews of a saved analysis. */
export function useExtendAnalysis(
  job: Job,
  product: ReviewedProduct | undefined,
): UseMutationResult<Review[], unknown, void> {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const getErrorMessage = useErrorMessage();
  const { addSource } = useReviewSources();
  return useMutation({
    mutationFn: () => fetchReviews(apiClient, job.id),
    onSuccess: (reviews) => {
      addSource({
        id: job.id,
        name: job.subject || t('common.jobs.kinds.reviewAnalysis'),
        ...createReviewImport(reviews),
      });
      router.push({
        pathname: '/reviews/import',
        params: { asin: product?.asin, marketplace: product?.marketplace },
      });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
