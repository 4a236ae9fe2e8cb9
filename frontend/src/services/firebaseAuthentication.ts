import { AppError, type ErrorCode } from '@shelfgrade/core/errors';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from 'firebase/auth';
import type {
  Authentication,
  PlatformSignIn,
  SignedInUser,
  SignInProvider,
} from './authentication';

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-disabled': 'wrongCredentials',
  'auth/user-mismatch': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/network-request-failed': 'serverUnreachable',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-token-expired': 'signedOut',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
};

function throwAppError(error: unknown): never {
  const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
  throw new AppError(code ?? 'unexpected', undefined, { cause: error });
}

function toSignedInUser(
  { uid, email, providerData }: User,
  provider: SignInProvider,
): SignedInUser {
  const hasPlatformSignIn = providerData.some(({ providerId }) => providerId === `${provider}.com`);
  return { uid, email, hasPlatformSignIn };
}

export function createFirebaseAuthentication(
  auth: Auth,
  platformSignIn: PlatformSignIn,
): Authentication {
  function getCurrentUser(): User {
    if (!auth.currentUser) {
      throw new AppError('signedOut');
    }
    return auth.currentUser;
  }

  return {
    platformProvider: platformSignIn.provider,
    subscribeToUser: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && toSignedInUser(user, platformSignIn.provider)),
      ),
    getIdToken: async () => getCurrentUser().getIdToken().catch(throwAppError),
    signUp: async (email, password) => {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    signIn: async (email, password) => {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    signInWithPlatform: async () => {
      const grant = await platformSignIn.requestCredential();
      if (grant) {
        await signInWithCredential(auth, grant.credential).catch(throwAppError);
      }
    },
    sendPasswordReset: async (email, language) => {
      auth.languageCode = language;
      await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        // The screen must not reveal whether an address has an account.
        if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) {
          throwAppError(error);
        }
      });
    },
    reauthenticateForDeletion: async (password) => {
      const user = getCurrentUser();
      if (password !== undefined) {
        const credential = EmailAuthProvider.credential(user.email ?? '', password);
        await reauthenticateWithCredential(user, credential).catch(throwAppError);
        return true;
      }
      const grant = await platformSignIn.requestCredential();
      if (!grant) {
        return false;
      }
      await reauthenticateWithCredential(user, grant.credential).catch(throwAppError);
      await grant.revokeGrant(await user.getIdToken());
      return true;
    },
    signOut: () => auth.signOut(),
  };
}
