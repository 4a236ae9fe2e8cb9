import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { Notice } from '../common';

/** Offers the system's permission prompt, with `message` as the reason, until the user has answered it. */
export function PushPermissionNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="notifications"
      message={message}
      action={{
        label: t('notifications.turnOn'),
        accessibilityLabel: t('notifications.turnOnLabel'),
        onPress: requestPermission,
      }}
    />
  );
}
