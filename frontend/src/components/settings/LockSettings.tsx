import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLockSetting } from '../../context/LockContext';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useSensorStatus } from '../../hooks/lock/useSensorStatus';
import { showToast } from '../../store/toastStore';
import { RowGroup, SwitchRow } from '../common';

export function LockSettings(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isEnabled, requestChange } = useLockSetting();
  const sensorStatus = useSensorStatus();
  return (
    <RowGroup title={t('settings.lock.group')} icon="shield-checkmark-outline">
      <SwitchRow
        icon="finger-print"
        title={t('settings.lock.title')}
        description={t(`settings.lock.sensor.${sensorStatus ?? 'available'}`)}
        isOn={isEnabled}
        isDisabled={sensorStatus !== 'available' && !isEnabled}
        onChange={(isOn) =>
          void requestChange(isOn).catch((error: unknown) => showToast(getErrorMessage(error)))
        }
      />
    </RowGroup>
  );
}
