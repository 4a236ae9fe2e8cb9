import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantSettings } from '../../../src/components/assistant/AssistantSettings';
import { Screen } from '../../../src/components/layout';
import { NotificationSettings } from '../../../src/components/notifications/NotificationSettings';
import { SellerLinkSettings } from '../../../src/components/seller/SellerLinkSettings';
import { AccountSettings } from '../../../src/components/settings/AccountSettings';
import { AppearanceSettings } from '../../../src/components/settings/AppearanceSettings';
import { LockSettings } from '../../../src/components/settings/LockSettings';
import { PlanSettings } from '../../../src/components/settings/PlanSettings';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <AppearanceSettings />
      <SellerLinkSettings />
      <AssistantSettings />
      <NotificationSettings />
      <LockSettings />
      <PlanSettings />
      <AccountSettings />
    </Screen>
  );
}
