import { hasErrorCode } from '@shelfgrade/core/errors';
import type { Language } from '@shelfgrade/core/marketplaces';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { runUserTransaction } from '../account/userStore';
import type { PushMessage } from '../adapters/push/pushClient';
import type { Dependencies, UserContext } from '../dependencies';
import { getOwnerUid } from '../seller/linkStore';
import { composePush, composeSummaryPush, type PushContent } from './composePush';
import { readDueReceipts, RECEIPT_COLLECTION, recordPushResult, type Delivery } from './deliveries';
import { leaseNotifications, type LeasedNotification } from './leaseNotifications';
import { OUTBOX_COLLECTION } from './outbox';
import { listPushTokens } from './pushTokens';

/** This many alerts that are due together become one summary. */
const MIN_BURST_SIZE = 3;
/** The number of connections that Expo's SDK allows itself. */
const USER_CONCURRENCY = 6;

/** Sends every user's due notifications, then reads the due receipts. Delivery is at least once. */
export async function sendDueNotifications(dependencies: Dependencies): Promise<void> {
  const { firestore } = dependencies;
  const nowMs = dependencies.getNowMs();
  await runForOwners(
    dependencies,
    firestore.collectionGroup(OUTBOX_COLLECTION).where('sendAtMs', '<=', nowMs),
    sendUserNotifications,
  );
  await runForOwners(
    dependencies,
    firestore.collectionGroup(RECEIPT_COLLECTION).where('checkAtMs', '<=', nowMs),
    readDueReceipts,
  );
}

/** Calls `run` once for each user who owns a document of `query`. One user's failure stops no other. */
async function runForOwners(
  dependencies: Dependencies,
  query: Query,
  run: (context: UserContext) => Promise<void>,
): Promise<void> {
  const { docs } = await query.select().get();
  const uids = new Set(docs.map(({ ref }) => getOwnerUid(ref)));
  const runForUser = (uid: string): Promise<void> =>
    run({ ...dependencies, uid }).catch((error: unknown) => {
      // `signedOut` means that the account is being deleted.
      if (!hasErrorCode(error, 'signedOut')) {
        logger.error(`${run.name} failed for uid ${uid}`, error);
      }
    });
  await pMap(uids, runForUser, { concurrency: USER_CONCURRENCY });
}

export async function sendUserNotifications(context: UserContext): Promise<void> {
  const { user, leased } = await leaseNotifications(context);
  if (leased.length === 0) {
    return;
  }
  const tokens = await listPushTokens(context);
  const deliveries = tokens.flatMap((token) => planDeliveries(token, leased, user.settings.locale));
  const results = await context.push.sendMessages(deliveries.map(({ message }) => message));

  await runUserTransaction(context, (transaction) => {
    for (const { reference } of leased) {
      transaction.delete(reference);
    }
    deliveries.forEach((delivery, index) => {
      recordPushResult(context, transaction, delivery, results[index] ?? { status: 'failed' });
    });
  });
}

function planDeliveries(
  token: string,
  leased: LeasedNotification[],
  language: Language,
): (Delivery & { message: PushMessage })[] {
  const createDelivery = (
    content: PushContent,
    entries: LeasedNotification[],
  ): Delivery & { message: PushMessage } => ({
    token,
    notifications: entries.map(({ notification }) => notification),
    message: { ...content, to: token, sound: 'default', priority: 'high' },
  });
  const entries = leased.filter(({ notification }) => (notification.token ?? token) === token);
  const alerts = entries.flatMap(({ subject }) => (subject.type === 'watchStatus' ? [] : subject));
  const isBurst = alerts.length >= MIN_BURST_SIZE;
  const isSummarized = ({ subject }: LeasedNotification): boolean =>
    isBurst && subject.type !== 'watchStatus';

  const deliveries = entries
    .filter((entry) => !isSummarized(entry))
    .map((entry) => createDelivery(composePush(entry.subject, language), [entry]));
  return isBurst
    ? [
        ...deliveries,
        createDelivery(composeSummaryPush(alerts, language), entries.filter(isSummarized)),
      ]
    : deliveries;
}
