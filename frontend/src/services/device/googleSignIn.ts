import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';
import type { PlatformSignIn } from '../authentication';

export function createGoogleSignIn(webClientId: string): PlatformSignIn {
  return {
    provider: 'google',
    requestCredential: async () => {
      GoogleSignin.configure({ webClientId });
      await GoogleSignin.hasPlayServices();
      // Without this, Google skips the account chooser and returns the previous user.
      await GoogleSignin.signOut();
      const { data } = await GoogleSignin.signIn();
      if (!data?.idToken) {
        return undefined;
      }
      return {
        credential: GoogleAuthProvider.credential(data.idToken),
        revokeGrant: async () => {
          await GoogleSignin.revokeAccess();
        },
      };
    },
  };
}
