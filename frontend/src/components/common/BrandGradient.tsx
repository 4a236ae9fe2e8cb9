import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useColors } from '../../theme';

/** Text on it takes the colour `onBrand`. */
export function BrandGradient(props: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.brandStart, colors.brandEnd]}
      start={[0, 0]}
      end={[1, 1]}
      {...props}
    />
  );
}
