import type { AlertType } from '@shelfgrade/core/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertList } from '../../hooks/alerts/useAlerts';
import type { WatchStatus } from '../../hooks/alerts/useWatchStatus';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNowMs } from '../../hooks/common/useNowMs';
import { ChipGroup, Notice, SectionHeader } from '../common';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';

interface AlertListHeaderProps {
  status: WatchStatus | undefined;
  typeCounts: AlertList['typeCounts'];
  selectedType: AlertType | undefined;
  onSelectType: (type: AlertType | undefined) => void;
}

export function AlertListHeader({
  status,
  typeCounts,
  selectedType,
  onSelectType,
}: AlertListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormatters();
  const nowMs = useNowMs();
  const typeOptions = typeCounts
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => ({
      value: type,
      label: `${t(`alerts.types.${type}`)} · ${formatNumber(count)}`,
    }));
  const caption = status?.checkedAtMs
    ? t(status.isPartial ? 'alerts.checkedPartly' : 'alerts.checked', {
        age: formatAge(status.checkedAtMs, nowMs),
      })
    : undefined;

  return (
    <>
      <SectionHeader title={t('alerts.title')} caption={caption} />
      {status?.phase === 'outage' && (
        <Notice
          tone="warning"
          title={t('alerts.outageTitle')}
          message={t('alerts.outageMessage')}
        />
      )}
      {status?.phase === 'watching' && (
        <PushPermissionNotice message={t('notifications.reasons.alerts')} />
      )}
      {typeOptions.length > 1 && (
        <ChipGroup<AlertType | 'all'>
          label={t('alerts.filter')}
          options={[{ value: 'all', label: t('alerts.allTypes') }, ...typeOptions]}
          value={selectedType ?? 'all'}
          onSelect={(value) => onSelectType(value === 'all' ? undefined : value)}
        />
      )}
    </>
  );
}
