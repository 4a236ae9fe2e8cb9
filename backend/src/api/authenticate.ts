import { AppError } from '@shelfgrade/core/errors';
import { FirebaseAuthError, type DecodedIdToken } from 'firebase-admin/auth';
import { getOrCreateUser, type User } from '../account/userStore';
import type { Dependencies, UserContext } from '../dependencies';

const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

export interface AuthenticatedContext extends UserContext {
  /** The user's document as it was when the request arrived. */
  user: User;
  /** When the user last entered their credentials. */
  signedInAtMs: number;
}

/** Verifies the bearer ID token, revocation included. The uid comes from that token alone. */
export async function authenticateRequest(
  dependencies: Dependencies,
  authorizationHeader: string | undefined,
): Promise<AuthenticatedContext> {
  const token = await verifyBearerToken(dependencies, authorizationHeader);
  const context = { ...dependencies, uid: token.uid };
  const user = await getOrCreateUser(context, token.email);
  if (user.deletionRequestedAtMs !== undefined) {
    throw new AppError('signedOut');
  }
  return { ...context, user, signedInAtMs: token.auth_time * 1000 };
}

async function verifyBearerToken(
  { auth }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<DecodedIdToken> {
  const idToken = authorizationHeader?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) {
    throw new AppError('signedOut');
  }
  try {
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    // An outage of Firebase Authentication must not sign the user out.
    if (error instanceof FirebaseAuthError && REFUSED_TOKEN_CODES.includes(error.code)) {
      throw new AppError('signedOut');
    }
    throw error;
  }
}
