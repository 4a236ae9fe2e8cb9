import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import { Row } from './Flex';
import type { IconName } from './Icon';

/** Keeps the previous chips in view when the selected one is scrolled to. */
const SELECTED_CHIP_OFFSET = 220;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChipGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** An array makes the chips checkboxes; `onSelect` then toggles one. */
  value: Value | readonly Value[] | undefined;
  onSelect: (value: Value) => void;
  /** Wraps onto further lines instead of scrolling to the edge of the screen or card. */
  wrap?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onSelect,
  wrap,
}: ChipGroupProps<Value>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<string, number>>>({});
  const isMultiple = typeof value === 'object';
  const selectedOffset = typeof value === 'string' ? chipOffsets[value] : undefined;

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollView.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_OFFSET, 0) });
    }
  }, [selectedOffset]);

  const chips = (
    <Row
      wrap={wrap}
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(option.value) : value === option.value}
          onPress={() => onSelect(option.value)}
          onLayout={({ nativeEvent }) =>
            setChipOffsets((offsets) => ({ ...offsets, [option.value]: nativeEvent.layout.x }))
          }
        />
      ))}
    </Row>
  );
  if (wrap) {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { paddingHorizontal: spacing.lg },
});
