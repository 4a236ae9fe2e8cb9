import type { NotificationType } from '@shelfgrade/core/account';

/** `undetermined` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

interface PushListeners {
  /** A push arrived while the app was open. */
  onReceive: () => void;
  /** Gets the `data` of a tapped notification, including the one that launched the app. */
  onTap: (data: unknown) => void;
}

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Creates or renames the Android channels. */
  setChannels: (channels: { type: NotificationType; name: string }[]) => Promise<void>;
  /** Returns this installation's Expo push token. It needs a connection. */
  getToken: (projectId: string) => Promise<string>;
  /** Returns the unsubscribe function. */
  subscribe: (listeners: PushListeners) => () => void;
  /** Removes this app's notifications from the system tray. */
  clearNotifications: () => Promise<void>;
}
