import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LockSetting } from '../../context/LockContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { useSensorStatus } from './useSensorStatus';

/** The device's flag decides. A device without one takes the account's setting if it has a sensor. */
export function useLockFlag(initialFlag: boolean | undefined): LockSetting {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { uid } = useSession().user;
  const updateSettings = useUpdateSettings();
  const isEnabledOnAccount = useSettings()?.lockEnabled === true;
  const hasSensor = useSensorStatus() === 'available';
  const [flag, setFlag] = useState(initialFlag);
  const isEnabled = flag === true;

  useEffect(() => {
    if (flag === undefined && isEnabledOnAccount && hasSensor) {
      void lock.writeLockFlag(uid, true).then(() => setFlag(true));
    }
  }, [flag, isEnabledOnAccount, hasSensor, lock, uid]);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void lock.setAppSwitcherProtection(true);
    return () => void lock.setAppSwitcherProtection(false);
  }, [isEnabled, lock]);

  async function requestChange(lockEnabled: boolean): Promise<void> {
    if (await lock.verifyOwner(t('settings.lock.changePrompt'))) {
      await lock.writeLockFlag(uid, lockEnabled);
      setFlag(lockEnabled);
      updateSettings({ lockEnabled });
    }
  }
  return { isEnabled, requestChange };
}
