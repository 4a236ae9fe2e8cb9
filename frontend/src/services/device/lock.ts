import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { LockService } from '../lock';

const MAX_BLUR_INTENSITY = 1;

function getFlagKey(uid: string): string {
  return `lockEnabled.${uid}`;
}

export const deviceLock: LockService = {
  getSensorStatus: async () => {
    if (!(await hasHardwareAsync())) {
      return 'missing';
    }
    return (await isEnrolledAsync()) ? 'available' : 'notEnrolled';
  },
  verifyOwner: async (promptMessage) => {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return result.success;
  },
  readLockFlag: async (uid) => {
    const value = await getItemAsync(getFlagKey(uid));
    return value === null ? undefined : value === 'true';
  },
  writeLockFlag: (uid, isEnabled) => setItemAsync(getFlagKey(uid), String(isEnabled)),
  deleteLockFlag: (uid) => deleteItemAsync(getFlagKey(uid)),
  setAppSwitcherProtection: (isEnabled) => {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android takes its snapshot before JavaScript can draw a cover; FLAG_SECURE blanks it.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
