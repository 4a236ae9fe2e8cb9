import { createHash } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

const TOKEN_COLLECTION = 'pushTokens';
const MAX_DEVICE_COUNT = 10;

export function getTokenReference(context: UserContext, token: string): DocumentReference {
  return getUserCollection(context, TOKEN_COLLECTION).doc(
    createHash('sha256').update(token).digest('hex'),
  );
}

/** Gives `token` to this user alone. Beyond MAX_DEVICE_COUNT, the least recently registered is removed. */
export function registerPushToken(context: UserContext, token: string): Promise<void> {
  const reference = getTokenReference(context, token);
  const holdersQuery = context.firestore
    .collectionGroup(TOKEN_COLLECTION)
    .where('token', '==', token);
  const devicesQuery = reference.parent.orderBy('registeredAtMs', 'desc');
  const isOtherDocument = ({ ref }: { ref: DocumentReference }): boolean =>
    ref.path !== reference.path;

  return runUserTransaction(context, async (transaction) => {
    const [holders, devices] = await Promise.all([
      transaction.get(holdersQuery),
      transaction.get(devicesQuery),
    ]);
    const excessDevices = devices.docs.filter(isOtherDocument).slice(MAX_DEVICE_COUNT - 1);
    for (const { ref } of [...holders.docs.filter(isOtherDocument), ...excessDevices]) {
      transaction.delete(ref);
    }
    transaction.set(reference, { token, registeredAtMs: context.getNowMs() });
  });
}

/** Omits devices whose session was revoked, as by a password reset: they cannot remove their own token. */
export async function listPushTokens(context: UserContext): Promise<string[]> {
  const { docs } = await getUserCollection(context, TOKEN_COLLECTION).get();
  if (docs.length === 0) {
    return [];
  }
  const { tokensValidAfterTime } = await context.auth.getUser(context.uid);
  const revokedAtMs = tokensValidAfterTime ? Date.parse(tokensValidAfterTime) : 0;
  return docs
    .filter(({ updateTime }) => updateTime.toMillis() >= revokedAtMs)
    .map((snapshot) => z.string().parse(snapshot.get('token')));
}
