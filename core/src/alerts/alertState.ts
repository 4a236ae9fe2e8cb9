import type { Alert, AlertEvent, AlertState } from './alert';
import { getRevenueSortKey, isAlertResolved, listCurrentConditions } from './conditions';

const MAX_TIMELINE_LENGTH = 30;
const JOB_SORT_KEY = -1;
const RESOLVED_SORT_KEY = -2;

export function appendEvents(timeline: AlertEvent[], events: AlertEvent[]): AlertEvent[] {
  return [...timeline, ...events].slice(-MAX_TIMELINE_LENGTH);
}

/** Returns `alert` itself when it already has `state` or was raised again after `version`. */
export function changeAlertState<Subtype extends Alert>(
  alert: Subtype,
  { state, version }: { state: AlertState; version: number },
  nowMs: number,
): Subtype {
  if (alert.version !== version || alert.state === state) {
    return alert;
  }
  const isDismissal = state === 'dismissed';
  return {
    ...alert,
    state,
    dismissedAtMs: isDismissal ? nowMs : undefined,
    timeline: appendEvents(alert.timeline, [
      { kind: isDismissal ? 'dismissed' : 'restored', atMs: nowMs, marketplaces: [] },
    ]),
  };
}

/**
 * Lists are in descending order of this key. Open alerts: by sales at stake, then finished jobs,
 * then resolved alerts. Dismissed alerts: by the time of dismissal.
 */
export function getAlertSortKey(alert: Alert): number {
  if (alert.dismissedAtMs !== undefined) {
    return alert.dismissedAtMs;
  }
  if (alert.type === 'jobDone') {
    return JOB_SORT_KEY;
  }
  if (isAlertResolved(alert)) {
    return RESOLVED_SORT_KEY;
  }
  return listCurrentConditions(alert).reduce(
    (sum, condition) => sum + getRevenueSortKey(condition),
    0,
  );
}
