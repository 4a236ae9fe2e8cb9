import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, radius, spacing, typography, useColors } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** `search` is the pill, whose label is its placeholder. */
  variant?: 'outlined' | 'search';
  error?: string;
  /** Outlines the field in red when its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  icon?: IconName;
  /** A unit before the value, such as "€". */
  prefix?: string;
  /** A unit after the value, such as "%". */
  suffix?: string;
  /** Controls inside the field's right end. */
  trailing?: ReactNode;
  /** A counter or control on the label's line. */
  labelTrailing?: ReactNode;
  /** Makes the field multiline. It grows from this many lines. */
  minLines?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'outlined',
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  labelTrailing,
  minLines,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isSearch = variant === 'search';
  return (
    <Column gap="xs">
      {!isSearch && (
        <Row>
          <AppText variant="label" fill>
            {label}
          </AppText>
          {labelTrailing}
        </Row>
      )}
      <Row
        style={[
          styles.box,
          isSearch && styles.search,
          Boolean(trailing) && styles.withTrailing,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        {prefix ? (
          <AppText variant="bodyLarge" color="neutral">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={colors.hint}
          cursorColor={colors.primary}
          multiline={minLines !== undefined}
          style={[
            styles.input,
            minLines !== undefined && [
              styles.multiline,
              inputProps.scrollEnabled !== false && styles.scrolling,
              { minHeight: minLines * typography.bodyLarge.lineHeight + 2 * spacing.md },
            ],
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="bodyLarge" color="neutral">
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </Row>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="neutral">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  search: { minHeight: 52, borderRadius: radius.pill },
  withTrailing: { paddingRight: spacing.xs },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: [] },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  scrolling: { maxHeight: 260 },
  multiline: {
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
}));
