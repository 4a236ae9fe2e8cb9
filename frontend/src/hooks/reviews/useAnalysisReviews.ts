import type { HighlightedReview, ReviewFilter } from '@shelfgrade/core/review-results';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi } from '../../context/ApiContext';

export function openAnalysisReviews(jobId: string, filter: ReviewFilter): void {
  router.push({ pathname: '/reviews/list', params: { jobId, ...filter } });
}

export function useAnalysisReviews(
  jobId: string,
  filter: ReviewFilter,
): UseInfiniteQueryResult<HighlightedReview[], unknown> {
  return useInfiniteQuery({
    ...useApi().listAnalysisReviews.infiniteQueryOptions(
      { jobId, filter },
      { getNextPageParam: (page) => page.nextCursor },
    ),
    select: ({ pages }) => pages.flatMap(({ reviews }) => reviews),
    staleTime: Infinity,
  });
}
