import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { BillingState } from '../../services/billing';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { showToast } from '../../store/toastStore';

const QUERY_KEY = ['billing'];

export function useBillingState(): UseQueryResult<BillingState> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: useServices().billing.getEntitlements,
    meta: PERSISTED_QUERY,
  });
}

/** Runs a purchase or a restore, and says which plan the user has afterwards. */
export function useBillingAction(): UseMutationResult<
  BillingState,
  unknown,
  () => Promise<BillingState>
> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: () => Promise<BillingState>) => action(),
    onSuccess: (state) => {
      queryClient.setQueryData(QUERY_KEY, state);
      showToast(t('settings.plan.current', { plan: t(`settings.plan.names.${state.planId}`) }));
    },
  });
}
