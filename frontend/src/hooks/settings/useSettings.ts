import { mergeSettings, type Settings, type SettingsUpdate } from '@shelfgrade/core/account';
import { MINUTE_MS } from '@shelfgrade/core/time';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { showToast } from '../../store/toastStore';
import { useErrorMessage } from '../common/useErrorMessage';

export function useAccount(): UseQueryResult<ApiOutputs['getAccount'], unknown> {
  return useQuery(
    useApi().getAccount.queryOptions(undefined, { meta: PERSISTED_QUERY, staleTime: MINUTE_MS }),
  );
}

/** Returns undefined until the account has loaded once on this device. */
export function useSettings(): Settings | undefined {
  return useAccount().data?.settings;
}

/** Returns the function that applies a change at once, and reverts it with a message if saving fails. */
export function useUpdateSettings(): (update: SettingsUpdate) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const queryKey = api.getAccount.queryKey();

  const { mutate } = useMutation(
    api.updateSettings.mutationOptions({
      // Changes reach the server in the order in which they were made.
      scope: { id: 'settings' },
      onMutate: async (update) => {
        await queryClient.cancelQueries({ queryKey });
        const previousAccount = queryClient.getQueryData(queryKey);
        queryClient.setQueryData(
          queryKey,
          (account) => account && { ...account, settings: mergeSettings(account.settings, update) },
        );
        return previousAccount;
      },
      onSuccess: (account) => {
        const isLastChange =
          queryClient.isMutating({ mutationKey: api.updateSettings.mutationKey() }) === 1;
        if (isLastChange) {
          queryClient.setQueryData(queryKey, account);
        }
      },
      onError: (error, _update, previousAccount) => {
        queryClient.setQueryData(queryKey, previousAccount);
        void queryClient.invalidateQueries({ queryKey });
        showToast(getErrorMessage(error));
      },
    }),
  );
  return mutate;
}
