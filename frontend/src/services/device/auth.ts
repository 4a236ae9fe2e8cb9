import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import type { Configuration } from '../configuration';

export function initializeDeviceAuth({ firebaseApiKey, firebaseProjectId }: Configuration): Auth {
  const app = initializeApp({ apiKey: firebaseApiKey, projectId: firebaseProjectId });
  return initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
}
