import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useUnregisterPush } from '../notifications/useUnregisterPush';

/** Stops this device's notifications and signs out, which erases the user's data on the device. */
export function useSignOut(): UseMutationResult<void, unknown, void> {
  const { authentication, lock } = useServices();
  const { uid } = useSession().user;
  const unregisterPush = useUnregisterPush();
  return useMutation({
    mutationFn: async () => {
      await unregisterPush();
      await authentication.signOut();
      // The flag goes last, so that a failed sign-out leaves the app locked.
      await lock.deleteLockFlag(uid);
    },
  });
}
