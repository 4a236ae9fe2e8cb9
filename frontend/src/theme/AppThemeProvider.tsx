import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider, type MD3Theme } from 'react-native-paper';
import { usePreferenceStore } from '../store/preferenceStore';
import { PALETTES, type Palette } from './palette';

function createThemes(
  paperBase: MD3Theme,
  navigationBase: Theme,
  palette: Palette,
): { paper: MD3Theme; navigation: Theme } {
  const { primary, background, surface, error, text } = palette;
  return {
    paper: {
      ...paperBase,
      colors: {
        ...paperBase.colors,
        primary,
        background,
        surface,
        error,
        onPrimary: palette.onTone,
        onError: palette.onTone,
        onSurface: text,
        outlineVariant: palette.divider,
      },
    },
    navigation: {
      ...navigationBase,
      colors: { ...navigationBase.colors, primary, background, text, card: surface },
    },
  };
}

const LIGHT_THEMES = createThemes(MD3LightTheme, DefaultTheme, PALETTES.light);
const DARK_THEMES = createThemes(MD3DarkTheme, DarkTheme, PALETTES.dark);

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const preference = usePreferenceStore((state) => state.theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const themes = isDark ? DARK_THEMES : LIGHT_THEMES;
  return (
    <ThemeProvider theme={themes.paper}>
      <NavigationThemeProvider value={themes.navigation}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
