import { useCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { usePreferenceStore } from '../../store/preferenceStore';
import { useAccount, useUpdateSettings } from './useSettings';

/** Gives a new account the device's language and theme, then follows the account's. Keeps its time zone current. */
export function useSettingsSync(): void {
  const { data: account } = useAccount();
  const updateSettings = useUpdateSettings();
  const timeZone = useCalendars()[0].timeZone ?? undefined;
  const hasStoredSettings = account?.hasStoredSettings;
  const { locale, theme, timeZone: storedTimeZone } = account?.settings ?? {};
  const sentTimeZone = useRef<string>(undefined);

  useEffect(() => {
    if (hasStoredSettings === false) {
      updateSettings({ ...usePreferenceStore.getState(), ...(timeZone && { timeZone }) });
    }
  }, [hasStoredSettings, timeZone, updateSettings]);

  useEffect(() => {
    // The ref stops a refused time zone from being sent again after its rollback.
    if (
      hasStoredSettings &&
      timeZone &&
      timeZone !== storedTimeZone &&
      timeZone !== sentTimeZone.current
    ) {
      sentTimeZone.current = timeZone;
      updateSettings({ timeZone });
    }
  }, [hasStoredSettings, timeZone, storedTimeZone, updateSettings]);

  useEffect(() => {
    if (hasStoredSettings && locale && theme) {
      usePreferenceStore.setState({ locale, theme });
    }
  }, [hasStoredSettings, locale, theme]);
}
