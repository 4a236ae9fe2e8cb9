import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';

const PENDING_SYNC_POLL_INTERVAL_MS = 3_000;

export type Dashboard = ApiOutputs['getSellerDashboard'];

export function useSellerDashboard(): UseQueryResult<Dashboard, unknown> {
  return useQuery(
    useApi().getSellerDashboard.queryOptions(undefined, {
      meta: PERSISTED_QUERY,
      refetchInterval: ({ state }) =>
        state.data?.syncStatus === 'pending' && PENDING_SYNC_POLL_INTERVAL_MS,
    }),
  );
}

export function useRetrySellerSync(): UseMutationResult<Dashboard, unknown, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation(
    api.retrySellerSync.mutationOptions({
      onSuccess: (dashboard) =>
        queryClient.setQueryData(api.getSellerDashboard.queryKey(), dashboard),
    }),
  );
}
