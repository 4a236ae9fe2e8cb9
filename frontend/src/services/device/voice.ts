import {
  detectVoiceActivity,
  getLoudnessRatio,
  LEVEL_SAMPLE_INTERVAL_MS,
  RECORDING_BITS_PER_SECOND,
} from '@shelfgrade/core/assistant';
import { AppError } from '@shelfgrade/core/errors';
import { MAX_VOICE_TURN_MS } from '@shelfgrade/core/limits';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import * as Speech from 'expo-speech';
import { LOCALE_TAGS } from '../../utils/createFormatters';
import type { RecordingRequest, RecordUtterance, VoiceService } from '../voice';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: RECORDING_BITS_PER_SECOND,
  isMeteringEnabled: true,
};

/** Resolves when the turn has ended, with true if it contains speech. */
async function waitForTurnEnd(
  recorder: AudioRecorder,
  { signal, onLoudness }: RecordingRequest,
): Promise<boolean> {
  const deadlineMs = Date.now() + MAX_VOICE_TURN_MS;
  // Android suspends timers in the background, so an abort must not wait for one.
  const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const levelsDb: number[] = [];
  let activity = detectVoiceActivity(levelsDb);
  while (!activity.isFinished && !signal.aborted && Date.now() < deadlineMs) {
    const levelDb = recorder.getStatus().metering ?? -Infinity;
    levelsDb.push(levelDb);
    onLoudness(getLoudnessRatio(levelDb));
    activity = detectVoiceActivity(levelsDb);
    await Promise.race([
      abortEvent,
      new Promise((resolve) => setTimeout(resolve, LEVEL_SAMPLE_INTERVAL_MS)),
    ]);
  }
  return activity.hasSpeech;
}

async function recordUtterance(
  recorder: AudioRecorder,
  request: RecordingRequest,
): Promise<string | undefined> {
  await recorder.prepareToRecordAsync();
  if (!recorder.uri) {
    throw new Error('recorder.uri is null after prepareToRecordAsync');
  }
  // Taken now, because an unmount releases the recorder while it is recording.
  const file = new File(recorder.uri);
  try {
    recorder.record();
    const hasSpeech = await waitForTurnEnd(recorder, request).finally(() => recorder.stop());
    return hasSpeech ? await file.base64() : undefined;
  } finally {
    if (file.exists) {
      file.delete();
    }
  }
}

function useUtteranceRecorder(): RecordUtterance {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return async (request) => {
    try {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      return await recordUtterance(recorder, request);
    } catch (error) {
      throw new AppError('microphoneUnavailable', undefined, { cause: error });
    } finally {
      // iOS plays speech quietly while its audio session allows recording.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    }
  };
}

export const deviceVoice: VoiceService = {
  requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useUtteranceRecorder,
  speakText: (text, language, signal) =>
    new Promise((resolve) => {
      const finish = (): void => {
        signal.removeEventListener('abort', interrupt);
        resolve();
      };
      const interrupt = (): void => {
        void Speech.stop();
        finish();
      };
      if (signal.aborted) {
        resolve();
        return;
      }
      signal.addEventListener('abort', interrupt);
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: LOCALE_TAGS[language],
        onDone: finish,
        onStopped: finish,
        onError: finish,
      });
    }),
};
