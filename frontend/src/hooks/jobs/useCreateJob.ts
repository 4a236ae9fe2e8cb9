import type { Job, JobContract } from '@shelfgrade/core/jobs';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi, useApiClient } from '../../context/ApiContext';
import { getJobRoute } from '../../utils/getJobRoute';
import { useRequestId } from './useRequestId';

function openJob(job: Job): void {
  router.push(getJobRoute(job));
}

/** Creates a job of the contract's kind, then calls `onCreated`, which by default opens its screen. */
export function useCreateJob<Input>(
  contract: JobContract<Input, unknown>,
  onCreated: (job: Job, input: Input) => void = openJob,
): UseMutationResult<Job, unknown, Input> {
  const api = useApi();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { getRequestId, resetRequestId } = useRequestId();

  return useMutation({
    mutationFn: (input: Input) =>
      apiClient.createJob.mutate({ requestId: getRequestId(input), kind: contract.kind, input }),
    onSuccess: (job, input) => {
      resetRequestId();
      if (job.status === 'queued') {
        queryClient.setQueryData(api.getJob.queryKey({ jobId: job.id }), { job, output: null });
      }
      void queryClient.invalidateQueries(api.listJobs.pathFilter());
      onCreated(job, input);
    },
  });
}
