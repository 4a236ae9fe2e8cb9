import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 } as const;

export const durationMs = { fast: 150, normal: 250, slow: 350 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Values for the `boxShadow` style. */
export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 8px rgba(0, 0, 0, 0.1)',
  bar: '0 -2px 8px rgba(0, 0, 0, 0.06)',
  primaryAction: '0 4px 8px rgba(46, 125, 50, 0.3)',
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  subheading: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  bodyLarge: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 10, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
