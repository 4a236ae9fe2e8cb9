import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Tag } from '../common';

/** Renders nothing for an unchanged score. */
export function ScoreChangeTag({ change }: { change: number }): ReactNode {
  const { formatSigned } = useFormatters();
  return change === 0 ? null : (
    <Tag label={formatSigned(change)} tone={change > 0 ? 'primary' : 'error'} />
  );
}
