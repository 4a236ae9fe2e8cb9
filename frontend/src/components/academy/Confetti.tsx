import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useColors, type Tone } from '../../theme';

const PIECE_COUNT = 20;
const DURATION_MS = 900;
const TONES: Tone[] = ['primary', 'warning', 'info', 'ai', 'error'];

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const backgroundColor = useColors()[TONES[index % TONES.length] ?? 'primary'];
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 82 + (index % 3) * 8;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: 1.4 * distance * Math.cos(angle) * progress.get() },
      { translateY: distance * Math.sin(angle) * progress.get() },
      { rotate: `${index * 50 * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />;
}

/** Bursts from the centre of a parent that centres its children. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <ConfettiPiece key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
