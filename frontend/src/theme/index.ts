import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PALETTES, type Palette } from './palette';

export type { ColorName, Tone } from './palette';
export * from './tokens';

export function useColors(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light;
}

/** Builds a style sheet for each mode once, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(PALETTES.light));
  const darkStyles = StyleSheet.create(getStyles(PALETTES.dark));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
