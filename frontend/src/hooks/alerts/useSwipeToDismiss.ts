import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationMs } from '../../theme';

export const DISMISS_DISTANCE = 110;
/** A swipe starts only if the finger moves this far left before it moves as far up or down. */
const ACTIVATION_DISTANCE = 12;
/** The card is judged by where it would be this long after its release, so that a flick counts. */
const PROJECTION_SECONDS = 0.06;
const RETURN_SPRING = { duration: durationMs.slow, dampingRatio: 0.8 };

interface SwipeToDismiss {
  gesture: PanGesture;
  translateX: SharedValue<number>;
  isPastThreshold: SharedValue<boolean>;
}

function playThresholdHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

/** A leftward swipe, handled on the UI thread. The card returns when `isDismissed` becomes false. */
export function useSwipeToDismiss({
  isDismissed,
  onDismiss,
}: {
  isDismissed: boolean;
  onDismiss: () => void;
}): SwipeToDismiss {
  const { width: windowWidth } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);

  useEffect(() => {
    isPastThreshold.set(isDismissed);
    translateX.set(
      isDismissed
        ? withTiming(-windowWidth, { duration: durationMs.fast })
        : withSpring(0, RETURN_SPRING),
    );
  }, [isDismissed, isPastThreshold, translateX, windowWidth]);

  const gesture = Gesture.Pan()
    .enabled(!isDismissed)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      translateX.set(Math.min(translationX, 0));
      const isPast = translationX <= -DISMISS_DISTANCE;
      if (isPast !== isPastThreshold.get()) {
        isPastThreshold.set(isPast);
        scheduleOnRN(playThresholdHaptic);
      }
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && translationX + velocityX * PROJECTION_SECONDS <= -DISMISS_DISTANCE) {
        translateX.set(withTiming(-windowWidth, { duration: durationMs.fast }));
        scheduleOnRN(onDismiss);
      } else {
        isPastThreshold.set(false);
        translateX.set(withSpring(0, RETURN_SPRING));
      }
    });

  return { gesture, translateX, isPastThreshold };
}
