import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/** Tells react-query when the device goes online and when the app returns to the foreground. */
export function useDeviceEvents(): void {
  const { subscribeToConnectivity } = useServices();

  useEffect(
    () => subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToConnectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
