import {
  createPushClient,
  type PushClient,
} from '@shelfgrade/backend/src/adapters/push/pushClient';

/** Expo's SDK reads EXPO_BASE_URL once, when the first push loads it, so a process has one push stand-in. */
export function createDevPushClient(standInUrl: string): PushClient {
  process.env.EXPO_BASE_URL = `${standInUrl}/push`;
  return createPushClient({ timeoutMs: 3_500, retryDelayMs: 20 });
}
