import { AppError } from '@shelfgrade/core/errors';
import { useMutation } from '@tanstack/react-query';
import { useApiClient } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { createUserStorage } from '../../services/userStorage';
import { getFailure } from '../../utils/getFailure';
import { PUSH_TOKEN_ITEM_NAME, PUSH_TOKEN_SCOPE } from './pushToken';

/**
 * Returns the function that stops notifications to this device. It rejects while the server keeps
 * the token, because a device cannot stop them itself: expo-notifications has no unregistration
 * on iOS, and that of Android needs a connection.
 */
export function useUnregisterPush(): () => Promise<void> {
  const { push } = useServices();
  const { user } = useSession();
  const apiClient = useApiClient();
  return useMutation({
    scope: PUSH_TOKEN_SCOPE,
    mutationFn: async () => {
      const token = await createUserStorage(user.uid).getItem(PUSH_TOKEN_ITEM_NAME);
      if (token) {
        await apiClient.unregisterPushToken.mutate({ token }).catch((error: unknown) => {
          throw getFailure(error).code === 'offline'
            ? new AppError('signOutNeedsConnection')
            : error;
        });
      }
      await push.clearNotifications();
    },
  }).mutateAsync;
}
