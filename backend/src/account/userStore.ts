import { DEFAULT_SETTINGS, planIdSchema, settingsSchema } from '@shelfgrade/core/account';
import { AppError } from '@shelfgrade/core/errors';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { UserContext } from '../dependencies';

const userSchema = z.object({
  email: z.string().optional(),
  planId: planIdSchema,
  settings: settingsSchema,
  /** False until the app first stores settings, which it takes from the device. */
  hasStoredSettings: z.boolean(),
  /** Identifies the current seller link. A new link gets a new ID; unlinking removes it. */
  sellerLinkId: z.string().optional(),
  createdAtMs: z.number(),
  deletionRequestedAtMs: z.number().optional(),
});
export type User = z.infer<typeof userSchema>;

type UserLocation = Pick<UserContext, 'firestore' | 'uid'>;

export function getUserReference({ firestore, uid }: UserLocation): DocumentReference {
  return firestore.collection('users').doc(uid);
}

/** Everything that a user owns is in a subcollection of their document, so deletion is complete. */
export function getUserCollection(
  context: UserLocation,
  collectionId: string,
): CollectionReference {
  return getUserReference(context).collection(collectionId);
}

/** Throws `signedOut` when the account is deleted or being deleted. */
export async function getUser(context: UserLocation): Promise<User> {
  return parseActiveUser(await getUserReference(context).get());
}

export async function getOrCreateUser(
  context: UserContext,
  email: string | undefined,
): Promise<User> {
  const reference = getUserReference(context);
  const snapshot = await reference.get();
  if (snapshot.exists) {
    return userSchema.parse(snapshot.data());
  }
  // The account may have been deleted since this request's token was verified.
  const { users } = await context.auth.getUsers([{ uid: context.uid }]);
  if (users.length === 0) {
    throw new AppError('signedOut');
  }
  const user: User = {
    email,
    planId: 'free',
    settings: DEFAULT_SETTINGS,
    hasStoredSettings: false,
    createdAtMs: context.getNowMs(),
  };
  try {
    await reference.create(user);
    return user;
  } catch (error) {
    // A concurrent first request may have created the document.
    const concurrentSnapshot = await reference.get();
    if (!concurrentSnapshot.exists) {
      throw error;
    }
    return userSchema.parse(concurrentSnapshot.data());
  }
}

/**
 * The one way to write a user's data. Throws `signedOut` for a deleted user and, when `context`
 * has a `sellerLinkId`, `sellerLinkRequired` if that link was replaced or removed.
 */
export function runUserTransaction<Result>(
  context: UserLocation & { sellerLinkId?: string },
  update: (transaction: Transaction, user: User) => Result | Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(async (transaction) => {
    const user = parseActiveUser(await transaction.get(getUserReference(context)));
    if (context.sellerLinkId !== undefined && context.sellerLinkId !== user.sellerLinkId) {
      throw new AppError('sellerLinkRequired');
    }
    return update(transaction, user);
  });
}

function parseActiveUser(snapshot: DocumentSnapshot): User {
  const user = userSchema.optional().parse(snapshot.data());
  if (!user || user.deletionRequestedAtMs !== undefined) {
    throw new AppError('signedOut');
  }
  return user;
}
