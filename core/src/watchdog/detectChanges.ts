import { getAlertKey, getTargetKey, type Observation, type Reading } from './observation';

export interface ConditionChange {
  kind: 'raised' | 'repeated' | 'resolved' | 'removed';
  reading: Reading;
}

export interface Detection {
  observations: Observation[];
  changesByAlertKey: Map<string, ConditionChange[]>;
}

/** Compares one run's readings with the previous observations. A target without a reading keeps its observation. */
export function detectChanges(previousObservations: Observation[], readings: Reading[]): Detection {
  const observations = new Map(
    previousObservations.map((observation) => [getTargetKey(observation.target), observation]),
  );
  const readingsByTargetKey = new Map(
    readings.map((reading) => [getTargetKey(reading.target), reading]),
  );
  const changesByAlertKey = new Map<string, ConditionChange[]>();

  for (const [targetKey, reading] of readingsByTargetKey) {
    const previous = observations.get(targetKey);
    const next = getNextObservation(previous, reading);
    if (next) {
      observations.set(targetKey, next);
    } else {
      observations.delete(targetKey);
    }
    const change = findChange(reading, previous?.status === 'active', next?.status === 'active');
    if (change) {
      const alertKey = getAlertKey(reading.target);
      changesByAlertKey.set(alertKey, [...(changesByAlertKey.get(alertKey) ?? []), change]);
    }
  }
  return { observations: [...observations.values()], changesByAlertKey };
}

function getNextObservation(
  previous: Observation | undefined,
  reading: Reading,
): Observation | undefined {
  const { target } = reading;
  switch (reading.status) {
    case 'removed':
      return undefined;
    case 'absent':
      return target.type === 'buyBoxLost' ? { target, status: 'held' } : undefined;
    case 'inapplicable':
      return previous?.status === 'suspected' ? { target, status: 'held' } : previous;
    case 'present': {
      // Amazon's Buy Box flags are sometimes wrong, so a loss must be seen twice in a row.
      const isSeenBefore = previous !== undefined && previous.status !== 'held';
      if (target.type !== 'buyBoxLost' || isSeenBefore) {
        return { target, status: 'active', skus: reading.details.skus };
      }
      // An offer that neither held the Buy Box nor sold recently has not lost it.
      const hasRecentSales = (reading.details.dailySales?.unitCount ?? 0) > 0;
      return previous || hasRecentSales ? { target, status: 'suspected' } : undefined;
    }
  }
}

function findChange(
  reading: Reading,
  wasActive: boolean,
  isActive: boolean,
): ConditionChange | undefined {
  if (isActive && reading.status === 'present') {
    return { kind: wasActive ? 'repeated' : 'raised', reading };
  }
  if (wasActive && !isActive) {
    return { kind: reading.status === 'removed' ? 'removed' : 'resolved', reading };
  }
  return undefined;
}
