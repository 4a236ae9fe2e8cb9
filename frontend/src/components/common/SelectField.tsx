import { useState, type ReactNode } from 'react';
import { AppText } from './AppText';
import type { Option } from './ChipGroup';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { OptionDialog } from './OptionDialog';
import { useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  label,
  placeholder = '',
  ...props
}: SelectFieldProps<Value>): ReactNode {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
      >
        <Row style={styles.box}>
          <AppText variant="bodyLarge" color={selectedLabel ? 'text' : 'hint'} fill>
            {selectedLabel ?? placeholder}
          </AppText>
          <Icon name="chevron-down" color="text" />
        </Row>
      </Touchable>
      <OptionDialog title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </Column>
  );
}
