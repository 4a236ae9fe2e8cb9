import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow, type ListRowProps } from './ListRow';
import { Column } from './Flex';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const indicator = (
    <Column aria-hidden pointerEvents="none">
      <Switch value={isOn} disabled={isDisabled} />
    </Column>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
