import type { ReactNode } from 'react';
import { AppText, Column, IconTile, Row } from '../common';
import type { StatusStyle } from './StatusBreakdown';

export function VerdictBanner({
  icon,
  tone,
  title,
  message,
}: StatusStyle & { title: string; message: string }): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={48} isRound />
      <Column gap="xs" fill>
        <AppText role="heading" variant="title" color={tone}>
          {title}
        </AppText>
        <AppText color="neutral">{message}</AppText>
      </Column>
    </Row>
  );
}
