import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '../src/context/ServicesContext';
import { usePreferenceStore } from '../src/store/preferenceStore';
import { installFakeApi } from './fakes/api';
import { createFakeServices, TEST_USER } from './fakes/services';

/**
 * Renders the whole app at `route` with fake services and returns those services. `renderRouter`
 * turns on Jest's fake timers. `keepsStorage` simulates a restart of the app.
 */
export async function renderApp({
  route = '/',
  api = {},
  services = {},
  settings = {},
  user = TEST_USER,
  isOnline = true,
  keepsStorage = false,
} = {}) {
  if (!keepsStorage) {
    await AsyncStorage.clear();
    usePreferenceStore.setState({ locale: 'en', theme: 'system' });
  }
  onlineManager.setOnline(isOnline);
  installFakeApi(api, settings);
  const allServices = { ...createFakeServices(user), ...services };
  renderRouter(path.join(__dirname, '../app'), {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesContext value={allServices}>{children}</ServicesContext>,
  });
  await advanceTime(10);
  return allServices;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
