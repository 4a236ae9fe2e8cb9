export function createFakePush({ permission = 'undetermined', launchData = undefined } = {}) {
  const push = {
    listeners: undefined,
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    setChannels: jest.fn(async () => undefined),
    getToken: async () => 'ExponentPushToken[test-device]',
    subscribe: (listeners) => {
      push.listeners = listeners;
      if (launchData) {
        listeners.onTap(launchData);
        launchData = undefined;
      }
      return jest.fn();
    },
    clearNotifications: jest.fn(async () => undefined),
  };
  return push;
}
