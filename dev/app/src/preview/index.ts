import type { Services } from '@shelfgrade/frontend/src/services';
import { createApiClient } from '@shelfgrade/frontend/src/services/apiClient';
import type { PlatformSignIn } from '@shelfgrade/frontend/src/services/authentication';
import { createServerBilling } from '@shelfgrade/frontend/src/services/billing';
import { createFirebaseAuthentication } from '@shelfgrade/frontend/src/services/firebaseAuthentication';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
} from 'firebase/auth';
import { devConfiguration, stack } from '../devConfiguration';
import { previewBarcodeCamera } from './barcodeCamera';
import { previewConsentBrowser } from './consentBrowser';
import { previewDocumentPicker } from './documentPicker';
import { previewLock } from './lock';
import { previewPhotos } from './photos';
import { registerPreviewCommands } from './previewCommands';
import { setPreviewValue } from './previewState';
import { previewPush } from './push';
import { previewVoice } from './voice';

/** The Auth emulator accepts unsigned JSON claims as a Google ID token. */
const previewSignIn: PlatformSignIn = {
  provider: 'google',
  requestCredential: async () => ({
    credential: GoogleAuthProvider.credential(
      JSON.stringify({ sub: 'preview', email: 'google@shelfgrade.test', email_verified: true }),
    ),
    revokeGrant: async () => setPreviewValue('platformGrant', 'revoked'),
  }),
};

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: controller.signal,
    });
  }
  listener(navigator.onLine);
  return () => controller.abort();
}

/** Stand-ins for the phone's capabilities, so that a browser can test and photograph the app. */
export function createPreviewServices(): Services {
  registerPreviewCommands();
  // Multiline fields grow with their text on a phone.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
  const app = initializeApp({
    apiKey: devConfiguration.firebaseApiKey,
    projectId: devConfiguration.firebaseProjectId,
  });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  connectAuthEmulator(auth, stack.auth, { disableWarnings: true });
  const authentication = createFirebaseAuthentication(auth, previewSignIn);
  return {
    configuration: devConfiguration,
    authentication,
    billing: createServerBilling(
      createApiClient(devConfiguration.apiUrl, authentication.getIdToken),
    ),
    lock: previewLock,
    barcodeCamera: previewBarcodeCamera,
    consentBrowser: previewConsentBrowser,
    documentPicker: previewDocumentPicker,
    photos: previewPhotos,
    push: previewPush,
    voice: previewVoice,
    subscribeToConnectivity,
    setSystemUiTheme: () => undefined,
    shareText: async (text) => window.alert(`Share sheet:\n\n${text}`),
    openSystemSettings: async () => window.alert('System settings open here on a phone.'),
  };
}
