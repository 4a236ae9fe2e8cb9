import type { Job } from '@shelfgrade/core/jobs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../context/ApiContext';
import { useRequestId } from './useRequestId';

/** Creates a new job from the stored input of the failed job `jobId`. */
export function useRetryJob(
  jobId: string,
  onRetried: (newJobId: string) => void,
): UseMutationResult<Job, unknown, void> {
  const apiClient = useApiClient();
  const { getRequestId } = useRequestId();
  return useMutation({
    mutationFn: () => apiClient.retryJob.mutate({ jobId, requestId: getRequestId(jobId) }),
    onSuccess: (job) => onRetried(job.id),
  });
}
