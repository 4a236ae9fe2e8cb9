import type { ReactNode } from 'react';
import { createStyles, radius, shadow, spacing, useColors, type Tone } from '../../theme';
import { Column, type FlexProps } from './Flex';

interface CardProps extends FlexProps {
  /** Fills the card with the tone's tint. */
  tone?: Tone;
  /** Draws the severity stripe of an insight card. */
  stripeTone?: Tone;
}

/** Wrap it in a Touchable to make it pressable. */
export function Card({ tone, stripeTone, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column
      style={[
        styles.card,
        tone && { backgroundColor: colors[`${tone}Tint`] },
        stripeTone && [styles.stripe, { borderLeftColor: colors[stripeTone] }],
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    padding: spacing.lg,
    boxShadow: shadow.card,
  },
  stripe: { borderLeftWidth: 4, borderRadius: radius.md },
}));
