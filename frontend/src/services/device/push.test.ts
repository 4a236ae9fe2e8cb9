import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async ({ projectId }) => ({
    type: 'expo',
    data: `ExponentPushToken[${projectId}]`,
  })),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await devicePush.getPermission()).toBe(expected);
});

it('creates a channel per type on Android alone', async () => {
  await devicePush.setChannels([
    { type: 'suppressed', name: 'Suppressed offers' },
    { type: 'jobDone', name: 'Finished tasks' },
  ]);

  const expectedCalls = {
    android: [
      ['suppressed', { name: 'Suppressed offers', importance: 6 }],
      ['jobDone', { name: 'Finished tasks', importance: 5 }],
    ],
    ios: [],
  };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls[Platform.OS]);
});

it("returns the project's Expo token", async () => {
  expect(await devicePush.getToken('project')).toBe('ExponentPushToken[project]');
});

it('reports the tap that launched the app once, and clears it', () => {
  const response = {
    notification: {
      date: 1,
      request: { identifier: 'first', content: { data: { screen: 'home' } } },
    },
  };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const onTap = jest.fn();

  devicePush.subscribe({ onReceive: jest.fn(), onTap });
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(onTap.mock.calls).toEqual([[{ screen: 'home' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
