import { MINUTE_MS } from '@shelfgrade/core/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const LOCK_DELAY_MS = MINUTE_MS;

interface LockState {
  isLocked: boolean;
  /** True while the lock is enabled and the app is not in the foreground. */
  isCovered: boolean;
  unlockApp: () => void;
}

export function useLockState({
  isEnabled,
  isLockedAtStart,
}: {
  isEnabled: boolean;
  isLockedAtStart: boolean;
}): LockState {
  const [isLocked, setIsLocked] = useState(isLockedAtStart);
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    let backgroundedAtMs: number | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundedAtMs ??= Date.now();
      }
      if (appState === 'active' && backgroundedAtMs !== undefined) {
        const elapsedMs = Date.now() - backgroundedAtMs;
        backgroundedAtMs = undefined;
        // A negative duration means that the device's clock was set back.
        if (isEnabled && (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0)) {
          setIsLocked(true);
        }
      }
      setIsInForeground(appState === 'active');
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, isCovered: isEnabled && !isInForeground, unlockApp: () => setIsLocked(false) };
}
