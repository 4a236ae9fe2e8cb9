export type PushClient = object;

export function createPushClient(options: { accessToken?: string }): PushClient {
  return options;
}
