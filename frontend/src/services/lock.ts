/** `notEnrolled` means that a sensor exists but holds no fingerprint or face. */
export type SensorStatus = 'available' | 'notEnrolled' | 'missing';

export interface LockService {
  getSensorStatus: () => Promise<SensorStatus>;
  /** Shows the biometric prompt, with the device passcode as fallback. Returns true on success. */
  verifyOwner: (promptMessage: string) => Promise<boolean>;
  /** Returns undefined when this device has no flag for `uid`. */
  readLockFlag: (uid: string) => Promise<boolean | undefined>;
  deleteLockFlag: (uid: string) => Promise<void>;
  writeLockFlag: (uid: string, isEnabled: boolean) => Promise<void>;
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
