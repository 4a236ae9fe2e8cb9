import type { LockService } from '@shelfgrade/frontend/src/services/lock';
import { getPreviewValue, setPreviewValue } from './previewState';

/** The browser's confirm dialog stands in for the fingerprint prompt. */
export const previewLock: LockService = {
  getSensorStatus: async () => (getPreviewValue('sensor') === 'missing' ? 'missing' : 'available'),
  verifyOwner: async (promptMessage) => window.confirm(`Fingerprint: ${promptMessage}`),
  readLockFlag: async (uid) => getPreviewValue(`lockEnabled.${uid}`) === 'true',
  writeLockFlag: async (uid, isEnabled) => setPreviewValue(`lockEnabled.${uid}`, String(isEnabled)),
  setAppSwitcherProtection: async (isEnabled) =>
    setPreviewValue('appSwitcherProtection', String(isEnabled)),
};
