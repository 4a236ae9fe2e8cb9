import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Notice } from './Notice';

/** Explains a denied permission with `message` and links to the system settings. */
export function PermissionNotice({
  title,
  message,
}: {
  title?: string;
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={title}
      message={message}
      action={{ label: t('common.openSystemSettings'), onPress: () => void openSystemSettings() }}
    />
  );
}
