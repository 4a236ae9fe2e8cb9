import { createHash } from 'node:crypto';
import { watchAlertSchema } from '@shelfgrade/core/alerts';
import {
  detectChanges,
  updateAlert,
  type Observation,
  type Reading,
} from '@shelfgrade/core/watchdog';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../account/userStore';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';
import { getAlertCollection, queryAlerts, writeAlert } from '../alerts/alertStore';
import type { UserContext } from '../dependencies';
import { queueNotification } from '../notifications/outbox';
import { getObservationCollection, parseObservations, writeObservations } from './observationStore';

/** Keeps a transaction under Firestore's 10 MiB when a whole catalogue is suppressed at once. */
const MAX_ALERTS_PER_TRANSACTION = 100;

/** A key holds a SKU or a term, which may have characters that a document ID cannot. */
function getAlertId(alertKey: string): string {
  return createHash('sha256').update(alertKey).digest('hex').slice(0, 32);
}

/** Stores the observations, alerts and notifications that follow from `readings`. It reads, then writes. */
export async function storeReadings(
  context: UserContext,
  transaction: Transaction,
  { readings, user, shouldNotify }: { readings: Reading[]; user: User; shouldNotify: boolean },
): Promise<void> {
  const storedObservations = await transaction.get(getObservationCollection(context));
  const { observations, changesByAlertKey } = detectChanges(
    parseObservations(storedObservations),
    readings,
  );
  const updates = [...changesByAlertKey].map(([alertKey, changes]) => ({
    alertId: getAlertId(alertKey),
    changes,
  }));
  const references = updates.map(({ alertId }) => getAlertCollection(context).doc(alertId));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];

  writeObservations(context, transaction, storedObservations, observations);
  const nowMs = context.getNowMs();
  updates.forEach(({ alertId, changes }, index) => {
    const previousAlert = watchAlertSchema.optional().parse(snapshots[index]?.data());
    const alert = updateAlert(previousAlert, changes, { alertId, nowMs });
    if (!alert) {
      return;
    }
    writeAlert(context, transaction, alert);
    if (shouldNotify && alert.version !== previousAlert?.version) {
      queueNotification(context, transaction, {
        user,
        content: { type: alert.type, alertId, alertVersion: alert.version },
      });
    }
  });
}

/**
 * Splits a run's readings into the inputs of `storeReadings`. The readings that change one alert stay
 * together, and are dropped if they only repeat a dismissed alert, so that it costs nothing.
 */
export async function batchReadings(
  context: UserContext,
  observations: Observation[],
  readings: Reading[],
): Promise<{ alertBatches: Reading[][]; otherReadings: Reading[] }> {
  const { changesByAlertKey } = detectChanges(observations, readings);
  if (changesByAlertKey.size === 0) {
    return { alertBatches: [], otherReadings: readings };
  }
  const { docs } = await queryAlerts(context, 'open').select().get();
  const openAlertIds = new Set(docs.map(({ id }) => id));
  const readingsPerAlert = [...changesByAlertKey]
    .filter(
      ([alertKey, changes]) =>
        openAlertIds.has(getAlertId(alertKey)) || changes.some(({ kind }) => kind !== 'repeated'),
    )
    .map(([, changes]) => changes.map(({ reading }) => reading));
  const alertReadings = new Set(
    [...changesByAlertKey.values()].flat().map(({ reading }) => reading),
  );
  return {
    alertBatches: splitIntoBatches(readingsPerAlert, MAX_ALERTS_PER_TRANSACTION).map((batch) =>
      batch.flat(),
    ),
    otherReadings: readings.filter((reading) => !alertReadings.has(reading)),
  };
}
