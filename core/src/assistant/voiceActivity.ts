import { MAX_VOICE_TURN_MS } from '../limits';

export const LEVEL_SAMPLE_INTERVAL_MS = 100;
export const RECORDING_BITS_PER_SECOND = 32_000;
/** Twice the nominal size of the longest turn, since encoders exceed their bit rate. */
export const MAX_RECORDING_BYTES = 2 * (RECORDING_BITS_PER_SECOND / 8) * (MAX_VOICE_TURN_MS / 1000);

const END_SILENCE_MS = 1_400;
const NO_SPEECH_TIMEOUT_MS = 8_000;
/** Fewer loud samples than this are a click or a knock. */
const MIN_SPEECH_SAMPLE_COUNT = 3;
const MIN_SPEECH_LEVEL_DB = -50;
const MIN_SPEECH_TO_NOISE_DB = 10;
const SPEECH_RANGE_DB = 22;
/** Both platforms report this level until the microphone delivers samples. */
const NO_SIGNAL_LEVEL_DB = -120;

export interface VoiceActivity {
  hasSpeech: boolean;
  /** True once speech is followed by silence, or none began in time. */
  isFinished: boolean;
}

/**
 * Evaluates a recording's microphone levels (dBFS, one per LEVEL_SAMPLE_INTERVAL_MS). The threshold
 * is relative, because rooms differ and Android reports peak levels where iOS reports averages.
 */
export function detectVoiceActivity(levelsDb: number[]): VoiceActivity {
  const sortedLevelsDb = levelsDb
    .filter((levelDb) => levelDb > NO_SIGNAL_LEVEL_DB)
    .sort((first, second) => first - second);
  const noiseLevelDb = sortedLevelsDb.at(MIN_SPEECH_SAMPLE_COUNT - 1) ?? 0;
  const speechLevelDb = sortedLevelsDb.at(-MIN_SPEECH_SAMPLE_COUNT) ?? 0;
  const thresholdDb = Math.max(
    MIN_SPEECH_LEVEL_DB,
    noiseLevelDb + MIN_SPEECH_TO_NOISE_DB,
    speechLevelDb - SPEECH_RANGE_DB,
  );
  const speechFlags = levelsDb.map((levelDb) => levelDb >= thresholdDb);
  const hasSpeech = speechFlags.filter(Boolean).length >= MIN_SPEECH_SAMPLE_COUNT;
  if (!hasSpeech) {
    return {
      hasSpeech,
      isFinished: levelsDb.length * LEVEL_SAMPLE_INTERVAL_MS >= NO_SPEECH_TIMEOUT_MS,
    };
  }
  const silentSampleCount = levelsDb.length - 1 - speechFlags.lastIndexOf(true);
  return { hasSpeech, isFinished: silentSampleCount * LEVEL_SAMPLE_INTERVAL_MS >= END_SILENCE_MS };
}

/** Maps a level in dBFS to the range from 0 (silence) to 1. */
export function getLoudnessRatio(levelDb: number): number {
  return Math.min(Math.max(1 - levelDb / MIN_SPEECH_LEVEL_DB, 0), 1);
}
