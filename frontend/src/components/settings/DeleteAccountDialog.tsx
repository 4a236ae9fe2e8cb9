import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccount } from '../../hooks/settings/useDeleteAccount';
import { PasswordField } from '../auth/PasswordField';
import { ConfirmDialog, Notice } from '../common';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { hasPlatformSignIn } = useSession().user;
  const deletion = useDeleteAccount();
  const [password, setPassword] = useState('');
  return (
    <ConfirmDialog
      isOpen
      title={t('settings.deletion.question')}
      message={t('settings.deletion.explanation')}
      confirmLabel={t('settings.deletion.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(hasPlatformSignIn ? undefined : password)}
      onClose={onClose}
    >
      {hasPlatformSignIn ? (
        <Notice message={t('settings.deletion.platformNote')} />
      ) : (
        <PasswordField value={password} onChangeText={setPassword} />
      )}
    </ConfirmDialog>
  );
}
