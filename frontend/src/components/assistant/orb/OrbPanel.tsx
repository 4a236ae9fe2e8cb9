import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../../../theme';
import { AppText, Column } from '../../common';
import { HOLOGRAM_SIZE } from './Hologram';
import { Orb } from './Orb';

const MIN_ORB_SIZE = 64;
/** Below this size the labels move beside the orb. */
const MIN_STACKED_ORB_SIZE = 120;
const SIZE_DECREASE_PER_MESSAGE = 24;
const ASLEEP_HEIGHT_RATIO = 0.32;
const AWAKE_HEIGHT_RATIO = 0.2;

interface OrbPanelProps extends Omit<ComponentProps<typeof Orb>, 'size' | 'label'> {
  messageCount: number;
  /** The orb keeps its size during a voice conversation. */
  isConversing: boolean;
}

/** Fills the screen while the assistant is asleep, and shrinks as the thread grows. */
export function OrbPanel({ messageCount, isConversing, ...orbProps }: OrbPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { state } = orbProps;
  const isAsleep = state === 'asleep';

  const awakeSize =
    height * AWAKE_HEIGHT_RATIO - (isConversing ? 0 : messageCount * SIZE_DECREASE_PER_MESSAGE);
  const fullSize = isAsleep ? height * ASLEEP_HEIGHT_RATIO : awakeSize;
  const size = isKeyboardVisible
    ? MIN_ORB_SIZE
    : Math.min(Math.max(fullSize, MIN_ORB_SIZE), HOLOGRAM_SIZE);
  const isStacked = isAsleep || size >= MIN_STACKED_ORB_SIZE;
  const align = isStacked ? 'center' : undefined;

  return (
    <ScrollView
      scrollEnabled={isAsleep}
      alwaysBounceVertical={false}
      style={!isAsleep && styles.awake}
      contentContainerStyle={[
        styles.content,
        isAsleep && styles.asleepContent,
        !isStacked && styles.inlineContent,
      ]}
    >
      <Orb {...orbProps} size={size} label={t(`assistant.orb.actions.${state}`)} />
      <Column gap={isAsleep ? 'sm' : 'none'} fill={!isStacked}>
        <AppText variant={isAsleep ? 'title' : 'label'} align={align} aria-live="polite">
          {t(`assistant.orb.states.${state}`)}
        </AppText>
        {isAsleep && (
          <AppText color="neutral" align="center">
            {t('assistant.orb.introduction')}
          </AppText>
        )}
        <AppText variant="caption" color="neutral" align={align}>
          {t('assistant.notAPerson')}
        </AppText>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  awake: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  asleepContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  inlineContent: { flexDirection: 'row', gap: spacing.sm, paddingBottom: 0 },
});
