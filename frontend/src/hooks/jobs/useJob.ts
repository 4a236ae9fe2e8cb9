import { isJobFinished, type Job, type JobContract } from '@shelfgrade/core/jobs';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';
import { useLockStore } from '../../store/lockStore';

const FIRST_POLL_DELAY_MS = 1_000;
const POLL_INTERVAL_MS = 3_000;

export interface JobState<Output> {
  job: Job;
  /** Defined when the job is done. */
  output?: Output;
}

/** Polls a job until it has finished, and marks it as seen once its screen shows the outcome. */
export function useJob<Output>(
  contract: JobContract<unknown, Output>,
  jobId: string,
): UseQueryResult<JobState<Output>, unknown> {
  const api = useApi();
  const select = useCallback(
    ({ job, output }: ApiOutputs['getJob']): JobState<Output> => ({
      job,
      output: job.status === 'done' ? contract.outputSchema.parse(output) : undefined,
    }),
    [contract],
  );
  const query = useQuery({
    ...api.getJob.queryOptions({ jobId }),
    select,
    staleTime: ({ state }) =>
      state.data && isJobFinished(state.data.job) ? Infinity : FIRST_POLL_DELAY_MS,
    refetchInterval: ({ state }) => {
      if (!state.data || isJobFinished(state.data.job)) {
        return false;
      }
      return state.dataUpdateCount <= 1 ? FIRST_POLL_DELAY_MS : POLL_INTERVAL_MS;
    },
  });
  useMarkJobSeen(query.data?.job);
  return query;
}

function useMarkJobSeen(job: Job | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isContentHidden = useLockStore((state) => state.isContentHidden);
  const { mutate } = useMutation(
    api.markJobSeen.mutationOptions({
      // A finished job changes histories, alerts, the AI quota and academy progress.
      onSuccess: () => void queryClient.invalidateQueries(),
    }),
  );
  const unseenJobId = job && isJobFinished(job) && !job.isSeen ? job.id : undefined;

  useEffect(() => {
    if (unseenJobId && isFocused && !isContentHidden) {
      mutate({ jobId: unseenJobId });
    }
  }, [unseenJobId, isFocused, isContentHidden, mutate]);
}
