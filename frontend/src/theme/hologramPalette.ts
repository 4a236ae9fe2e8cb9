import { useTheme } from 'react-native-paper';

const lightPalette = {
  core: '#F2FFF7',
  glow: '#2FE08C',
  body: '#06452B',
  /** Orbits and rings, where they lie on the screen's background. */
  line: '#14934F',
};

type HologramPalette = typeof lightPalette;

const darkPalette: HologramPalette = {
  ...lightPalette,
  glow: '#3DE89B',
  body: '#05301F',
  line: '#69F0AE',
};

export function useHologramColors(): HologramPalette {
  return useTheme().dark ? darkPalette : lightPalette;
}
