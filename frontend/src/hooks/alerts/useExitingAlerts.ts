import type { Alert } from '@shelfgrade/core/alerts';
import { useMemo, useState } from 'react';
import { sortAlerts } from './alertPages';

interface AlertRows {
  rows: { alert: Alert; isExiting: boolean }[];
  startExit: (alert: Alert) => void;
}

/** Keeps a dismissed alert's row for `exitDurationMs`, so that the dismissal need not wait for the animation. */
export function useExitingAlerts(alerts: Alert[], exitDurationMs: number): AlertRows {
  const [exitingAlerts, setExitingAlerts] = useState<Alert[]>([]);
  const rows = useMemo(
    () =>
      sortAlerts([...alerts, ...exitingAlerts]).map((alert) => ({
        alert,
        isExiting: exitingAlerts.includes(alert),
      })),
    [alerts, exitingAlerts],
  );
  return {
    rows,
    startExit: (alert) => {
      setExitingAlerts((current) => [...current, alert]);
      setTimeout(
        () => setExitingAlerts((current) => current.filter((exiting) => exiting !== alert)),
        exitDurationMs,
      );
    },
  };
}
