import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { useClearDevice } from '../auth/useSignOut';

/** Takes the user's password, or undefined to re-authenticate with the platform's sheet. */
export function useDeleteAccount(): UseMutationResult<void, unknown, string | undefined> {
  const { authentication, push } = useServices();
  const apiClient = useApiClient();
  const clearDevice = useClearDevice();
  return useMutation({
    mutationFn: async (password: string | undefined) => {
      if (await authentication.reauthenticateForDeletion(password)) {
        await apiClient.deleteAccount.mutate();
        await clearDevice();
        await push.clearNotifications();
      }
    },
  });
}
