import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, useColors, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  tone?: Tone;
  height?: number;
}

/** Decorative: put the figure that it draws in text beside it. */
export function ProgressBar({ ratio, tone = 'primary', height = 6 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.bar, { height, width: `${percent}%`, backgroundColor: useColors()[tone] }]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { borderRadius: radius.pill },
}));
