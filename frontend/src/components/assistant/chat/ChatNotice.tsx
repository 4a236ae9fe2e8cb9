import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssistantNotice } from '../../../hooks/assistant/useAssistant';
import { ErrorNotice, Notice, PermissionNotice } from '../../common';

export function ChatNotice({ notice }: { notice: AssistantNotice | undefined }): ReactNode {
  const { t } = useTranslation();
  switch (notice?.kind) {
    case 'failed':
      return <ErrorNotice error={notice.error} />;
    case 'microphoneDenied':
      return <PermissionNotice message={t('assistant.voice.microphoneDenied')} />;
    case 'nothingHeard':
      return (
        <Notice tone="neutral" icon="mic-off-outline" message={t('assistant.voice.nothingHeard')} />
      );
    default:
      return null;
  }
}
