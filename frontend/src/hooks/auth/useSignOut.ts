import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUnregisterPush } from '../notifications/useUnregisterPush';

/** Stops this device's notifications and signs out, which erases the user's data on the device. */
export function useSignOut(): UseMutationResult<void, unknown, void> {
  const { authentication } = useServices();
  const unregisterPush = useUnregisterPush();
  return useMutation({
    mutationFn: async () => {
      await unregisterPush();
      await authentication.signOut();
    },
  });
}
