import type { RecordUtterance, VoiceService } from '@shelfgrade/frontend/src/services/voice';
import { subscribeToPreviewEvent } from './previewCommands';
import { getPreviewValue, setPreviewValue } from './previewState';

const SAMPLE_QUESTION = 'What changed since yesterday?';
const SAMPLE_QUESTION_DELAY_MS = 2_500;
const SPEECH_MS_PER_CHARACTER = 25;

let hasAskedSampleQuestion = false;

/** The stand-in AI endpoint transcribes this "audio" by decoding it. */
function encodeAsRecording(text: string): string {
  return btoa(`transcript:${encodeURIComponent(text)}`);
}

/**
 * Hears the detail of a `preview:utterance` event. Unless `preview.microphone` is "scripted", it
 * alternates without one between the sample question and silence, which ends the conversation.
 */
const recordUtterance: RecordUtterance = ({ signal, onLoudness }) =>
  new Promise((resolve) => {
    const finish = (text: string): void => {
      clearInterval(loudnessTimer);
      clearTimeout(sampleTimer);
      unsubscribe();
      resolve(text === '' ? undefined : encodeAsRecording(text));
    };
    const loudnessTimer = setInterval(() => onLoudness(Math.random()), 150);
    const sampleTimer = setTimeout(() => {
      if (getPreviewValue('microphone') !== 'scripted') {
        hasAskedSampleQuestion = !hasAskedSampleQuestion;
        finish(hasAskedSampleQuestion ? SAMPLE_QUESTION : '');
      }
    }, SAMPLE_QUESTION_DELAY_MS);
    const unsubscribe = subscribeToPreviewEvent('utterance', finish);
    signal.addEventListener('abort', () => finish(''));
  });

export const previewVoice: VoiceService = {
  requestMicrophonePermission: async () => getPreviewValue('microphone') !== 'denied',
  useUtteranceRecorder: () => recordUtterance,
  speakText: (text, language, signal) =>
    new Promise((resolve) => {
      if (signal.aborted) {
        resolve();
        return;
      }
      setPreviewValue('spokenText', `${language}: ${text}`);
      setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER);
      signal.addEventListener('abort', () => resolve());
    }),
};
