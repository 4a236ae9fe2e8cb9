import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { LockContext } from '../../context/LockContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useLockFlag } from '../../hooks/lock/useLockFlag';
import { useLockState } from '../../hooks/lock/useLockState';
import { useLockStore } from '../../store/lockStore';
import { spacing } from '../../theme';
import { BrandGradient, BrandMark } from '../common';
import { UnlockCard } from './UnlockCard';

/** Renders nothing until the lock flag is read, so that no content precedes the prompt. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const { lock } = useServices();
  const { uid } = useSession().user;
  const [stored, setStored] = useState<{ flag: boolean | undefined }>();

  useEffect(() => {
    // An unreadable flag counts as enabled.
    void lock
      .readLockFlag(uid)
      .catch(() => true)
      .then((flag) => setStored({ flag }));
  }, [lock, uid]);

  return stored && <LockableContent initialFlag={stored.flag}>{children}</LockableContent>;
}

/** Keeps `children` mounted under the cover, so that unlocking returns to the same screen and drafts. */
function LockableContent({
  initialFlag,
  children,
}: PropsWithChildren<{ initialFlag: boolean | undefined }>): ReactNode {
  const setting = useLockFlag(initialFlag);
  const { isLocked, isCovered, unlockApp } = useLockState({
    isEnabled: setting.isEnabled,
    isLockedAtStart: initialFlag === true,
  });
  const isContentHidden = isLocked || isCovered;

  useLayoutEffect(() => useLockStore.setState({ isContentHidden }), [isContentHidden]);

  return (
    <LockContext value={setting}>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {isContentHidden && (
        <BrandGradient style={[StyleSheet.absoluteFill, styles.cover]}>
          <BrandMark />
          {isLocked && <UnlockCard onUnlocked={unlockApp} />}
        </BrandGradient>
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
});
