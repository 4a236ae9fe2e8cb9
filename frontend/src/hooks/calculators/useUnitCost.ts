import type { UnitCostKey } from '@shelfgrade/core/fees';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi, useApiClient } from '../../context/ApiContext';
import type { ApiInputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** Returns the stored unit cost; undefined without a `key`, while it loads and when none is stored. */
export function useUnitCost(key: UnitCostKey | undefined): number | undefined {
  const { data } = useQuery(
    useApi().getUnitCost.queryOptions(key ?? skipToken, { meta: PERSISTED_QUERY }),
  );
  return data ?? undefined;
}

export function useSetUnitCost(): UseMutationResult<void, unknown, ApiInputs['setUnitCost']> {
  const api = useApi();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ApiInputs['setUnitCost']) => apiClient.setUnitCost.mutate(input),
    onSuccess: (_result, { unitCost, ...key }) => {
      queryClient.setQueryData(api.getUnitCost.queryKey(key), unitCost);
      // The assistant's profit figures derive from unit costs.
      void queryClient.invalidateQueries();
    },
  });
}
