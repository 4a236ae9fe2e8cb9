import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushService } from '../push';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export const devicePush: PushService = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),

  setChannels: async (channels) => {
    if (Platform.OS !== 'android') {
      return;
    }
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    await Promise.all(
      channels.map(({ type, name }) =>
        Notifications.setNotificationChannelAsync(type, {
          name,
          importance: type === 'jobDone' || type === 'rankDrop' ? DEFAULT : HIGH,
        }),
      ),
    );
  },

  getToken: async (projectId) => (await Notifications.getExpoPushTokenAsync({ projectId })).data,

  subscribe: ({ onReceive, onTap }) => {
    let handledNotificationKey: string | undefined;
    const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
      // Without this, the next subscriber, such as the next user to sign in, would get the same tap.
      Notifications.clearLastNotificationResponse();
      // On a cold start the tap can arrive both as the last response and as an event.
      const notificationKey = `${notification.request.identifier} ${notification.date}`;
      if (notificationKey !== handledNotificationKey) {
        handledNotificationKey = notificationKey;
        onTap(notification.request.content.data);
      }
    };
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onReceive),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => {
      Notifications.setNotificationHandler(null);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  clearNotifications: Notifications.dismissAllNotificationsAsync,
};
