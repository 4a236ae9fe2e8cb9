import { SELLER_LINK_PATH, type ConsentRenewal } from '@shelfgrade/core/seller';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi, useApiClient } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { useMarketplace } from '../common/useMarketplace';
import type { Dashboard } from './useSellerDashboard';

/** Opens Amazon's consent page, and then the route that handles its result. */
export function useStartSellerLink(): UseMutationResult<
  void,
  unknown,
  { renewal?: ConsentRenewal }
> {
  const apiClient = useApiClient();
  const { consentBrowser } = useServices();
  const [marketplace] = useMarketplace();
  return useMutation({
    mutationFn: async ({ renewal }) => {
      const { consentUrl } = await apiClient.startSellerLink.mutate({
        marketplace,
        renewal,
        returnUrl: consentBrowser.getReturnUrl(),
      });
      const params = await consentBrowser.openConsentPage(consentUrl);
      if (params) {
        // Android also hands the deep link to the router; `navigate` reuses the route that it opened.
        router.navigate({ pathname: `/${SELLER_LINK_PATH}`, params });
      }
    },
  });
}

/** Returns the function that drops cached data of the previous link and shows `dashboard`. */
function useReplaceSellerData(): (dashboard: Dashboard) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return (dashboard) => {
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.setQueryData(api.getSellerDashboard.queryKey(), dashboard);
    void queryClient.invalidateQueries();
  };
}

export function useCompleteSellerLink(): UseMutationResult<
  Dashboard,
  unknown,
  { activationCode: string }
> {
  return useMutation(
    useApi().completeSellerLink.mutationOptions({ onSuccess: useReplaceSellerData() }),
  );
}

export function useUnlinkSeller(): UseMutationResult<Dashboard, unknown, void> {
  return useMutation(useApi().unlinkSeller.mutationOptions({ onSuccess: useReplaceSellerData() }));
}
