import type { AlertType } from '@shelfgrade/core/account';
import { getAlertSortKey, type Alert, type AlertState } from '@shelfgrade/core/alerts';
import type { ApiOutputs } from '../../services/apiClient';

export type AlertPage = ApiOutputs['listAlerts'];

export interface AlertFilter {
  state: AlertState;
  type?: AlertType;
}

/** Puts alerts in the server's order. Of two with the same ID, the later one is kept. */
export function sortAlerts(alerts: Alert[]): Alert[] {
  return [...new Map(alerts.map((alert) => [alert.id, alert])).values()].sort(
    (first, second) =>
      getAlertSortKey(second) - getAlertSortKey(first) ||
      second.createdAtMs - first.createdAtMs ||
      (second.id > first.id ? 1 : -1),
  );
}

/** Moves `changedAlert` out of or into a list's pages and counts. A newer version of it stays where it is. */
export function applyStateChange(
  pages: AlertPage[],
  filter: AlertFilter,
  changedAlert: Alert,
): AlertPage[] {
  const listedAlert = pages
    .flatMap(({ alerts }) => alerts)
    .find(({ id }) => id === changedAlert.id);
  const isMatching =
    changedAlert.state === filter.state && (filter.type ?? changedAlert.type) === changedAlert.type;
  const isAdded = isMatching && !listedAlert;
  const isRemoved = !isMatching && listedAlert?.version === changedAlert.version;
  if (!isAdded && !isRemoved) {
    return pages;
  }
  return pages.map((page, index) => ({
    ...page,
    alerts:
      isAdded && index === 0
        ? [...page.alerts, changedAlert]
        : page.alerts.filter(({ id }) => id !== changedAlert.id),
    typeCounts: page.typeCounts.map(({ type, count }) => ({
      type,
      count: type === changedAlert.type ? count + (isAdded ? 1 : -1) : count,
    })),
  }));
}
