import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Skeleton } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';

export default function AssistantRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      title={t('common.tabs.assistant')}
      headerActions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <Skeleton />
    </Screen>
  );
}
