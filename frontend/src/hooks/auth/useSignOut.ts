import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useUnregisterPush } from '../notifications/useUnregisterPush';

/** Returns the function that signs out without calling the API, which erases the user's data on the device. */
export function useClearDevice(): () => Promise<void> {
  const { authentication, lock } = useServices();
  const { uid } = useSession().user;
  return async () => {
    await authentication.signOut();
    // The flag goes last, so that a failed sign-out leaves the app locked.
    await lock.deleteLockFlag(uid);
  };
}

export function useSignOut(): UseMutationResult<void, unknown, void> {
  const unregisterPush = useUnregisterPush();
  const clearDevice = useClearDevice();
  return useMutation({
    mutationFn: async () => {
      await unregisterPush();
      await clearDevice();
    },
  });
}
