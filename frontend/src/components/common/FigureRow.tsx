import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';

interface FigureRowProps {
  figures: readonly { label: string; value: string }[];
  color?: ColorName;
  labelColor?: ColorName;
}

/** Two or three large figures with captions, side by side. */
export function FigureRow({
  figures,
  color = 'primary',
  labelColor = 'neutral',
}: FigureRowProps): ReactNode {
  const hasLongValue = figures.some(({ value }) => value.length * figures.length > 22);
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          fill
          gap="none"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <AppText
            variant={hasLongValue ? 'title' : 'headline'}
            color={color}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant="caption" color={labelColor} align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
