import { AppError } from '@shelfgrade/core/errors';
import { MINUTE_MS } from '@shelfgrade/core/time';
import pMap from 'p-map';
import type { AuthenticatedContext } from '../api/authenticate';
import type { Dependencies, UserContext } from '../dependencies';
import { getUserReference, runUserTransaction } from './userStore';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Marks the account as being deleted, which stops every other write to it, and then erases it. */
export async function deleteAccount(context: AuthenticatedContext): Promise<void> {
  const nowMs = context.getNowMs();
  if (nowMs - context.signedInAtMs > MAX_SIGN_IN_AGE_MS) {
    throw new AppError('recentSignInRequired');
  }
  await runUserTransaction(context, (transaction) => {
    transaction.update(getUserReference(context), { deletionRequestedAtMs: nowMs });
  });
  await eraseAccount(context);
}

/** Erases the accounts whose deletion was interrupted. */
export async function finishAccountDeletions(dependencies: Dependencies): Promise<void> {
  const { docs } = await dependencies.firestore
    .collection('users')
    .where('deletionRequestedAtMs', '>', 0)
    .get();
  await pMap(docs, ({ id }) => eraseAccount({ ...dependencies, uid: id }), {
    concurrency: 4,
    stopOnError: false,
  });
}

/** Every step can be repeated. The user's document goes last, because it holds the deletion mark. */
async function eraseAccount(context: UserContext): Promise<void> {
  const { auth, firestore, uid } = context;
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length > 0) {
    await auth.deleteUser(uid);
  }
  const reference = getUserReference(context);
  await pMap(
    await reference.listCollections(),
    (collection) => firestore.recursiveDelete(collection),
    { concurrency: 4 },
  );
  await reference.delete();
}
