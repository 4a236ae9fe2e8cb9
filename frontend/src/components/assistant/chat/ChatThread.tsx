import type { ChatMessage } from '@shelfgrade/core/assistant';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/common/useFormatters';
import { spacing } from '../../../theme';
import { Column, Notice, Skeleton, Tag } from '../../common';
import { PendingReplyBubble, QuestionBubble, ReplyBubble } from './MessageBubbles';

type ThreadItem = ChatMessage | 'briefing';

interface ChatThreadProps {
  messages: UseInfiniteQueryResult<ChatMessage[], unknown>;
  briefing: ReactElement;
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
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const list = useRef<FlatList<ThreadItem>>(null);
  const loadedMessages = messages.data ?? [];
  const items: ThreadItem[] = [
    ...loadedMessages.filter(({ index }) => index >= firstNewIndex),
    'briefing',
    ...loadedMessages.filter(({ index }) => index < firstNewIndex),
  ];

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [pendingText]);

  function renderItem({ item, index }: { item: ThreadItem; index: number }): ReactElement {
    if (item === 'briefing') {
      return <Column style={styles.item}>{briefing}</Column>;
    }
    const previousItem = items[index + 1];
    const startsDay =
      previousItem !== 'briefing' &&
      !(previousItem && isSameDay(previousItem.createdAtMs, item.createdAtMs));
    return (
      <Column style={styles.item}>
        {startsDay && (
          <Column align="center">
            <Tag label={formatDay(item.createdAtMs)} />
          </Column>
        )}
        {item.role === 'user' ? (
          <QuestionBubble text={item.text} />
        ) : (
          <ReplyBubble message={item} />
        )}
      </Column>
    );
  }

  const pendingTurn =
    pendingText === undefined ? null : (
      <Column style={styles.item}>
        <QuestionBubble text={pendingText} />
        <PendingReplyBubble />
      </Column>
    );
  const olderMessagesStatus = (
    <Column style={styles.item}>
      {(messages.isPending || messages.isFetchingNextPage) && <Skeleton cardCount={1} />}
      {(messages.isLoadingError || messages.isFetchNextPageError) && (
        <Notice
          tone="warning"
          message={t('assistant.chat.olderMessagesFailed')}
          action={{
            label: t('assistant.chat.reload'),
            onPress: () => void messages.fetchNextPage(),
          }}
        />
      )}
    </Column>
  );

  return (
    <FlatList
      ref={list}
      inverted
      data={items}
      keyExtractor={(item) => (item === 'briefing' ? item : item.id)}
      renderItem={renderItem}
      ListHeaderComponent={pendingTurn}
      ListFooterComponent={olderMessagesStatus}
      onEndReached={() => {
        if (messages.hasNextPage && !messages.isFetchingNextPage && !messages.isError) {
          void messages.fetchNextPage();
        }
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  item: { paddingVertical: spacing.xs },
});
