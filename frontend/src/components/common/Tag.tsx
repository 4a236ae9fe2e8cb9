import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="tag" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
