import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { PushPermission } from '../../services/push';

const QUERY_KEY = ['pushPermission'];

/** The permission is read again when the app returns to the foreground, as from the system settings. */
export function usePushPermission(): {
  permission: PushPermission | undefined;
  requestPermission: () => void;
} {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
  });
  return { permission, requestPermission };
}
