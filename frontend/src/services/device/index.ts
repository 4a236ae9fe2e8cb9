import NetInfo from '@react-native-community/netinfo';
import { openSettings } from 'expo-linking';
import type { Auth } from 'firebase/auth';
import { Appearance, Platform, Share } from 'react-native';
import type { Services } from '..';
import { createApiClient } from '../apiClient';
import { createServerBilling } from '../billing';
import type { Configuration } from '../configuration';
import { createFirebaseAuthentication } from '../firebaseAuthentication';
import { createAppleSignIn } from './appleSignIn';
import { deviceBarcodeCamera } from './barcodeCamera';
import { deviceConsentBrowser } from './consentBrowser';
import { deviceDocumentPicker } from './documentPicker';
import { createGoogleSignIn } from './googleSignIn';
import { deviceLock } from './lock';
import { devicePhotos } from './photos';
import { devicePush } from './push';
import { deviceVoice } from './voice';

export function createDeviceServices(configuration: Configuration, auth: Auth): Services {
  const platformSignIn =
    Platform.OS === 'ios'
      ? createAppleSignIn(configuration.firebaseApiKey)
      : createGoogleSignIn(configuration.googleWebClientId);
  const authentication = createFirebaseAuthentication(auth, platformSignIn);
  return {
    configuration,
    authentication,
    billing: createServerBilling(createApiClient(configuration.apiUrl, authentication.getIdToken)),
    lock: deviceLock,
    barcodeCamera: deviceBarcodeCamera,
    consentBrowser: deviceConsentBrowser,
    documentPicker: deviceDocumentPicker,
    photos: devicePhotos,
    push: devicePush,
    voice: deviceVoice,
    // isConnected is null while the state is unknown.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    setSystemUiTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    shareText: async (message) => {
      await Share.share({ message });
    },
    openSystemSettings: openSettings,
  };
}
