import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useApiClient } from '../../context/ApiContext';

export function useDeleteResult(
  jobId: string,
  onDeleted: () => void,
): UseMutationResult<void, unknown, void> {
  const api = useApi();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.deleteReviewResult.mutate({ jobId }),
    onSuccess: () => {
      onDeleted();
      queryClient.removeQueries(api.getJob.queryFilter({ jobId }));
      queryClient.removeQueries(api.listAnalysisReviews.pathFilter());
      void queryClient.invalidateQueries(api.listJobs.pathFilter());
    },
  });
}
