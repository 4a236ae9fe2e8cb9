import { MARKETPLACES, type Marketplace } from '@shelfgrade/core/marketplaces';
import { sellerLinkSchema } from '@shelfgrade/core/seller';
import { DAY_MS } from '@shelfgrade/core/time';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { bytesSchema } from './storedBytes';

export const LINK_COLLECTION = 'sellerLinks';

/** Each has one document per marketplace. */
const SYNCED_COLLECTIONS = ['dailySales', 'skuSales', 'offerLists', 'issueLists'] as const;

/** Amazon's policy allows 30 days after a revocation, and TTL deletion can lag by a day. */
const LOST_LINK_RETENTION_MS = 28 * DAY_MS;

const storedLinkSchema = sellerLinkSchema.extend({
  /** Equals the user's `sellerLinkId`. Renewing the consent of the same seller keeps it. */
  id: z.string(),
  /** Removed when Amazon rejects it. */
  encryptedRefreshToken: bytesSchema.optional(),
  activationCodeHash: z.string(),
  sync: z.object({ status: z.enum(['pending', 'done', 'failed']), updatedAtMs: z.number() }),
});
export type StoredLink = z.infer<typeof storedLinkSchema>;

export function getLinkReference(context: UserContext): DocumentReference {
  return getUserCollection(context, LINK_COLLECTION).doc('current');
}

export function parseStoredLink(snapshot: DocumentSnapshot): StoredLink | undefined {
  return storedLinkSchema.optional().parse(snapshot.data());
}

export async function findStoredLink(context: UserContext): Promise<StoredLink | undefined> {
  return parseStoredLink(await getLinkReference(context).get());
}

export function getLinkRegion(marketplaces: Marketplace[]): StoredLink['region'] {
  return marketplaces.every((marketplace) => marketplace === 'UK') ? 'uk' : 'eu';
}

/** Returns the uid of the user whose subcollection holds `reference`. */
export function getOwnerUid(reference: DocumentReference): string {
  return z.string().parse(reference.parent.parent?.id);
}

export function getSyncedCollection(
  context: UserContext,
  collectionId: (typeof SYNCED_COLLECTIONS)[number],
): CollectionReference {
  return getUserCollection(context, collectionId);
}

export function deleteSyncedDocuments(
  context: UserContext,
  transaction: Transaction,
  marketplaces: readonly Marketplace[] = MARKETPLACES,
): void {
  for (const collectionId of SYNCED_COLLECTIONS) {
    for (const marketplace of marketplaces) {
      transaction.delete(getSyncedCollection(context, collectionId).doc(marketplace));
    }
  }
}

/** Reads, then writes. A sync after a renewal replaces each document, which removes its expiry. */
export async function expireSyncedDocuments(
  context: UserContext,
  transaction: Transaction,
): Promise<void> {
  const snapshots = await Promise.all(
    SYNCED_COLLECTIONS.map((collectionId) =>
      transaction.get(getSyncedCollection(context, collectionId).select()),
    ),
  );
  const expiresAt = new Date(context.getNowMs() + LOST_LINK_RETENTION_MS);
  for (const { ref } of snapshots.flatMap(({ docs }) => docs)) {
    transaction.update(ref, { expiresAt });
  }
}
