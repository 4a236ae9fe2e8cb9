import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeDeviceAuth } from './auth';

// The SDK leaves its request timeout running after a failed fetch.
jest.useFakeTimers();

it('restores the session from AsyncStorage without a connection', async () => {
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.setItem(
    'firebase:authUser:api-key:[DEFAULT]',
    JSON.stringify({
      uid: 'user-a',
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: { refreshToken: 'refresh-token' },
    }),
  );

  const auth = initializeDeviceAuth({ firebaseApiKey: 'api-key', firebaseProjectId: 'project' });
  await auth.authStateReady();

  expect(auth.currentUser.uid).toBe('user-a');
});
