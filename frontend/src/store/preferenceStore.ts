import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingsSchema, type Settings } from '@shelfgrade/core/account';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDeviceLanguage, i18next } from '../i18n';

const preferencesSchema = settingsSchema.pick({ locale: true, theme: true });

/** The device's copy of the account's language and theme, which also serves before sign-in. */
export const usePreferenceStore = create<Pick<Settings, 'locale' | 'theme'>>()(
  persist(() => preferencesSchema.parse({ locale: getDeviceLanguage(), theme: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => preferencesSchema.safeParse(stored).data ?? current,
  }),
);

usePreferenceStore.subscribe(({ locale }) => {
  if (locale !== i18next.language) {
    void i18next.changeLanguage(locale);
  }
});
