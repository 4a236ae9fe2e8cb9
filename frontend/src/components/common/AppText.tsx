import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from '../../theme';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the colour of secondary text. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of a Row and wraps inside it. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
