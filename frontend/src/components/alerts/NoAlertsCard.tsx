import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WatchStatus } from '../../hooks/alerts/useWatchStatus';
import { ListRow, RowGroup } from '../common';

/** Says that all is well only when the last check read everything. */
export function NoAlertsCard({ status }: { status: WatchStatus | undefined }): ReactNode {
  const { t } = useTranslation();
  const isAllClear = status?.phase === 'watching' && !status.isPartial;
  return (
    <RowGroup>
      <ListRow
        icon={isAllClear ? 'shield-checkmark' : 'notifications-outline'}
        tone={isAllClear ? 'primary' : 'neutral'}
        title={t(isAllClear ? 'alerts.allClear' : 'alerts.noAlerts')}
        description={status && t(`alerts.phases.${status.phase}`)}
      />
    </RowGroup>
  );
}
