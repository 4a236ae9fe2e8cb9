import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { Button, Card, EmptyState, ErrorNotice } from '../common';

/** Shows the biometric prompt when it appears, and again on request. */
export function UnlockCard({ onUnlocked }: { onUnlocked: () => void }): ReactNode {
  const { t } = useTranslation();
  const { lock } = useServices();
  const signOut = useSignOut();
  const { mutate: showPrompt, error } = useMutation({
    mutationFn: async () => {
      if (await lock.verifyOwner(t('settings.lock.unlockPrompt'))) {
        onUnlocked();
      }
    },
  });

  useEffect(() => {
    Keyboard.dismiss();
    showPrompt();
    // Android's back button would otherwise close the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [showPrompt]);

  return (
    <Card>
      <StatusBar style="light" />
      <EmptyState
        icon="finger-print"
        title={t('settings.lock.lockedTitle')}
        message={t('settings.lock.lockedMessage')}
      />
      <ErrorNotice error={error ?? signOut.error} />
      <Button label={t('settings.lock.unlock')} onPress={showPrompt} />
      <Button
        variant="text"
        tone="neutral"
        label={t('settings.signOut')}
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Card>
  );
}
