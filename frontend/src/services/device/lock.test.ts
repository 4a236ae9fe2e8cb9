import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLock } from './lock';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
  };
});

it.each([
  [false, false, 'missing'],
  [true, false, 'notEnrolled'],
  [true, true, 'available'],
])('maps hardware %s and enrolment %s to %s', async (hasHardware, isEnrolled, expectedStatus) => {
  hasHardwareAsync.mockResolvedValue(hasHardware);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await deviceLock.getSensorStatus()).toBe(expectedStatus);
});

it('allows the device passcode as fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await deviceLock.verifyOwner('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

it('keeps a flag for each user', async () => {
  await deviceLock.writeLockFlag('a', true);
  await deviceLock.writeLockFlag('b', false);

  expect(await Promise.all(['a', 'b', 'c'].map(deviceLock.readLockFlag))).toEqual([
    true,
    false,
    undefined,
  ]);
});

it("uses the platform's own app-switcher protection", async () => {
  await deviceLock.setAppSwitcherProtection(true);

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalled();
});
