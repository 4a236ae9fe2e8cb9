import type { ChatMessage } from '@shelfgrade/core/assistant';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useNewestItemAlignment } from '../../../hooks/assistant/useNewestItemAlignment';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { spacing, useColors } from '../../../theme';
import { Column, Notice, Skeleton, Tag } from '../../common';
import { PendingReplyBubble, QuestionBubble, ReplyBubble } from './MessageBubbles';

type MessageQuery = UseInfiniteQueryResult<ChatMessage[], unknown>;
type ThreadItem = ChatMessage | { id: string; content: ReactNode };

function Message({
  message,
  previousItem,
}: {
  message: ChatMessage;
  previousItem: ThreadItem | undefined;
}): ReactNode {
  const { formatDay } = useFormatters();
  const startsDay =
    !previousItem ||
    ('createdAtMs' in previousItem && !isSameDay(previousItem.createdAtMs, message.createdAtMs));
  return (
    <>
      {startsDay && (
        <Column align="center">
          <Tag label={formatDay(message.createdAtMs)} />
        </Column>
      )}
      {message.role === 'user' ? (
        <QuestionBubble text={message.text} />
      ) : (
        <ReplyBubble message={message} />
      )}
    </>
  );
}

function OlderMessagesStatus({ messages }: { messages: MessageQuery }): ReactNode {
  const { t } = useTranslation();
  if (messages.isPending || messages.isFetchingNextPage) {
    return <Skeleton cardCount={1} />;
  }
  if (messages.isLoadingError || messages.isFetchNextPageError) {
    return (
      <Notice
        tone="warning"
        message={t('assistant.chat.olderMessagesFailed')}
        action={{ label: t('assistant.chat.reload'), onPress: () => void messages.fetchNextPage() }}
      />
    );
  }
  return null;
}

interface ChatThreadProps {
  messages: MessageQuery;
  briefing: ReactNode;
  /** The briefing is shown before the message with this index, or last. */
  firstNewIndex: number | undefined;
  pendingText: string | undefined;
}

/** An inverted FlatList, which stays at the newest message when the keyboard or the orb resizes it. */
export function ChatThread({
  messages,
  briefing,
  firstNewIndex = Infinity,
  pendingText,
}: ChatThreadProps): ReactNode {
  const { background } = useColors();
  const transparentBackground = `${background}00`;
  const loadedMessages = messages.data ?? [];
  const pendingTurn = pendingText !== undefined && (
    <>
      <QuestionBubble text={pendingText} />
      <PendingReplyBubble />
    </>
  );
  const items: ThreadItem[] = [
    ...(pendingTurn ? [{ id: 'pendingTurn', content: pendingTurn }] : []),
    ...loadedMessages.filter(({ index }) => index >= firstNewIndex),
    { id: 'briefing', content: briefing },
    ...loadedMessages.filter(({ index }) => index < firstNewIndex),
  ];
  const { listRef, containerProps, onItemLayout } = useNewestItemAlignment<ThreadItem>(
    items[0]?.id ?? '',
  );

  return (
    <Column fill {...containerProps}>
      <FlatList
        ref={listRef}
        inverted
        // Android closes a message's report dialog when it detaches the clipped row.
        removeClippedSubviews={false}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Column style={styles.item} onLayout={(event) => onItemLayout(item.id, event)}>
            {'content' in item ? (
              item.content
            ) : (
              <Message message={item} previousItem={items[index + 1]} />
            )}
          </Column>
        )}
        ListFooterComponent={<OlderMessagesStatus messages={messages} />}
        onEndReached={() => {
          if (messages.hasNextPage && !messages.isFetchingNextPage && !messages.isError) {
            void messages.fetchNextPage();
          }
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <LinearGradient
        colors={[background, transparentBackground]}
        style={[styles.fade, { top: 0 }]}
      />
      <LinearGradient
        colors={[transparentBackground, background]}
        style={[styles.fade, { bottom: 0 }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  item: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  fade: { position: 'absolute', left: 0, right: 0, height: spacing.sm, pointerEvents: 'none' },
});
