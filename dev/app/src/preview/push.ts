import type { PushService } from '@shelfgrade/frontend/src/services/push';

export const previewPush: PushService = {};
