import {
  BlurMask,
  Canvas,
  Circle,
  Fill,
  Group,
  Path,
  Shader,
  Skia,
} from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsScreenVisible } from '../../../hooks/assistant/useIsScreenVisible';
import { durationMs, useColors } from '../../../theme';
import { useHologramColors } from '../../../theme/hologramPalette';
import { getRingPath } from '../getRingPath';
import { compileHologramShader } from './hologramShader';

export const HOLOGRAM_SIZE = 260;

const CENTER = HOLOGRAM_SIZE / 2;
const RING_RADIUS = CENTER - 14;
const RING_WIDTH = 4;
const RING_PATH = getRingPath(CENTER, RING_RADIUS);

export type HologramState = 'asleep' | 'idle' | 'listening' | 'thinking' | 'speaking';

interface HologramProps {
  state: HologramState;
  /** The filled share of the ring, from 0 to 1. */
  charge: SharedValue<number>;
  /** The microphone's loudness, from 0 to 1. */
  loudness: SharedValue<number>;
}

function useStateWeight(isActive: boolean): DerivedValue<number> {
  return useDerivedValue<number>(() => withTiming(isActive ? 1 : 0, { duration: durationMs.slow }));
}

/** Every animated value is a shared value, so that frames are drawn on the UI thread. */
export function Hologram({ state, charge, loudness }: HologramProps): ReactNode {
  const { divider } = useColors();
  const colors = useHologramColors();
  const [shader] = useState(compileHologramShader);
  const asleep = useStateWeight(state === 'asleep');
  const listening = useStateWeight(state === 'listening');
  const thinking = useStateWeight(state === 'thinking');
  const speaking = useStateWeight(state === 'speaking');
  const energy = useDerivedValue(() => 1 - asleep.get() * (0.75 - 0.6 * charge.get()));
  const phase = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const speed = 0.3 + 0.7 * energy.get() + 2 * thinking.get() + 3 * charge.get() * asleep.get();
    phase.set(phase.get() + (speed * (timeSincePreviousFrame ?? 0)) / 1000);
  }, false);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  useEffect(
    () => frameCallback.setActive(isVisible && !isMotionReduced),
    [frameCallback, isVisible, isMotionReduced],
  );

  const colorUniforms = useMemo(
    () => ({
      coreColor: [...Skia.Color(colors.core)],
      glowColor: [...Skia.Color(colors.glow)],
      bodyColor: [...Skia.Color(colors.body)],
      lineColor: [...Skia.Color(colors.line)],
    }),
    [colors],
  );
  const uniforms = useDerivedValue(() => ({
    ...colorUniforms,
    size: HOLOGRAM_SIZE,
    phase: phase.get(),
    energy: energy.get(),
    listening: listening.get(),
    thinking: thinking.get(),
    speaking: speaking.get(),
    loudness: isMotionReduced ? 0 : loudness.get(),
  }));

  return (
    <Canvas pointerEvents="none" style={{ width: HOLOGRAM_SIZE, height: HOLOGRAM_SIZE }}>
      <Fill>
        <Shader source={shader} uniforms={uniforms} />
      </Fill>
      <Group style="stroke" opacity={asleep}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          color={divider}
          strokeWidth={RING_WIDTH / 2}
        />
        <Path
          path={RING_PATH}
          end={charge}
          color={colors.line}
          strokeWidth={RING_WIDTH}
          strokeCap="round"
        >
          <BlurMask blur={4} style="solid" />
        </Path>
      </Group>
    </Canvas>
  );
}
