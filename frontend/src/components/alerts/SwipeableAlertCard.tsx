import type { Alert } from '@shelfgrade/core/alerts';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useAlertState } from '../../hooks/alerts/useAlertState';
import { DISMISS_DISTANCE, useSwipeToDismiss } from '../../hooks/alerts/useSwipeToDismiss';
import { createStyles, durationMs, radius, spacing } from '../../theme';
import { AppText, Icon } from '../common';
import { AlertCard } from './AlertCard';

/** The card slides out, then its row collapses. */
export const DISMISS_ANIMATION_MS = durationMs.fast + durationMs.normal;
/** The gap belongs to the row, so that it collapses with it. */
const ROW_GAP = 10;
/** A spring keeps moving by less than this after the card looks still. */
const REST_TOLERANCE = 1;

interface SwipeableAlertCardProps {
  alert: Alert;
  /** True while the list keeps the row for its exit animation. */
  isExiting: boolean;
  onExitStart: (alert: Alert) => void;
}

export function SwipeableAlertCard({
  alert,
  isExiting,
  onExitStart,
}: SwipeableAlertCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dismissAlert } = useAlertState(alert);
  const onDismiss = (): void => {
    onExitStart(alert);
    dismissAlert();
  };
  const { gesture, translateX, isPastThreshold } = useSwipeToDismiss({
    isDismissed: isExiting,
    onDismiss,
  });
  const rowHeight = useSharedValue(0);
  const collapseRatio = useSharedValue(0);

  useEffect(() => {
    const timing = withTiming(isExiting ? 1 : 0, { duration: durationMs.normal });
    collapseRatio.set(isExiting ? withDelay(durationMs.fast, timing) : timing);
  }, [isExiting, collapseRatio]);

  const rowStyle = useAnimatedStyle(() => ({
    marginBottom: -rowHeight.get() * collapseRatio.get(),
    opacity: 1 - collapseRatio.get(),
  }));
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const revealStyle = useAnimatedStyle(() => ({
    opacity: translateX.get() < -REST_TOLERANCE ? 1 : 0,
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPastThreshold.get() ? 1.1 : 0.9) }],
  }));

  return (
    <View style={styles.clip}>
      <Animated.View
        style={[styles.row, rowStyle]}
        onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
      >
        <Animated.View aria-hidden style={[styles.reveal, revealStyle]}>
          <Animated.View style={[styles.label, labelStyle]}>
            <Icon name="checkmark-done" size={26} color="onTone" />
            <AppText variant="label" color="onTone">
              {t('alerts.handled')}
            </AppText>
          </Animated.View>
        </Animated.View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <Animated.View style={cardStyle}>
            <AlertCard
              alert={alert}
              onToggleState={onDismiss}
              isSwiping={() => translateX.get() < -REST_TOLERANCE}
            />
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The row spans the screen, so that the card slides to its edge before it is clipped.
  clip: { overflow: 'hidden', marginHorizontal: -spacing.lg, paddingHorizontal: spacing.lg },
  row: { paddingBottom: ROW_GAP },
  reveal: {
    ...StyleSheet.absoluteFill,
    bottom: ROW_GAP,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
  label: { minWidth: DISMISS_DISTANCE, alignItems: 'center' },
}));
