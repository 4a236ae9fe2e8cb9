import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAssistant } from '../../hooks/assistant/useAssistant';
import { useBriefing } from '../../hooks/assistant/useBriefing';
import { useBriefingText } from '../../hooks/assistant/useBriefingText';
import { useChatMessages } from '../../hooks/assistant/useChatThread';
import { useIsBriefingSpoken } from '../../hooks/assistant/useIsBriefingSpoken';
import { spacing } from '../../theme';
import { Column, IconButton, QueryView } from '../common';
import { ScreenFrame } from '../layout';
import { BriefingCard } from './BriefingCard';
import { ChatNotice } from './chat/ChatNotice';
import { ChatThread } from './chat/ChatThread';
import { ClearThreadButton } from './chat/ClearThreadButton';
import { Composer } from './chat/Composer';
import { SuggestedQuestions } from './chat/SuggestedQuestions';
import { VoiceBar } from './chat/VoiceBar';
import { OrbPanel } from './orb/OrbPanel';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const assistant = useAssistant();
  const { isAwake, voice, draft, pendingText } = assistant;
  const messages = useChatMessages();
  const briefing = useBriefing();
  const { getSpokenText } = useBriefingText();
  const [isBriefingSpoken] = useIsBriefingSpoken();
  const messageCount = messages.data?.length ?? 0;
  const isSending = pendingText !== undefined;
  const awakeState = voice.phase ?? (isSending ? 'thinking' : 'idle');

  function wakeWithBriefing(): void {
    assistant.wakeAssistant();
    if (isBriefingSpoken) {
      void voice.readAloud(async () => {
        const result = await briefing.refetch({ cancelRefetch: false });
        return result.isSuccess ? getSpokenText(result.data) : undefined;
      });
    }
  }

  function activateOrb(): void {
    if (!isAwake) {
      // Only a screen reader activates the sleeping orb, and speech would talk over it.
      assistant.wakeAssistant();
    } else if (awakeState === 'idle' && !voice.isConversationRunning) {
      assistant.startConversation();
    } else {
      voice.interruptPhase();
    }
  }

  const headerActions = (
    <>
      {isAwake && messageCount > 0 && <ClearThreadButton />}
      <IconButton
        icon="expand-outline"
        label={t('assistant.openFullScreen')}
        onPress={() => router.push('/assistant-overview')}
      />
    </>
  );

  return (
    <ScreenFrame isTab title={t('common.tabs.assistant')} headerActions={headerActions}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <OrbPanel
          state={isAwake ? awakeState : 'asleep'}
          messageCount={messageCount}
          isConversing={voice.isConversationRunning}
          loudness={voice.loudness}
          onCharged={wakeWithBriefing}
          onActivate={activateOrb}
        />
        {isAwake && (
          <ChatThread
            messages={messages}
            pendingText={pendingText}
            firstNewIndex={assistant.firstNewIndex}
            briefing={
              <QueryView query={briefing} skeletonCardCount={2}>
                {(data) => <BriefingCard briefing={data} hasRefreshFailed={briefing.isError} />}
              </QueryView>
            }
          />
        )}
        <Column gap="xs" style={styles.footer}>
          <ChatNotice notice={assistant.notice} />
          {voice.isConversationRunning && voice.phase ? (
            <VoiceBar
              phase={voice.phase}
              onInterrupt={voice.interruptPhase}
              onStop={voice.stopVoice}
            />
          ) : (
            <>
              {!isSending && draft === '' && <SuggestedQuestions onSelect={assistant.sendText} />}
              <Composer
                text={draft}
                onChangeText={assistant.setDraft}
                isBusy={isSending || voice.isConversationRunning}
                onSend={() => {
                  assistant.setDraft('');
                  assistant.sendText(draft.trim());
                }}
                onStartVoice={assistant.startConversation}
              />
            </>
          )}
        </Column>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  // The bottom padding clears the Assistant button, which rises above the tab bar.
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
