export type VoiceService = object;
