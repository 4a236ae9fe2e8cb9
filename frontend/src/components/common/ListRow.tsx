import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  isDestructive?: boolean;
  maxTitleLines?: number;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  tone = 'neutral',
  isDestructive,
  maxTitleLines,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />)}
      <Column fill gap="none">
        <AppText
          variant="subheading"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={maxTitleLines}
        >
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="neutral">
            {description}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText color="neutral" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: spacing.sm },
  value: { maxWidth: '35%' },
});
