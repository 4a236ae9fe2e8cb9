import type { NotificationType, Settings } from '../account';

export function isNotificationTypeOn(settings: Settings, type: NotificationType): boolean {
  return settings.notifyPrefs[type] !== false;
}
