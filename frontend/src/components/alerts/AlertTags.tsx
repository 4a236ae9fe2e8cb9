import { isAlertResolved, listAlertMarketplaces, type Alert } from '@shelfgrade/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_APPEARANCES } from '../../constants/notificationAppearances';
import type { Tone } from '../../theme';
import { Tag } from '../common';

export function getAlertTone(alert: Alert): Tone {
  if (alert.type === 'jobDone' && alert.job.status === 'failed') {
    return 'error';
  }
  return isAlertResolved(alert) ? 'neutral' : NOTIFICATION_APPEARANCES[alert.type].tone;
}

export function AlertTags({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  if (alert.type === 'jobDone') {
    return null;
  }
  return (
    <>
      {isAlertResolved(alert) && (
        <Tag label={t('alerts.resolved')} tone="primary" icon="checkmark" />
      )}
      <Tag label={listAlertMarketplaces(alert).join(' · ')} tone={getAlertTone(alert)} />
    </>
  );
}
