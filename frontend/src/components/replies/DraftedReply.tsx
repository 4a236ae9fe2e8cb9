import type { Job } from '@shelfgrade/core/jobs';
import {
  getRuleLanguage,
  restoreOrderIds,
  selectResolution,
  type ReplyDraft,
  type ReplyOptions,
} from '@shelfgrade/core/replies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateReply } from '../../hooks/replies/useCreateReply';
import { useEditableReply } from '../../hooks/replies/useEditableReply';
import { useLocalReplies } from '../../hooks/replies/useLocalReplies';
import { AiNote } from '../ai/AiNote';
import { Column, ErrorNotice, Notice } from '../common';
import { AiTranslation } from './AiTranslation';
import { BuyerMessageCard } from './BuyerMessageCard';
import { MessageTags } from './MessageTags';
import { ReplyOptionChips } from './ReplyOptionChips';
import { ReplyScreen } from './ReplyScreen';
import { SafetySteps } from './SafetySteps';
import { TemplateNote } from './TemplateNote';

const OPTION_NAMES = ['language', 'intent', 'resolution', 'tone'] as const;

/** The result of a reply job. Drafting again opens a new job, so this one keeps its edits. */
export function DraftedReply({ job, draft }: { job: Job; draft: ReplyDraft }): ReactNode {
  const { t } = useTranslation();
  const { request, fallbackReason } = draft;
  const [localReplies, setLocalReply] = useLocalReplies();
  const { orderIds = [], editedText } = localReplies[job.id] ?? {};
  const [options, setOptions] = useState<ReplyOptions>(request);
  const creation = useCreateReply(() => setOptions(request));
  const reply = useEditableReply({
    options: fallbackReason ? { ...request, language: getRuleLanguage(request.language) } : request,
    baseText: draft.text,
    orderIds,
    editedText,
    setText: (text) =>
      setLocalReply(job.id, { createdAtMs: job.createdAtMs, orderIds, editedText: text }),
  });
  const message = restoreOrderIds(request.message, orderIds);
  const hasChangedOptions = OPTION_NAMES.some((name) => options[name] !== request[name]);
  const redraftAction = {
    label: t('replies.redraft'),
    isLoading: creation.isPending,
    onPress: () =>
      creation.createReply({
        ...request,
        ...options,
        message,
        note: restoreOrderIds(request.note ?? '', orderIds),
      }),
  };

  function updateOptions(change: Partial<ReplyOptions>): void {
    const nextOptions = { ...options, ...change };
    setOptions({
      ...nextOptions,
      resolution: selectResolution(nextOptions.intent, nextOptions.resolution),
    });
  }

  const annotations = fallbackReason ? (
    <TemplateNote reply={reply} />
  ) : (
    <Column gap="none">
      <AiTranslation job={job} reply={reply} />
      <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
    </Column>
  );

  return (
    <ReplyScreen reply={reply} annotations={annotations}>
      <BuyerMessageCard message={message} source={request.source}>
        <MessageTags value={options} onChange={updateOptions} />
      </BuyerMessageCard>
      {(draft.hasSafetyReport || options.intent === 'safetyIncident') && <SafetySteps />}
      <ReplyOptionChips value={options} onChange={updateOptions} />
      {hasChangedOptions && (
        <Notice icon="refresh" message={t('replies.optionsChanged')} action={redraftAction} />
      )}
      {fallbackReason && !hasChangedOptions && (
        <Notice
          message={t(`replies.fallbacks.${fallbackReason}`)}
          action={fallbackReason === 'aiQuotaExceeded' ? undefined : redraftAction}
        />
      )}
      {fallbackReason && request.note ? (
        <Notice
          tone="warning"
          title={t('replies.noteOmitted')}
          message={restoreOrderIds(request.note, orderIds)}
        />
      ) : null}
      <ErrorNotice error={creation.error} />
    </ReplyScreen>
  );
}
