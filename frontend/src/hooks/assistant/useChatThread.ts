import type { ChatMessage } from '@shelfgrade/core/assistant';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useLanguage } from '../common/useLanguage';
import { useRequestId } from '../jobs/useRequestId';

/** The loaded messages, newest first. */
export function useChatMessages(): UseInfiniteQueryResult<ChatMessage[], unknown> {
  return useInfiniteQuery({
    ...useApi().listChatMessages.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor, meta: PERSISTED_QUERY },
    ),
    select: (data) => data.pages.flatMap((page) => page.messages),
  });
}

interface ChatSender {
  /** Resolves with the reply, which is already in the thread. */
  sendQuestion: (text: string) => Promise<ChatMessage>;
  /** The question that awaits its reply. */
  pendingText: string | undefined;
}

export function useChatSender(onAnswered: (question: ChatMessage) => void): ChatSender {
  const api = useApi();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const { getRequestId, resetRequestId } = useRequestId();
  const queryKey = api.listChatMessages.infiniteQueryKey({});

  const send = useMutation(
    api.sendChatMessage.mutationOptions({
      onSuccess: ({ question, reply }) => {
        resetRequestId();
        onAnswered(question);
        queryClient.setQueryData(queryKey, (thread) => {
          const [firstPage = { messages: [], nextCursor: null }, ...olderPages] =
            thread?.pages ?? [];
          const olderMessages = firstPage.messages.filter(({ index }) => index < question.index);
          return {
            pages: [{ ...firstPage, messages: [reply, question, ...olderMessages] }, ...olderPages],
            pageParams: thread?.pageParams ?? [null],
          };
        });
        void queryClient.invalidateQueries({ queryKey });
      },
    }),
  );

  return {
    sendQuestion: async (text) =>
      (await send.mutateAsync({ requestId: getRequestId(text), text, language })).reply,
    pendingText: send.isPending ? send.variables.text : undefined,
  };
}
