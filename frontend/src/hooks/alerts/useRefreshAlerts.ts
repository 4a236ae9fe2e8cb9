import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../../context/ApiContext';

/** Returns the function that refetches the alert lists and details. */
export function useRefreshAlerts(): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.invalidateQueries(api.listAlerts.pathFilter());
    void queryClient.invalidateQueries(api.getAlert.pathFilter());
  }, [api, queryClient]);
}
