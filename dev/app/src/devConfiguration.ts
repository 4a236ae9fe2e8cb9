import type { Configuration } from '@shelfgrade/frontend/src/services/configuration';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getPorts, getStackUrls, PROJECT_ID } from '../../stack/addresses';

// The bundler that served the app is on the stack's host and base port.
const bundlerAddress = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${bundlerAddress}`);

export const stack = getStackUrls(hostname, getPorts(Number(port)));

export const devConfiguration: Configuration = {
  apiUrl: `${stack.functions}/api`,
  firebaseApiKey: 'dev',
  firebaseProjectId: PROJECT_ID,
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? 'dev',
  expoProjectId: process.env.EXPO_PUBLIC_EXPO_PROJECT_ID ?? 'dev',
  privacyUrl: 'https://shelfgrade.example/privacy',
  termsUrl: 'https://shelfgrade.example/terms',
  supportUrl: 'https://shelfgrade.example/support',
};
