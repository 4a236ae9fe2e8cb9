import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { useServices } from '../context/ServicesContext';
import { usePreferenceStore } from '../store/preferenceStore';
import { PALETTES } from './palette';

function createThemes(
  paperBase: MD3Theme,
  isDark: boolean,
): { paper: MD3Theme; navigation: Theme } {
  const { primary, background, surface, error, text, onTone, divider } = isDark
    ? PALETTES.dark
    : PALETTES.light;
  return {
    paper: {
      ...paperBase,
      dark: isDark,
      colors: {
        ...paperBase.colors,
        primary,
        background,
        surface,
        error,
        onPrimary: onTone,
        onError: onTone,
        onSurface: text,
        outlineVariant: divider,
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, primary, background, text, card: surface },
    },
  };
}

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setSystemUiTheme } = useServices();
  const systemScheme = useColorScheme();
  const preference = usePreferenceStore((state) => state.theme);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  // Importing MD3LightTheme instead would bundle all of Paper and its 1.3 MB icon font.
  const paperBase = useTheme();
  const themes = useMemo(() => createThemes(paperBase, isDark), [paperBase, isDark]);
  useEffect(() => setSystemUiTheme(preference), [setSystemUiTheme, preference]);
  return (
    <ThemeProvider theme={themes.paper}>
      <NavigationThemeProvider value={themes.navigation}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
