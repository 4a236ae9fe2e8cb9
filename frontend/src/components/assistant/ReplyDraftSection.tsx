import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ApiOutputs } from '../../services/apiClient';
import { getJobRoute } from '../../utils/getJobRoute';
import { AiNote } from '../ai/AiNote';
import {
  AppText,
  Button,
  Card,
  CopyButton,
  EmptyState,
  ListRow,
  QueryView,
  Row,
  type ButtonProps,
} from '../common';

function ReplyDraftCard({
  draft,
}: {
  draft: ApiOutputs['listRecentReplyDrafts'][number];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { targetType, targetId, isReported } = draft;
  const isFromChat = targetType === 'message';
  return (
    <Card gap="xs">
      <ListRow
        icon={isFromChat ? 'sparkles' : 'chatbubbles'}
        tone={isFromChat ? 'primary' : 'warning'}
        title={draft.buyerText}
        maxTitleLines={2}
        description={formatDateTime(draft.createdAtMs)}
        onPress={
          isFromChat
            ? undefined
            : () => router.push(getJobRoute({ kind: 'buyerReply', id: targetId }))
        }
      />
      <AppText selectable={isFromChat} numberOfLines={isFromChat ? undefined : 5}>
        {draft.text}
      </AppText>
      {isFromChat && (
        <Row>
          <CopyButton text={draft.text} subject={t('assistant.drafts.draft')} hasLabel />
        </Row>
      )}
      {draft.isAiMade && (
        <AiNote targetType={targetType} targetId={targetId} isReported={isReported} />
      )}
    </Card>
  );
}

/** A draft of the reply tool is copied from its own screen, where its placeholders are filled in. */
export function ReplyDraftSection(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(
    useApi().listRecentReplyDrafts.queryOptions(undefined, { enabled: useIsFocused() }),
  );
  const createButton: ButtonProps = {
    icon: 'add',
    label: t('assistant.drafts.create'),
    onPress: () => router.push('/replies'),
  };
  return (
    <QueryView query={query}>
      {(drafts) =>
        drafts.length === 0 ? (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('assistant.drafts.emptyTitle')}
            message={t('assistant.drafts.emptyMessage')}
            action={createButton}
          />
        ) : (
          <>
            {drafts.map((draft) => (
              <ReplyDraftCard key={draft.targetId} draft={draft} />
            ))}
            <Button {...createButton} />
          </>
        )
      }
    </QueryView>
  );
}
