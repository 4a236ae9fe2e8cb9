import type { VoiceService } from '@shelfgrade/frontend/src/services/voice';

export const previewVoice: VoiceService = {};
