import type { TermTarget, TrackedTerm } from '@shelfgrade/core/alerts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi, useApiClient } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useRefreshAlerts } from './useRefreshAlerts';

export function useTrackedTerms(): UseQueryResult<TrackedTerm[], unknown> {
  return useQuery(useApi().listTrackedTerms.queryOptions(undefined, { meta: PERSISTED_QUERY }));
}

export function useSetTermTracking(): UseMutationResult<
  TrackedTerm[],
  unknown,
  TermTarget & { isTracked: boolean }
> {
  const queryKey = useApi().listTrackedTerms.queryKey();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const refreshAlerts = useRefreshAlerts();
  return useMutation({
    // Each response is the whole list, so they must arrive in order.
    scope: { id: 'trackedTerms' },
    mutationFn: ({ term, asin, marketplace, isTracked }) =>
      apiClient[isTracked ? 'addTrackedTerm' : 'removeTrackedTerm'].mutate({
        term,
        asin,
        marketplace,
      }),
    onSuccess: async (terms) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, terms);
      refreshAlerts();
    },
  });
}
