import { isJobFinished, JOB_KINDS, type Job, type JobKind } from '@shelfgrade/core/jobs';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { TOOL_IDS_BY_JOB_KIND } from '../../components/tools/toolCatalog';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';

const POLL_INTERVAL_MS = 3_000;
const TOOL_JOB_KINDS: JobKind[] = JOB_KINDS.filter((kind) => TOOL_IDS_BY_JOB_KIND[kind]);

/** Returns the jobs of `kinds`, newest first, and polls while one is unfinished. */
export function useToolResults(
  kinds: JobKind[] = TOOL_JOB_KINDS,
): UseInfiniteQueryResult<Job[], unknown> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...useApi().listJobs.infiniteQueryOptions(
      { kinds },
      { getNextPageParam: (page) => page.nextCursor },
    ),
    meta: PERSISTED_QUERY,
    subscribed: isFocused,
    select: ({ pages }) => pages.flatMap((page) => page.jobs),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.jobs.every(isJobFinished) === false ? POLL_INTERVAL_MS : false,
  });
}
