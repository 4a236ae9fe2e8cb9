import type { ReactNode } from 'react';
import type { Option } from './ChipGroup';
import { Dialog, type DialogProps } from './Dialog';
import { Column } from './Flex';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionDialogProps<Value extends string> extends Pick<
  DialogProps,
  'title' | 'isOpen' | 'onClose'
> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

export function OptionDialog<Value extends string>({
  options,
  value,
  onSelect,
  ...dialogProps
}: OptionDialogProps<Value>): ReactNode {
  return (
    <Dialog {...dialogProps}>
      <Column gap="none" role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.description}
              onPress={() => {
                dialogProps.onClose();
                onSelect(option.value);
              }}
            >
              <ListRow
                title={option.label}
                description={option.description}
                icon={option.icon}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'primary' : 'inputOutline'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </Column>
    </Dialog>
  );
}
