import type { Job, JobKind } from '@shelfgrade/core/jobs';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** The user's jobs of `kinds`, newest first. */
export function useSavedResults(kinds: JobKind[]): UseInfiniteQueryResult<Job[], unknown> {
  return useInfiniteQuery({
    ...useApi().listJobs.infiniteQueryOptions(
      { kinds },
      { getNextPageParam: (page) => page.nextCursor },
    ),
    select: ({ pages }) => pages.flatMap(({ jobs }) => jobs),
    meta: PERSISTED_QUERY,
  });
}
