export interface LockService {
  /** `notEnrolled` means that a sensor exists but holds no fingerprint or face. */
  getSensorStatus: () => Promise<'available' | 'notEnrolled' | 'missing'>;
  /** Shows the biometric prompt, with the device passcode as fallback. Returns true on success. */
  verifyOwner: (promptMessage: string) => Promise<boolean>;
  readLockFlag: (uid: string) => Promise<boolean>;
  writeLockFlag: (uid: string, isEnabled: boolean) => Promise<void>;
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
