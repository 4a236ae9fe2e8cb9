import { AppError } from '@shelfgrade/core/errors';
import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';
import type { PlatformSignIn } from '../authentication';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

async function showSignInSheet(
  rawNonce: string,
): Promise<AppleAuthenticationCredential | undefined> {
  try {
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return undefined;
    }
    throw error;
  }
}

export function createAppleSignIn(firebaseApiKey: string): PlatformSignIn {
  // The SDK's revokeAccessToken accepts only an access token; the native sheet returns a code.
  async function revokeAuthorizationCode(token: string, idToken: string): Promise<void> {
    const response = await fetch(`${REVOKE_TOKEN_URL}?key=${firebaseApiKey}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-ios-bundle-identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
      },
      body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token, idToken }),
    });
    if (!response.ok) {
      throw new AppError('serverUnreachable');
    }
  }

  return {
    provider: 'apple',
    requestCredential: async () => {
      const rawNonce = randomUUID();
      const { identityToken, authorizationCode } = (await showSignInSheet(rawNonce)) ?? {};
      if (!identityToken || !authorizationCode) {
        return undefined;
      }
      return {
        credential: new OAuthProvider('apple.com').credential({ idToken: identityToken, rawNonce }),
        revokeGrant: (idToken) => revokeAuthorizationCode(authorizationCode, idToken),
      };
    },
  };
}
