import type { AuthCredential } from 'firebase/auth';

export type SignInProvider = 'apple' | 'google';

export interface SignedInUser {
  uid: string;
  email: string | null;
  /** True when the account is linked to this phone's sign-in provider. */
  hasPlatformSignIn: boolean;
}

/** The phone's own sign-in sheet. `requestCredential` returns undefined when the user cancels. */
export interface PlatformSignIn {
  provider: SignInProvider;
  requestCredential: () => Promise<
    { credential: AuthCredential; revokeGrant: (idToken: string) => Promise<void> } | undefined
  >;
}

/** Every function throws an AppError whose code names the cause. */
export interface Authentication {
  platformProvider: SignInProvider;
  /** Calls `listener` with the restored user and on each change. Returns the unsubscribe function. */
  subscribeToUser: (listener: (user: SignedInUser | null) => void) => () => void;
  getIdToken: () => Promise<string>;
  signUp: (email: string, password: string) => Promise<void>;
  signIn: (email: string, password: string) => Promise<void>;
  signInWithPlatform: () => Promise<void>;
  sendPasswordReset: (email: string, language: string) => Promise<void>;
  /**
   * Proves the user's identity again, with `password` or else the platform's sheet, whose grant it
   * then revokes. Returns false when the user cancels.
   */
  reauthenticateForDeletion: (password: string | undefined) => Promise<boolean>;
  signOut: () => Promise<void>;
}
