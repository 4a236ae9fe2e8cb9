import { createFakeBarcodeCamera } from './barcodeCamera';
import { createFakeConsentBrowser } from './consentBrowser';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakePhotos } from './photos';
import { createFakePush } from './push';
import { createFakeVoice } from './voice';

export const TEST_USER = { uid: 'user-a', email: 'a@example.com', hasPlatformSignIn: false };

function createFakeAuthentication(initialUser) {
  let notifyListener;
  const signInAs = async (email) =>
    notifyListener({ uid: email.split('@')[0], email, hasPlatformSignIn: false });
  return {
    platformProvider: 'google',
    subscribeToUser: (listener) => {
      notifyListener = listener;
      listener(initialUser);
      return jest.fn();
    },
    getIdToken: async () => 'id-token',
    signUp: jest.fn(signInAs),
    signIn: jest.fn(signInAs),
    signInWithPlatform: jest.fn(() => signInAs('platform@example.com')),
    sendPasswordReset: jest.fn(),
    reauthenticateForDeletion: jest.fn(async () => true),
    signOut: jest.fn(async () => notifyListener(null)),
  };
}

export function createFakeLock({ isEnabled, sensorStatus = 'available' } = {}) {
  return {
    getSensorStatus: async () => sensorStatus,
    verifyOwner: jest.fn(async () => true),
    readLockFlag: async () => isEnabled,
    writeLockFlag: jest.fn(async (_uid, value) => {
      isEnabled = value;
    }),
    deleteLockFlag: jest.fn(),
    setAppSwitcherProtection: jest.fn(),
  };
}

export function createFakeServices(user) {
  return {
    configuration: {
      apiUrl: 'https://api.example/api',
      privacyUrl: 'https://shelfgrade.example/privacy',
      termsUrl: 'https://shelfgrade.example/terms',
      supportUrl: 'https://shelfgrade.example/support',
    },
    authentication: createFakeAuthentication(user),
    billing: {
      getEntitlements: async () => ({
        planId: 'free',
        dailyAiRequestLimit: 100,
        aiRequestCount: 0,
        offers: [],
      }),
    },
    lock: createFakeLock(),
    barcodeCamera: createFakeBarcodeCamera(),
    consentBrowser: createFakeConsentBrowser(),
    documentPicker: createFakeDocumentPicker(),
    photos: createFakePhotos(),
    push: createFakePush(),
    voice: createFakeVoice(),
    subscribeToConnectivity: () => jest.fn(),
    setSystemUiTheme: jest.fn(),
    shareText: jest.fn(),
    openSystemSettings: jest.fn(),
  };
}
