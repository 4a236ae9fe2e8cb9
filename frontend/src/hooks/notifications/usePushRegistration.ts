import { NOTIFICATION_TYPES } from '@shelfgrade/core/account';
import { pushTargetSchema } from '@shelfgrade/core/notifications';
import { focusManager, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { createUserStorage } from '../../services/userStorage';
import { getJobRoute } from '../../utils/getJobRoute';
import { useRefreshAlerts } from '../alerts/useRefreshAlerts';
import { useIsOnline } from '../common/useIsOnline';
import { PUSH_TOKEN_ITEM_NAME, PUSH_TOKEN_SCOPE } from './pushToken';
import { usePushPermission } from './usePushPermission';

/** Connects this device to the signed-in user's notifications. It never shows the permission prompt. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const refreshAlerts = useRefreshAlerts();
  useTokenRegistration();

  useEffect(() => {
    void push.setChannels(
      NOTIFICATION_TYPES.map((type) => ({ type, name: t(`notifications.types.${type}.title`) })),
    );
  }, [push, t]);

  useEffect(
    () => push.subscribe({ onReceive: refreshAlerts, onTap: openPushTarget }),
    [push, refreshAlerts],
  );
}

/** Registers at launch, on reconnecting and on each return to the app, which also retries a failure. */
function useTokenRegistration(): void {
  const { push, configuration } = useServices();
  const { user } = useSession();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();
  const { mutate: registerToken } = useMutation({
    scope: PUSH_TOKEN_SCOPE,
    mutationFn: async () => {
      const token = await push.getToken(configuration.expoProjectId);
      // The token is stored first because the server may keep it even if the response is lost.
      await createUserStorage(user.uid).setItem(PUSH_TOKEN_ITEM_NAME, token);
      await apiClient.registerPushToken.mutate({ token });
    },
  });

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) {
      return undefined;
    }
    registerToken();
    return focusManager.subscribe((isFocused) => isFocused && registerToken());
  }, [permission, isOnline, registerToken]);
}

function openPushTarget(data: unknown): void {
  const target = pushTargetSchema.safeParse(data).data;
  switch (target?.screen) {
    case 'alert':
      return router.push(`/alerts/${target.alertId}`);
    case 'job':
      return router.push(getJobRoute({ id: target.jobId, kind: target.jobKind }));
    default:
      return router.navigate('/');
  }
}
