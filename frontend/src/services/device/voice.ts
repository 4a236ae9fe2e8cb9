import type { VoiceService } from '../voice';

export const deviceVoice: VoiceService = {};
