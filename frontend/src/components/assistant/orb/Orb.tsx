import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationMs } from '../../../theme';
import { Hologram, HOLOGRAM_SIZE, type HologramState } from './Hologram';

const CHARGE_DURATION_MS = 1_000;
/** The ring shows how long to hold, so it also fills under reduced motion. */
const CHARGE_TIMING = {
  duration: CHARGE_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const CHARGE_HAPTICS = [
  ImpactFeedbackStyle.Soft,
  ImpactFeedbackStyle.Light,
  ImpactFeedbackStyle.Light,
  ImpactFeedbackStyle.Medium,
  ImpactFeedbackStyle.Medium,
  ImpactFeedbackStyle.Heavy,
];

interface OrbProps {
  state: HologramState;
  size: number;
  loudness: SharedValue<number>;
  /** Names the orb's current action for screen readers. */
  label: string;
  /** Called when the ring is full. */
  onCharged: () => void;
  /** Called for a tap while awake, and for a screen reader's activation in any state. */
  onActivate: () => void;
}

function playChargeHaptic(stepIndex: number): void {
  void impactAsync(CHARGE_HAPTICS[stepIndex]);
}

export function Orb({ state, size, loudness, label, onCharged, onActivate }: OrbProps): ReactNode {
  const isAsleep = state === 'asleep';
  const charge = useSharedValue(0);

  useAnimatedReaction(
    () => Math.ceil(charge.get() * CHARGE_HAPTICS.length) - 1,
    (stepIndex, previousStepIndex) => {
      if (stepIndex > (previousStepIndex ?? -1)) {
        scheduleOnRN(playChargeHaptic, stepIndex);
      }
    },
  );

  const longPress = Gesture.LongPress()
    .enabled(isAsleep)
    .runOnJS(true)
    .minDuration(CHARGE_DURATION_MS)
    .maxDistance(HOLOGRAM_SIZE / 2)
    .onBegin(() => charge.set(withTiming(1, CHARGE_TIMING)))
    .onStart(() => {
      void notificationAsync(NotificationFeedbackType.Success);
      onCharged();
    })
    .onFinalize(() => charge.set(withTiming(0, { duration: durationMs.slow })));
  const tap = Gesture.Tap()
    .enabled(!isAsleep)
    .runOnJS(true)
    .onStart(() => {
      void impactAsync(ImpactFeedbackStyle.Light);
      onActivate();
    });

  // The canvas is scaled rather than resized, which would recreate its surface on every frame.
  const animatedSize = useDerivedValue(() => withTiming(size, { duration: durationMs.slow }));
  const frameStyle = useAnimatedStyle(() => ({
    width: animatedSize.get(),
    height: animatedSize.get(),
  }));
  const canvasStyle = useAnimatedStyle(() => ({
    transform: [{ scale: animatedSize.get() / HOLOGRAM_SIZE }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(longPress, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onActivate}
        onAccessibilityTap={onActivate}
        style={[styles.frame, frameStyle]}
      >
        <Animated.View pointerEvents="none" style={[styles.canvas, canvasStyle]}>
          <Hologram state={state} charge={charge} loudness={loudness} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute' },
});
