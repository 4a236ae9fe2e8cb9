import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import { AppText, Column, ProgressBar, Row } from '../common';

interface ComparisonBarsProps {
  bars: { label: string; value: number; valueText: string; tone: Tone }[];
}

/** Labelled bars on one scale. At least one value must be positive. */
export function ComparisonBars({ bars }: ComparisonBarsProps): ReactNode {
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return bars.map(({ label, value, valueText, tone }) => (
    <Column key={label} gap="xs" accessible>
      <Row>
        <AppText color="neutral" fill>
          {label}
        </AppText>
        <AppText variant="label">{valueText}</AppText>
      </Row>
      <ProgressBar ratio={value / maxValue} tone={tone} height={10} />
    </Column>
  ));
}
