import type { Listing } from '@shelfgrade/core/listing';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../account/userStore';
import { getAlertCollection } from '../alerts/alertStore';
import type { UserContext } from '../dependencies';
import { queueWatchEvent } from '../notifications/outbox';
import { getWatchdogCollection } from './watchState';

export interface TopSellerListing {
  marketplace: Marketplace;
  asin: string;
  listing: Listing;
}

/** Call after each successful sync, with the best-selling product first. */
export async function handleSellerSynced(
  context: UserContext & { sellerLinkId: string },
  topSellers: TopSellerListing[],
): Promise<void> {
  void context;
  void topSellers;
}

/** Call in the transaction that marks a working link as expired or revoked. It only writes. */
export function queueLinkLostNotification(
  context: UserContext,
  transaction: Transaction,
  user: User,
): void {
  queueWatchEvent(context, transaction, user, { kind: 'linkLost' });
}

/** Erases observations, tracked terms and watchdog alerts. Call it once the link is removed or replaced. */
export async function deleteWatchdogData(context: UserContext): Promise<void> {
  await context.firestore.recursiveDelete(getWatchdogCollection(context));
  const { docs } = await getAlertCollection(context).where('type', '!=', 'jobDone').select().get();
  const writer = context.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
