import type { AlertType } from '@shelfgrade/core/account';
import { useMemo, useState } from 'react';
import { useAlerts, type AlertList } from './useAlerts';

interface FilteredAlerts {
  list: AlertList;
  type: AlertType | undefined;
  setType: (type: AlertType | undefined) => void;
}

/** The open alerts with a type filter, which ends when its last alert is handled. */
export function useFilteredAlerts(): FilteredAlerts {
  const [type, setType] = useState<AlertType>();
  const { query, typeCounts } = useAlerts({ state: 'open' });
  if (typeCounts.some((entry) => entry.type === type && entry.count === 0)) {
    setType(undefined);
  }
  // A list that is fully loaded is filtered on the device, which also works offline.
  const list = useAlerts({ state: 'open', type: query.hasNextPage ? type : undefined });
  const alerts = useMemo(
    () => list.alerts.filter((alert) => !type || alert.type === type),
    [list.alerts, type],
  );
  return { list: { ...list, alerts, typeCounts }, type, setType };
}
