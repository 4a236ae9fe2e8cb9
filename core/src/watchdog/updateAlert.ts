import {
  appendEvents,
  isConditionActive,
  type AlertEvent,
  type Condition,
  type WatchAlert,
} from '../alerts';
import type { ConditionChange } from './detectChanges';

const TIMELINE_CHANGE_KINDS = ['resolved', 'removed', 'raised'] as const;

/**
 * Applies one run's changes of one alert key. Only a raised condition opens the alert and increases
 * its version; a repeat and a resolution leave its state as the seller set it.
 */
export function updateAlert(
  previous: WatchAlert | undefined,
  changes: ConditionChange[],
  { alertId, nowMs }: { alertId: string; nowMs: number },
): WatchAlert | undefined {
  const conditions = changes.reduce(
    (current, change) => applyChange(current, change, nowMs),
    previous?.conditions ?? [],
  );
  const timeline = appendEvents(previous?.timeline ?? [], createEvents(changes, nowMs));
  const raisedTarget = changes.find(({ kind }) => kind === 'raised')?.reading.target;
  if (raisedTarget) {
    return {
      id: alertId,
      type: raisedTarget.type,
      term: raisedTarget.term,
      state: 'open',
      version: (previous?.version ?? 0) + 1,
      createdAtMs: nowMs,
      updatedAtMs: nowMs,
      conditions: conditions.filter(isConditionActive),
      timeline,
    };
  }
  const isRepeated = changes.some(({ kind }) => kind === 'repeated');
  return (
    previous && {
      ...previous,
      conditions,
      timeline,
      updatedAtMs: isRepeated ? nowMs : previous.updatedAtMs,
    }
  );
}

function applyChange(
  conditions: Condition[],
  { kind, reading }: ConditionChange,
  nowMs: number,
): Condition[] {
  const { marketplace, asin } = reading.target;
  const isChanged = (condition: Condition): boolean =>
    condition.marketplace === marketplace && condition.asin === asin;
  if (reading.status === 'present') {
    // The 30-day mean falls while the condition lasts, so the figure from its start is the usual one.
    const dailySales =
      conditions.filter(isConditionActive).find(isChanged)?.dailySales ??
      reading.details.dailySales;
    return [
      ...conditions.filter((condition) => !isChanged(condition)),
      { ...reading.details, marketplace, asin, dailySales },
    ];
  }
  return conditions.map((condition) =>
    isChanged(condition)
      ? { ...condition, resolvedAtMs: nowMs, isRemoved: kind === 'removed' }
      : condition,
  );
}

function createEvents(changes: ConditionChange[], nowMs: number): AlertEvent[] {
  return TIMELINE_CHANGE_KINDS.map((kind) => ({
    kind,
    atMs: nowMs,
    marketplaces: [
      ...new Set(
        changes
          .filter((change) => change.kind === kind)
          .map(({ reading }) => reading.target.marketplace),
      ),
    ],
  })).filter(({ marketplaces }) => marketplaces.length > 0);
}
