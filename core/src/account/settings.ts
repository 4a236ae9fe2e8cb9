import { z } from 'zod';
import { languageSchema } from '../marketplaces';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const themePreferenceSchema = z.enum(THEME_PREFERENCES);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const ALERT_TYPES = [
  'suppressed',
  'outOfStock',
  'buyBoxLost',
  'rankDrop',
  'jobDone',
] as const;
export const alertTypeSchema = z.enum(ALERT_TYPES);
export type AlertType = z.infer<typeof alertTypeSchema>;

/** `watchStatus` covers the first sync's summary and "watching has stopped". */
export const NOTIFICATION_TYPES = [...ALERT_TYPES, 'watchStatus'] as const;
export const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const settingsSchema = z.strictObject({
  locale: languageSchema,
  theme: themePreferenceSchema,
  timeZone: z.string(),
  lockEnabled: z.boolean(),
  assistantWriteAllowed: z.boolean(),
  quietHoursEnabled: z.boolean(),
  quietStart: localTimeSchema,
  quietEnd: localTimeSchema,
  /** A type that is absent is on. */
  notifyPrefs: z.partialRecord(notificationTypeSchema, z.boolean()),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsUpdateSchema = settingsSchema
  .extend({ timeZone: z.string().max(64).refine(isTimeZone) })
  .partial();
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;

export const DEFAULT_SETTINGS: Settings = {
  locale: 'en',
  theme: 'system',
  timeZone: 'Europe/Berlin',
  lockEnabled: false,
  assistantWriteAllowed: false,
  quietHoursEnabled: false,
  quietStart: '22:00',
  quietEnd: '07:00',
  notifyPrefs: {},
};

export function mergeSettings(settings: Settings, update: SettingsUpdate): Settings {
  return {
    ...settings,
    ...update,
    notifyPrefs: { ...settings.notifyPrefs, ...update.notifyPrefs },
  };
}
