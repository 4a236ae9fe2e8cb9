import type { ChatMessage } from '@shelfgrade/core/assistant';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { createStyles, MIN_TOUCH_SIZE, shadow } from '../../../theme';
import { AiNote } from '../../ai/AiNote';
import { AppText, Column, Row } from '../../common';
import { SourceList } from '../SourceList';
import { GoalAttachment, ProposalAttachment, ReplyDraftAttachment } from './Attachments';

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.bubble, styles.question]}>
      <AppText variant="bodyLarge" selectable>
        {text}
      </AppText>
    </Column>
  );
}

export function PendingReplyBubble(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={[styles.bubble, styles.reply]}>
      <ActivityIndicator size={16} />
      <AppText color="neutral">{t('assistant.chat.pendingReply')}</AppText>
    </Row>
  );
}

// Memoised, because the thread renders again for every character typed in the composer.
export const ReplyBubble = memo(function ReplyBubble({
  message,
}: {
  message: ChatMessage;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="none" style={[styles.bubble, styles.reply, styles.storedReply]}>
      <Column>
        <AppText variant="bodyLarge" selectable>
          {message.text}
        </AppText>
        {message.proposalId !== undefined && <ProposalAttachment proposalId={message.proposalId} />}
        {message.suggestedGoal && (
          <GoalAttachment goalId={message.id} goal={message.suggestedGoal} />
        )}
        {message.replyDraft && <ReplyDraftAttachment {...message.replyDraft} />}
        <SourceList sources={message.sources} />
      </Column>
      <Column justify="center" style={styles.note}>
        <AiNote targetType="message" targetId={message.id} isReported={message.isReported} />
      </Column>
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  bubble: { borderRadius: 18, paddingHorizontal: 14, paddingVertical: 10, boxShadow: shadow.card },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    borderBottomRightRadius: 4,
    backgroundColor: colors.primaryTint,
  },
  reply: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: colors.surface },
  storedReply: { width: '92%', paddingBottom: 0 },
  note: { minHeight: MIN_TOUCH_SIZE },
}));
