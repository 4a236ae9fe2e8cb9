import { ALERT_TYPES, type AlertType } from '@shelfgrade/core/account';
import {
  alertSchema,
  changeAlertState,
  getAlertSortKey,
  type Alert,
  type AlertState,
} from '@shelfgrade/core/alerts';
import { AppError } from '@shelfgrade/core/errors';
import { documentIdSchema } from '@shelfgrade/core/ids';
import { DAY_MS } from '@shelfgrade/core/time';
import type {
  CollectionReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

const PAGE_SIZE = 30;
/** No job's result expires sooner. */
const JOB_ALERT_RETENTION_MS = 7 * DAY_MS;

export const alertCursorSchema = z.strictObject({
  sortKey: z.number(),
  createdAtMs: z.number(),
  id: documentIdSchema,
});
type AlertCursor = z.infer<typeof alertCursorSchema>;

export interface AlertPage {
  alerts: Alert[];
  nextCursor: AlertCursor | null;
  /** The alerts in the requested state, whatever the type filter. Only the first page has entries. */
  typeCounts: { type: AlertType; count: number }[];
}

export function getAlertCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'alerts');
}

export function parseAlert(snapshot: DocumentSnapshot): Alert {
  if (!snapshot.exists) {
    throw new AppError('notFound');
  }
  return alertSchema.parse(snapshot.data());
}

export function writeAlert(context: UserContext, transaction: Transaction, alert: Alert): void {
  transaction.set(getAlertCollection(context).doc(alert.id), {
    ...alert,
    sortKey: getAlertSortKey(alert),
    // A watchdog alert never expires: its version must outlast any late dismissal.
    expiresAt:
      alert.type === 'jobDone' ? new Date(alert.createdAtMs + JOB_ALERT_RETENTION_MS) : undefined,
  });
}

export function queryAlerts(context: UserContext, state: AlertState, type?: AlertType): Query {
  const query = getAlertCollection(context).where('state', '==', state);
  return type ? query.where('type', '==', type) : query;
}

function orderAlerts(query: Query): Query {
  return query.orderBy('sortKey', 'desc').orderBy('createdAtMs', 'desc').orderBy('id', 'desc');
}

/** Returns at most `limit` open alerts, those with the most sales at stake first. */
export async function listOpenAlerts(context: UserContext, limit: number): Promise<Alert[]> {
  const { docs } = await orderAlerts(queryAlerts(context, 'open')).limit(limit).get();
  return docs.map(parseAlert);
}

/** Reads the page and the counts from one snapshot of the database, so that they agree. */
export function getAlertPage(
  context: UserContext,
  { state, type, cursor }: { state: AlertState; type?: AlertType; cursor?: AlertCursor | null },
): Promise<AlertPage> {
  const query = orderAlerts(queryAlerts(context, state, type)).limit(PAGE_SIZE);
  return context.firestore.runTransaction(
    async (transaction) => {
      const { docs } = await transaction.get(
        cursor ? query.startAfter(cursor.sortKey, cursor.createdAtMs, cursor.id) : query,
      );
      const alerts = docs.map(parseAlert);
      const lastAlert = alerts[PAGE_SIZE - 1];
      const countAlerts = async (countedType: AlertType): Promise<number> =>
        lastAlert || type
          ? (await transaction.get(queryAlerts(context, state, countedType).count())).data().count
          : alerts.filter((alert) => alert.type === countedType).length;
      const countedTypes = cursor ? [] : ALERT_TYPES;
      return {
        alerts,
        nextCursor: lastAlert
          ? {
              sortKey: getAlertSortKey(lastAlert),
              createdAtMs: lastAlert.createdAtMs,
              id: lastAlert.id,
            }
          : null,
        typeCounts: await Promise.all(
          countedTypes.map(async (countedType) => ({
            type: countedType,
            count: await countAlerts(countedType),
          })),
        ),
      };
    },
    { readOnly: true },
  );
}

/** Throws `alertRaisedAgain` when the alert was raised after `version`, and leaves it unchanged. */
export function setAlertState(
  context: UserContext,
  { alertId, version, state }: { alertId: string; version: number; state: AlertState },
): Promise<Alert> {
  return runUserTransaction(context, async (transaction) => {
    const storedAlert = parseAlert(await transaction.get(getAlertCollection(context).doc(alertId)));
    const alert = changeAlertState(storedAlert, { state, version }, context.getNowMs());
    if (alert.state !== state) {
      throw new AppError('alertRaisedAgain');
    }
    writeAlert(context, transaction, alert);
    return alert;
  });
}
