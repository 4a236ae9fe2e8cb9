const lightPalette = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  divider: '#E0E0E0',
  inputOutline: '#858585',
  text: '#1A1A1A',
  hint: '#6B6B6B',
  /** Text and icons on a solid tone colour. */
  onTone: '#FFFFFF',
  neutral: '#666666',
  neutralTint: '#F0F0F0',
  primary: '#2E7D32',
  primaryTint: '#E8F5E9',
  error: '#C62828',
  errorTint: '#FFEBEE',
  warning: '#B45309',
  warningTint: '#FFF3E0',
  info: '#1565C0',
  infoTint: '#E3F2FD',
  ai: '#9C27B0',
  aiTint: '#F3E5F5',
  /** The brand gradient and its text are the same in both modes. */
  brandStart: '#2E7D32',
  brandEnd: '#1B5E20',
  onBrand: '#FFFFFF',
  brandOverlay: 'rgba(255, 255, 255, 0.14)',
  scrim: '#000000',
  /** Behind product images, which Amazon requires on pure white. */
  imageBackground: '#FFFFFF',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

/** A colour role. Each has a solid colour and a `…Tint` on which that colour is legible. */
export type Tone = 'neutral' | 'primary' | 'error' | 'warning' | 'info' | 'ai';

const darkPalette: Palette = {
  ...lightPalette,
  background: '#121412',
  surface: '#1C201D',
  divider: '#343A35',
  inputOutline: '#78827A',
  text: '#ECEFEC',
  hint: '#A9B2AA',
  onTone: '#0B2A0E',
  neutral: '#A9B2AA',
  neutralTint: '#272C28',
  primary: '#81C784',
  primaryTint: '#1C3520',
  error: '#EF9A9A',
  errorTint: '#3D1F1F',
  warning: '#FFB74D',
  warningTint: '#3A2A12',
  info: '#90CAF9',
  infoTint: '#152C42',
  ai: '#CE93D8',
  aiTint: '#35203B',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };
