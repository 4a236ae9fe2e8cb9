import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import * as Speech from 'expo-speech';
import { deviceVoice } from './voice';

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  maxSpeechInputLength: 4_000,
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 0 });
});

/** Records a microphone whose level at each time is `getLevelDb(timeMs)`. */
async function recordLevels(getLevelDb, signal = new AbortController().signal) {
  const file = { exists: true, base64: async () => 'YXVkaW8=', delete: jest.fn() };
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(() => Date.now()),
    getStatus: () => ({ metering: getLevelDb(Date.now()) }),
  };
  File.mockImplementation(() => file);
  useAudioRecorder.mockReturnValue(recorder);
  const recordUtterance = renderHook(deviceVoice.useUtteranceRecorder).result.current;
  const [outcome] = await Promise.allSettled([
    recordUtterance({ signal, onLoudness: jest.fn() }),
    jest.runAllTimersAsync(),
  ]);
  return { outcome, durationMs: Date.now(), file, recorder };
}

it('records until 1.4 s after the speech ends, and deletes the file', async () => {
  const { outcome, durationMs, file } = await recordLevels((timeMs) =>
    timeMs < 2_000 ? -20 : -60,
  );

  expect([outcome.value, durationMs]).toEqual(['YXVkaW8=', 3_400]);
  expect(file.delete).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

it('returns no audio after 8 s of silence', async () => {
  const { outcome, durationMs } = await recordLevels(() => -60);

  expect([outcome, durationMs]).toEqual([{ status: 'fulfilled', value: undefined }, 8_000]);
});

it('ends continuous speech at the limit of 60 s', async () => {
  const { outcome, durationMs } = await recordLevels((timeMs) =>
    timeMs % 1_000 < 800 ? -20 : -60,
  );

  expect([outcome.value, durationMs]).toEqual(['YXVkaW8=', 60_000]);
});

it('stops the recorder as soon as signal aborts', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 450);

  const { recorder } = await recordLevels(() => -60, controller.signal);

  expect(recorder.stop).toHaveReturnedWith(450);
});

it('throws microphoneUnavailable and deletes the file when the recorder fails', async () => {
  const { outcome, file } = await recordLevels(() => {
    throw new Error('the recorder was released');
  });

  expect(outcome.reason.failure.code).toBe('microphoneUnavailable');
  expect(file.delete).toHaveBeenCalledTimes(1);
});

it.each(['onDone', 'onError'])(
  "speaks in the app's language and resolves at %s",
  async (callbackName) => {
    Speech.speak.mockImplementationOnce((_text, options) => options[callbackName]());

    await deviceVoice.speakText('Guten Morgen', 'de', new AbortController().signal);

    expect(Speech.speak).toHaveBeenCalledWith(
      'Guten Morgen',
      expect.objectContaining({ language: 'de-DE' }),
    );
  },
);

it('stops speaking when signal aborts', async () => {
  const controller = new AbortController();
  const speech = deviceVoice.speakText('Good morning', 'en', controller.signal);

  controller.abort();
  await speech;

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
