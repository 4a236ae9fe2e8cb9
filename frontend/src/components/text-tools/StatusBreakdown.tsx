import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { AppText, Column, ProgressBar, Row, Tag, type IconName } from '../common';

export interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

interface StatusBreakdownProps {
  headline: string;
  parts: (StatusStyle & { label: string; count: number })[];
}

/** A headline over a bar that is divided by status, with the count of each. */
export function StatusBreakdown({ headline, parts }: StatusBreakdownProps): ReactNode {
  const shownParts = parts.filter(({ count }) => count > 0);
  return (
    <Column gap="md">
      <AppText role="heading" variant="title">
        {headline}
      </AppText>
      <Row gap="xs">
        {shownParts.map(({ label, tone, count }) => (
          <View key={label} style={{ flex: count }}>
            <ProgressBar ratio={1} tone={tone} height={12} />
          </View>
        ))}
      </Row>
      <Row wrap>
        {shownParts.map(({ label, tone, icon, count }) => (
          <Tag key={label} tone={tone} icon={icon} label={`${label} (${count})`} />
        ))}
      </Row>
    </Column>
  );
}
