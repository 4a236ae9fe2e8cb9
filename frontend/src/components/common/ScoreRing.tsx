import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';
import { AppText } from './AppText';

const GOOD_SCORE = 80;
const FAIR_SCORE = 50;
const FILL_DURATION_MS = 700;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function getScoreTone(score: number): 'primary' | 'warning' | 'error' {
  if (score >= GOOD_SCORE) {
    return 'primary';
  }
  return score >= FAIR_SCORE ? 'warning' : 'error';
}

/** Draws a score from 0 to 100. It is SVG because list rows show many, and a Skia canvas is a GPU surface each. */
export function ScoreRing({ score, size = 48 }: { score: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const strokeWidth = Math.round(size / 11);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const drawnScore = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnScore.get() / 100),
  }));

  useEffect(
    () => drawnScore.set(withTiming(score, { duration: FILL_DURATION_MS })),
    [drawnScore, score],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.scoreOutOf100', { score })}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          <AnimatedCircle
            {...circle}
            stroke={colors[getScoreTone(score)]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
