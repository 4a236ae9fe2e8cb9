import type { Job } from '@shelfgrade/core/jobs';
import { maskPersonalData, restoreOrderIds } from '@shelfgrade/core/replies';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import type { EditableReply } from '../../hooks/replies/useEditableReply';
import { ErrorNotice } from '../common';
import { TranslationPanel } from './TranslationPanel';

/** Shows the message and the current reply in the seller's language. An edit hides the stale translation. */
export function AiTranslation({ job, reply }: { job: Job; reply: EditableReply }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const translation = useMutation(useApi().translateReply.mutationOptions());
  if (language === reply.options.language || reply.text.trim() === '') {
    return null;
  }
  const { maskedText, orderIds } = maskPersonalData(reply.text, reply.orderIds);
  const current = translation.variables?.reply === maskedText ? translation.data : undefined;
  return (
    <>
      <TranslationPanel
        isLoading={translation.isPending}
        sections={
          current && [
            {
              title: t('replies.sources.message'),
              text: restoreOrderIds(current.message, orderIds),
            },
            { title: t('replies.yourReply'), text: restoreOrderIds(current.reply, orderIds) },
          ]
        }
        onToggle={
          current
            ? translation.reset
            : () => translation.mutate({ jobId: job.id, reply: maskedText, language })
        }
      />
      <ErrorNotice error={translation.error} />
    </>
  );
}
