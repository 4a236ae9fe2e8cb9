import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  primary: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  ai: 'sparkles',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'accessibilityLabel'>;
}

/** A tinted box. Its action moves below the text when both do not fit on one line. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const isError = tone === 'error';
  return (
    <Row
      wrap
      justify="flex-end"
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.box, { backgroundColor: useColors()[`${tone}Tint`] }]}
    >
      <Row style={styles.body}>
        <Icon name={icon} color={tone} />
        <Column fill gap="none">
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </Column>
      </Row>
      {action && <Button size="small" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.md, paddingHorizontal: spacing.md, rowGap: 0 },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: 10 },
});
