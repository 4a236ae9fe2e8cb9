import type { LockService } from '@shelfgrade/frontend/src/services/lock';
import { getPreviewValue, setPreviewValue } from './previewState';

/** The browser's confirm dialog stands in for the fingerprint prompt. */
export const previewLock: LockService = {
  getSensorStatus: async () => (getPreviewValue('sensor') === 'missing' ? 'missing' : 'available'),
  verifyOwner: async (promptMessage) => window.confirm(`Fingerprint: ${promptMessage}`),
  readLockFlag: async (uid) => {
    const value = getPreviewValue(`lockEnabled.${uid}`);
    return value ? value === 'true' : undefined;
  },
  deleteLockFlag: async (uid) => localStorage.removeItem(`preview.lockEnabled.${uid}`),
  writeLockFlag: async (uid, isEnabled) => setPreviewValue(`lockEnabled.${uid}`, String(isEnabled)),
  setAppSwitcherProtection: async (isEnabled) =>
    setPreviewValue('appSwitcherProtection', String(isEnabled)),
};
