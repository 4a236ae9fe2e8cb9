import { isAlertResolved, type Alert } from '@shelfgrade/core/alerts';
import { getSendTimeMs, isNotificationTypeOn } from '@shelfgrade/core/notifications';
import { MINUTE_MS } from '@shelfgrade/core/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { runUserTransaction, type User } from '../account/userStore';
import { getAlertCollection, parseAlert } from '../alerts/alertStore';
import type { UserContext } from '../dependencies';
import { getWatchStateReference, parseWatchState } from '../watchdog/watchState';
import {
  getOutbox,
  notificationSchema,
  type Notification,
  type NotificationContent,
  type WatchEvent,
} from './outbox';

/** A notification whose sender died is due again after this time. */
const LEASE_DURATION_MS = 2 * MINUTE_MS;
const MAX_LEASED_COUNT = 2_000;

export type NotificationSubject = Alert | { type: 'watchStatus'; event: WatchEvent };

export interface LeasedNotification {
  reference: DocumentReference;
  notification: Notification;
  subject: NotificationSubject;
}

/** Deletes the due notifications that are obsolete. Holds the others during quiet hours, and otherwise leases them. */
export function leaseNotifications(
  context: UserContext,
): Promise<{ user: User; leased: LeasedNotification[] }> {
  return runUserTransaction(context, async (transaction, user) => {
    const nowMs = context.getNowMs();
    const { docs } = await transaction.get(
      getOutbox(context).where('sendAtMs', '<=', nowMs).limit(MAX_LEASED_COUNT),
    );
    const dueEntries = await Promise.all(
      docs.map(async (snapshot) => {
        const notification = notificationSchema.parse(snapshot.data());
        const subject = await findSubject(context, transaction, user, notification.content);
        return { reference: snapshot.ref, notification, subject };
      }),
    );

    const sendTimeMs = getSendTimeMs(nowMs, user.settings);
    const leased: LeasedNotification[] = [];
    for (const { reference, notification, subject } of dueEntries) {
      if (!subject) {
        transaction.delete(reference);
      } else if (sendTimeMs > nowMs) {
        transaction.update(reference, { sendAtMs: sendTimeMs, isHeld: true });
      } else {
        transaction.update(reference, { sendAtMs: nowMs + LEASE_DURATION_MS, isHeld: false });
        leased.push({ reference, notification, subject });
      }
    }
    return { user, leased };
  });
}

/** Returns undefined when what `content` reports is turned off, handled, seen or no longer true. */
async function findSubject(
  context: UserContext,
  transaction: Transaction,
  user: User,
  content: NotificationContent,
): Promise<NotificationSubject | undefined> {
  if (!isNotificationTypeOn(user.settings, content.type)) {
    return undefined;
  }
  if (content.type === 'watchStatus') {
    const state = parseWatchState(await transaction.get(getWatchStateReference(context)));
    const isCurrent = {
      started: state.watchedSinceMs !== undefined,
      linkLost: state.watchedSinceMs === undefined,
      outage: state.isOutageNotified,
    }[content.event.kind];
    return isCurrent && content.sellerLinkId === user.sellerLinkId ? content : undefined;
  }
  const snapshot = await transaction.get(getAlertCollection(context).doc(content.alertId));
  const alert = snapshot.exists ? parseAlert(snapshot) : undefined;
  return alert?.state === 'open' &&
    alert.version === content.alertVersion &&
    !isAlertResolved(alert)
    ? alert
    : undefined;
}
