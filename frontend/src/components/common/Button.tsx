import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { MIN_TOUCH_SIZE, radius, shadow, spacing, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  /** `small` is the action pill of a card. Its touch target is still 48 dp. */
  size?: 'large' | 'small';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of a Row. */
  fill?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  tone = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  fill,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const contentColor = variant === 'filled' ? 'onTone' : tone;
  const isLarge = size === 'large' && variant !== 'text';
  const compactTextVariant = variant === 'text' ? 'label' : 'chip';
  const shapeStyle = [
    variant !== 'text' && styles[size],
    variant === 'filled' && { backgroundColor: colors[tone] },
    variant === 'filled' && isLarge && tone === 'primary' && styles.raised,
    variant === 'outlined' && { borderWidth: 1, borderColor: colors[tone] },
  ];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      style={[styles.target, fill && styles.fill, isLarge && shapeStyle]}
    >
      <View style={[styles.content, !isLarge && shapeStyle]}>
        {isLoading ? (
          <ActivityIndicator size={18} color={colors[contentColor]} />
        ) : (
          icon && <Icon name={icon} size={isLarge ? 20 : 16} color={contentColor} />
        )}
        <AppText
          variant={isLarge ? 'heading' : compactTextVariant}
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  fill: { flex: 1, alignSelf: 'stretch' },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  large: {
    minHeight: 50,
    borderRadius: radius.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  small: {
    minHeight: 32,
    borderRadius: radius.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  raised: { boxShadow: shadow.primaryAction },
  label: { flexShrink: 1 },
});
