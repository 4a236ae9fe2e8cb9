// Hermes has no Intl.PluralRules, and i18next picks wrong French plurals without it.
import 'intl-pluralrules';
import { languageSchema, type Language } from '@shelfgrade/core/marketplaces';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    // Stored findings and failures carry their parameters as a record.
    parseInterpolation: false;
  }
}

/** Returns the first of the device's languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const [language = 'en'] = getLocales().flatMap(
    (locale) => languageSchema.safeParse(locale.languageCode).data ?? [],
  );
  return language;
}

void i18next.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: en }, de: { translation: de }, fr: { translation: fr } },
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export { i18next };
