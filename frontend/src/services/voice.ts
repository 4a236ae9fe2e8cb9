import type { Language } from '@shelfgrade/core/marketplaces';

export interface RecordingRequest {
  /** Ends the recording early. */
  signal: AbortSignal;
  /** Receives the microphone's loudness, from 0 to 1. */
  onLoudness: (ratio: number) => void;
}

/**
 * Records until the speaker falls silent. Resolves with base64 M4A audio, or undefined when nobody
 * spoke, and leaves no file. Throws `microphoneUnavailable`.
 */
export type RecordUtterance = (request: RecordingRequest) => Promise<string | undefined>;

export interface VoiceService {
  /** Resolves with false when the user refuses. */
  requestMicrophonePermission: () => Promise<boolean>;
  /** A hook, because expo-audio ties a recorder's lifetime to a component. */
  useUtteranceRecorder: () => RecordUtterance;
  /** Resolves when the speech has ended, was stopped by `signal` or could not be played. */
  speakText: (text: string, language: Language, signal: AbortSignal) => Promise<void>;
}
