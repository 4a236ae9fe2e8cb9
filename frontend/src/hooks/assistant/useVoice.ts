import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useApiClient } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { durationMs } from '../../theme';
import { useLanguage } from '../common/useLanguage';
import { useIsScreenVisible } from './useIsScreenVisible';

export type VoicePhase = 'listening' | 'thinking' | 'speaking';
export type ConversationEnd = 'stopped' | 'nothingHeard' | 'microphoneDenied';

/** Resolves with the reply's text, or with undefined when the question could not be sent. */
type AskQuestion = (text: string) => Promise<string | undefined>;

export interface Voice {
  phase: VoicePhase | undefined;
  loudness: SharedValue<number>;
  /** True until a conversation has released the microphone and its last request has settled. */
  isConversationRunning: boolean;
  /** Listens, asks and speaks in turns. Rejects when recording or transcription fails. */
  runConversation: (askQuestion: AskQuestion) => Promise<ConversationEnd>;
  /** Speaks the text that `loadText` resolves with, if any. */
  readAloud: (loadText: () => Promise<string | undefined>) => Promise<void>;
  /** Ends the current recording or speech. A conversation continues with its next phase. */
  interruptPhase: () => void;
  stopVoice: () => void;
}

/** Speech input and output. Both stop when the screen is covered or the app leaves the foreground. */
export function useVoice(): Voice {
  const { requestMicrophonePermission, useUtteranceRecorder, speakText } = useServices().voice;
  const recordUtterance = useUtteranceRecorder();
  const apiClient = useApiClient();
  const language = useLanguage();
  const loudness = useSharedValue(0);
  const [phase, setPhase] = useState<VoicePhase>();
  const [session, setSession] = useState<AbortController>();
  const phaseController = useRef<AbortController>(undefined);

  const isScreenVisible = useIsScreenVisible();
  useEffect(() => {
    // Android's permission prompt hides the screen, so a session may begin before it is visible again.
    return isScreenVisible ? () => session?.abort() : undefined;
  }, [isScreenVisible, session]);

  const interruptPhase = (): void => phaseController.current?.abort();

  function beginPhase(nextPhase: VoicePhase): AbortSignal {
    phaseController.current = new AbortController();
    setPhase(nextPhase);
    return phaseController.current.signal;
  }

  async function speakUnlessAborted(text: string | undefined, signal: AbortSignal): Promise<void> {
    if (text !== undefined && !signal.aborted) {
      setPhase('speaking');
      await speakText(text, language, signal);
    }
  }

  function runSession<Result>(run: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    session?.abort();
    const controller = new AbortController();
    controller.signal.addEventListener('abort', () => {
      interruptPhase();
      setPhase(undefined);
    });
    setSession(controller);
    return run(controller.signal).finally(() => controller.abort());
  }

  async function runTurns(
    askQuestion: AskQuestion,
    sessionSignal: AbortSignal,
  ): Promise<ConversationEnd> {
    while (!sessionSignal.aborted) {
      const audioBase64 = await recordUtterance({
        signal: beginPhase('listening'),
        onLoudness: (ratio) => loudness.set(withTiming(ratio, { duration: durationMs.fast })),
      });
      if (sessionSignal.aborted) {
        break;
      }
      // Thinking and speaking share one signal, so a tap during either skips the speech.
      const replySignal = beginPhase('thinking');
      const question =
        audioBase64 && (await apiClient.transcribeSpeech.mutate({ audioBase64, language })).text;
      if (sessionSignal.aborted) {
        break;
      }
      if (!question) {
        return 'nothingHeard';
      }
      const replyText = await askQuestion(question);
      if (replyText === undefined) {
        break;
      }
      await speakUnlessAborted(replyText, replySignal);
    }
    return 'stopped';
  }

  const conversation = useMutation({
    mutationFn: async (askQuestion: AskQuestion): Promise<ConversationEnd> =>
      (await requestMicrophonePermission())
        ? runSession((signal) => runTurns(askQuestion, signal))
        : 'microphoneDenied',
  });

  return {
    phase,
    loudness,
    isConversationRunning: conversation.isPending,
    runConversation: conversation.mutateAsync,
    readAloud: (loadText) =>
      runSession(async () => {
        const signal = beginPhase('thinking');
        await speakUnlessAborted(await loadText(), signal);
      }),
    interruptPhase,
    stopVoice: () => session?.abort(),
  };
}
