import {
  createPushClient,
  type PushClient,
} from '@shelfgrade/backend/src/adapters/push/pushClient';

export function createDevPushClient(standInUrl: string): PushClient {
  process.env.EXPO_BASE_URL = `${standInUrl}/push`;
  return createPushClient({});
}
