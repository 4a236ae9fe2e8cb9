import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { createAppleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

describe('Apple', () => {
  beforeEach(() =>
    signInAsync.mockResolvedValue({
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
    }),
  );

  it('sends the hashed nonce to Apple and the raw nonce to Firebase', async () => {
    const { credential } = await createAppleSignIn('key').requestCredential();

    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'SHA-256(raw-nonce)', requestedScopes: [1] });
    expect(credential.toJSON()).toMatchObject({
      providerId: 'apple.com',
      idToken: 'apple-token',
      nonce: 'raw-nonce',
    });
  });

  it('returns no credential when the user cancels', async () => {
    signInAsync.mockRejectedValue(
      Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
    );

    expect(await createAppleSignIn('key').requestCredential()).toBeUndefined();
  });

  it('revokes the grant with its authorisation code', async () => {
    global.fetch = jest.fn(async () => ({ ok: true }));
    const { revokeGrant } = await createAppleSignIn('key').requestCredential();

    await revokeGrant('id-token');

    expect(JSON.parse(global.fetch.mock.calls[0][1].body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'id-token',
    });
  });
});

describe('Google', () => {
  it("wraps Google's ID token in a Firebase credential", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });

    const { credential } = await createGoogleSignIn('client').requestCredential();

    expect(credential).toMatchObject({ providerId: 'google.com', idToken: 'google-token' });
  });

  it('returns no credential when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleSignIn('client').requestCredential()).toBeUndefined();
  });
});
