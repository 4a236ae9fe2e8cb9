import type { ReactNode } from 'react';
import { radius, useColors, type Tone } from '../../theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        backgroundColor,
        borderRadius: isRound ? size / 2 : radius.md,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </Column>
  );
}
