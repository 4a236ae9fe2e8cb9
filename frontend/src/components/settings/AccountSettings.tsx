import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { ConfirmDialog, ListRow, RowGroup } from '../common';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  return (
    <>
      <RowGroup title={t('settings.account')} icon="person-outline">
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          onPress={() => router.push('/settings/about')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('settings.signOut')}
          description={user.email ?? undefined}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('settings.deletion.title')}
          onPress={() => setOpenDialog('deletion')}
        />
      </RowGroup>
      <ConfirmDialog
        title={t('settings.signOutQuestion')}
        message={t('settings.signOutExplanation')}
        confirmLabel={t('settings.signOut')}
        isOpen={openDialog === 'signOut'}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={closeDialog}
      />
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}
