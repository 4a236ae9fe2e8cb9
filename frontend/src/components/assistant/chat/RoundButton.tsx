import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, type Tone } from '../../../theme';
import { IconTile, Touchable, type IconName } from '../../common';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function RoundButton({
  label,
  onPress,
  isDisabled,
  ...tileProps
}: RoundButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled}>
      <IconTile {...tileProps} size={MIN_TOUCH_SIZE} isRound />
    </Touchable>
  );
}
