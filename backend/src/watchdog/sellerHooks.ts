import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { User } from '../account/userStore';
import { getAlertCollection } from '../alerts/alertStore';
import type { UserContext } from '../dependencies';
import { queueWatchEvent } from '../notifications/outbox';
import type { SellerContext } from '../seller/access';
import { enqueueWatchdogRun } from './enqueueRun';
import { trackMainTerms } from './trackMainTerms';
import { getWatchdogCollection, getWatchStateReference, parseWatchState } from './watchState';

/** Call after each successful sync. The first after linking or renewing starts the watchdog at once. */
export async function handleSellerSynced(context: SellerContext): Promise<void> {
  await trackMainTerms(context);
  const state = parseWatchState(await getWatchStateReference(context).get());
  if (state.watchedSinceMs === undefined || state.checkedAtMs === undefined) {
    await enqueueWatchdogRun(context, { uid: context.uid });
  }
}

/** Call in the transaction that marks a working link as expired or revoked. It only writes. */
export function handleSellerLinkLost(
  context: UserContext,
  transaction: Transaction,
  user: User,
): void {
  transaction.set(
    getWatchStateReference(context),
    { watchedSinceMs: FieldValue.delete(), lease: FieldValue.delete(), isOutageNotified: false },
    { merge: true },
  );
  queueWatchEvent(context, transaction, user, { kind: 'linkLost' });
}

/** Erases observations, tracked terms and watchdog alerts. Call it once the link is removed or replaced. */
export async function deleteWatchdogData(context: UserContext): Promise<void> {
  // Observations go first: an active one that outlived its alert would never raise it again.
  await context.firestore.recursiveDelete(getWatchdogCollection(context));
  const { docs } = await getAlertCollection(context).where('type', '!=', 'jobDone').select().get();
  const writer = context.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
