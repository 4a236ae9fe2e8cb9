import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../context/ApiContext';
import { ConfirmDialog, IconButton } from '../../common';

export function ClearThreadButton(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearChat = useMutation(
    api.clearChat.mutationOptions({
      onSuccess: () => {
        setIsConfirming(false);
        void queryClient.resetQueries(api.listChatMessages.pathFilter());
      },
    }),
  );
  return (
    <>
      <IconButton
        icon="trash-outline"
        size={22}
        label={t('assistant.chat.clear')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        title={t('assistant.chat.clear')}
        message={t('assistant.chat.clearExplanation')}
        confirmLabel={t('common.delete')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => clearChat.mutate()}
        isLoading={clearChat.isPending}
        error={clearChat.error}
      />
    </>
  );
}
