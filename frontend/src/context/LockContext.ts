import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface LockSetting {
  isEnabled: boolean;
  /** Changes the setting only if the user passes the biometric prompt. */
  requestChange: (isEnabled: boolean) => Promise<void>;
}

export const LockContext = createContext<LockSetting | undefined>(undefined);

export function useLockSetting(): LockSetting {
  return useRequiredContext(LockContext, 'LockContext');
}
