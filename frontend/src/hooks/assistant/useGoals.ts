import type { Goal } from '@shelfgrade/core/assistant';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import type { ApiInputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';

export function useGoals(): UseQueryResult<Goal[], unknown> {
  return useQuery(useApi().listGoals.queryOptions(undefined, { meta: PERSISTED_QUERY }));
}

function useInvalidateGoals(): () => Promise<unknown> {
  const api = useApi();
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries(api.listGoals.queryFilter()),
      queryClient.invalidateQueries(api.getBriefing.queryFilter()),
    ]);
}

export function useSaveGoal(): UseMutationResult<void, unknown, ApiInputs['saveGoal']> {
  return useMutation(useApi().saveGoal.mutationOptions({ onSuccess: useInvalidateGoals() }));
}

export function useDeleteGoal(): UseMutationResult<void, unknown, ApiInputs['deleteGoal']> {
  return useMutation(useApi().deleteGoal.mutationOptions({ onSuccess: useInvalidateGoals() }));
}
