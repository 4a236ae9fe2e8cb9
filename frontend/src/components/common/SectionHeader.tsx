import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Row } from './Flex';

interface SectionHeaderProps {
  title: string;
  /** A note on the right, such as "Checked 3 min ago". */
  caption?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="neutral">
          {caption}
        </AppText>
      ) : null}
      {action}
    </Row>
  );
}
