import { THEME_PREFERENCES, type ThemePreference } from '@shelfgrade/core/account';
import { LANGUAGES, type Language } from '@shelfgrade/core/marketplaces';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { usePreferenceStore } from '../../store/preferenceStore';
import { ListRow, OptionDialog, RowGroup, type IconName } from '../common';

/** Each language is named in itself, so that a user can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', fr: 'Français' };
const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const { locale, theme } = usePreferenceStore();
  const updateSettings = useUpdateSettings();
  const [openDialog, setOpenDialog] = useState<'language' | 'theme'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  return (
    <>
      <RowGroup title={t('settings.appearance')} icon="color-palette-outline">
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[locale]}
          onPress={() => setOpenDialog('language')}
        />
        <ListRow
          icon={THEME_ICONS[theme]}
          title={t('settings.theme')}
          value={t(`settings.themes.${theme}.label`)}
          onPress={() => setOpenDialog('theme')}
        />
      </RowGroup>
      <OptionDialog
        title={t('settings.language')}
        isOpen={openDialog === 'language'}
        onClose={closeDialog}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={locale}
        onSelect={(value) => updateSettings({ locale: value })}
      />
      <OptionDialog
        title={t('settings.theme')}
        isOpen={openDialog === 'theme'}
        onClose={closeDialog}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          icon: THEME_ICONS[value],
          label: t(`settings.themes.${value}.label`),
          description: t(`settings.themes.${value}.description`),
        }))}
        value={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
    </>
  );
}
