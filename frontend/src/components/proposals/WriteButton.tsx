import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/settings/useSettings';
import { Button, type ButtonProps } from '../common';

/** A button that leads to a write on Amazon. Without the write permission it opens Settings instead. */
export function WriteButton(props: ButtonProps): ReactNode {
  const { t } = useTranslation();
  if (useSettings()?.assistantWriteAllowed) {
    return <Button {...props} />;
  }
  return (
    <Button
      size={props.size}
      variant={props.variant}
      icon="lock-closed"
      label={t('assistant.proposal.allowInSettings')}
      onPress={() => router.push('/settings')}
    />
  );
}
