import { alertStateSchema, type Alert } from '@shelfgrade/core/alerts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';

/** Starts from the cached lists, so that the detail screen draws at once and offline. */
export function useAlert(alertId: string): UseQueryResult<Alert, unknown> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...api.getAlert.queryOptions({ alertId }),
    gcTime: 0,
    initialData: () =>
      alertStateSchema.options
        .flatMap(
          (state) =>
            queryClient.getQueryData(api.listAlerts.infiniteQueryKey({ state }))?.pages ?? [],
        )
        .flatMap(({ alerts }) => alerts)
        .find(({ id }) => id === alertId),
  });
}
