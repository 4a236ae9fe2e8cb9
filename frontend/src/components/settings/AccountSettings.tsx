import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { ConfirmDialog, ListRow, RowGroup } from '../common';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.account')} icon="person-outline">
        <ListRow
          icon="log-out-outline"
          title={t('settings.signOut')}
          description={user.email ?? undefined}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        title={t('settings.signOutQuestion')}
        message={t('settings.signOutExplanation')}
        confirmLabel={t('settings.signOut')}
        isOpen={isConfirming}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
