import { NOTIFICATION_TYPES } from '@shelfgrade/core/account';
import { isNotificationTypeOn } from '@shelfgrade/core/notifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_APPEARANCES } from '../../constants/notificationAppearances';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { ListRow, PermissionNotice, RowGroup, SwitchRow } from '../common';
import { PushPermissionNotice } from './PushPermissionNotice';
import { QuietHoursDialog } from './QuietHoursDialog';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { permission } = usePushPermission();
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  if (!settings) {
    return null;
  }
  return (
    <>
      <RowGroup title={t('notifications.title')} icon="notifications-outline">
        {NOTIFICATION_TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...NOTIFICATION_APPEARANCES[type]}
            title={t(`notifications.types.${type}.title`)}
            description={t(`notifications.types.${type}.description`)}
            isOn={isNotificationTypeOn(settings, type)}
            onChange={(isOn) => updateSettings({ notifyPrefs: { [type]: isOn } })}
          />
        ))}
        <SwitchRow
          icon="moon-outline"
          title={t('notifications.quietHours')}
          description={t('notifications.quietHoursDescription')}
          isOn={settings.quietHoursEnabled}
          onChange={(quietHoursEnabled) => updateSettings({ quietHoursEnabled })}
        />
        {settings.quietHoursEnabled && (
          <ListRow
            icon="time-outline"
            title={t('notifications.quietTimes')}
            value={`${settings.quietStart}–${settings.quietEnd}`}
            onPress={() => setIsEditingTimes(true)}
          />
        )}
      </RowGroup>
      <PushPermissionNotice message={t('notifications.reasons.settings')} />
      {permission === 'denied' && <PermissionNotice message={t('notifications.denied')} />}
      <QuietHoursDialog
        settings={settings}
        isOpen={isEditingTimes}
        onClose={() => setIsEditingTimes(false)}
      />
    </>
  );
}
