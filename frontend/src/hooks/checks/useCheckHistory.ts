import type { CheckedProduct } from '@shelfgrade/core/checks';
import { isJobFinished, type Job } from '@shelfgrade/core/jobs';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';

const POLL_INTERVAL_MS = 3_000;

interface CheckHistory {
  products: CheckedProduct[];
  pendingJobs: Job[];
}

/** The checked products, refreshed when their screen gains focus and while a check is running. */
export function useCheckHistory(): UseInfiniteQueryResult<CheckHistory, unknown> {
  const api = useApi();
  return useInfiniteQuery({
    ...api.listCheckHistory.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor },
    ),
    meta: PERSISTED_QUERY,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.pendingJobs.some((job) => !isJobFinished(job))
        ? POLL_INTERVAL_MS
        : false,
    select: ({ pages }) => ({
      products: pages.flatMap((page) => page.products),
      pendingJobs: pages.flatMap((page) => page.pendingJobs),
    }),
  });
}
