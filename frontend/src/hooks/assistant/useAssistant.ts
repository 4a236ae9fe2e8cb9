import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useDraft } from '../common/useDraft';
import { useChatSender } from './useChatThread';
import { useVoice, type ConversationEnd, type Voice } from './useVoice';

const draftSchema = z.string();

/** Why the last question or voice conversation did not go on. */
export type AssistantNotice = { kind: ConversationEnd } | { kind: 'failed'; error: unknown };

interface Assistant {
  isAwake: boolean;
  wakeAssistant: () => void;
  voice: Voice;
  draft: string;
  setDraft: (draft: string) => void;
  pendingText: string | undefined;
  /** The index of the first message since the assistant woke. The briefing is shown before it. */
  firstNewIndex: number | undefined;
  notice: AssistantNotice | undefined;
  sendText: (text: string) => void;
  startConversation: () => void;
}

export function useAssistant(): Assistant {
  const [isAwake, setIsAwake] = useState(false);
  const [firstNewIndex, setFirstNewIndex] = useState<number>();
  const [notice, setNotice] = useState<AssistantNotice>();
  const [draft = '', setDraft] = useDraft('assistant.question', draftSchema);
  const voice = useVoice();
  const { sendQuestion, pendingText } = useChatSender((question) =>
    setFirstNewIndex((index = Infinity) => Math.min(index, question.index)),
  );

  const latestDraft = useRef(draft);
  useEffect(() => {
    latestDraft.current = draft;
  }, [draft]);

  function wakeAssistant(): void {
    setIsAwake(true);
    setNotice(undefined);
  }

  async function askQuestion(text: string): Promise<string | undefined> {
    try {
      return (await sendQuestion(text)).text;
    } catch (error) {
      // The question returns to the composer, ahead of anything typed since.
      setDraft(
        latestDraft.current.includes(text)
          ? latestDraft.current
          : `${text}\n${latestDraft.current}`.trim(),
      );
      setNotice({ kind: 'failed', error });
      return undefined;
    }
  }

  return {
    isAwake,
    wakeAssistant,
    voice,
    draft,
    setDraft,
    pendingText,
    firstNewIndex,
    notice,
    sendText: (text) => {
      wakeAssistant();
      voice.stopVoice();
      void askQuestion(text);
    },
    startConversation: () => {
      wakeAssistant();
      voice.runConversation(askQuestion).then(
        // The failure of a question outranks the end of the conversation that it caused.
        (kind) => setNotice((failure) => failure ?? { kind }),
        (error: unknown) => setNotice({ kind: 'failed', error }),
      );
    },
  };
}
