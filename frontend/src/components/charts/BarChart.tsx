import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { durationMs, useColors, type Tone } from '../../theme';
import { AppText, Column, Row } from '../common';
import { getBarRectangles } from './getBarRectangles';

const BAR_RADIUS = 4;
const UNSELECTED_OPACITY = 0.5;
/** A drag that first moves this far vertically scrolls the screen instead. */
const DRAG_THRESHOLD = 8;

export interface Bar {
  /** Names the bar on the axis and above the chart, such as "4 Jan". */
  label: string;
  value: number;
  valueText: string;
}

interface BarChartProps {
  /** Names the chart for screen readers. */
  label: string;
  bars: readonly Bar[];
  height?: number;
  /** The colour of positive bars. */
  tone?: Tone;
}

/** Shows the value of the touched bar above the chart; at first, that of the last bar. */
export function BarChart({ label, bars, height = 64, tone = 'primary' }: BarChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const lastIndex = bars.length - 1;
  const selectedIndex = Math.min(touchedIndex, lastIndex);
  const selectedBar = bars[selectedIndex];
  if (!selectedBar) {
    return null;
  }

  function selectBar(index: number): void {
    if (bars[index] && index !== selectedIndex) {
      setTouchedIndex(index);
      void selectionAsync();
    }
  }
  const handleTouch = ({ x }: { x: number }): void =>
    selectBar(Math.min(Math.max(Math.floor((x / width) * bars.length), 0), lastIndex));
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch),
    Gesture.LongPress().runOnJS(true).minDuration(durationMs.normal).onStart(handleTouch),
  );
  const rectangles = getBarRectangles(
    bars.map(({ value }) => value),
    { width, height },
  );
  const axisIndexes = new Set([0, Math.floor(lastIndex / 2), lastIndex]);

  return (
    <Column
      gap="xs"
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={`${selectedBar.label}: ${selectedBar.valueText}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <Row justify="space-between" wrap style={styles.readout}>
        <AppText variant="caption" color="neutral">
          {selectedBar.label}
        </AppText>
        <AppText variant="tag">{selectedBar.valueText}</AppText>
      </Row>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={{ height }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Canvas style={{ height }}>
            {rectangles.map(({ isNegative, ...rectangle }, index) => (
              <RoundedRect
                key={index}
                {...rectangle}
                r={BAR_RADIUS}
                color={colors[isNegative ? 'error' : tone]}
                opacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
              />
            ))}
          </Canvas>
        </View>
      </GestureDetector>
      <Row justify="space-between">
        {[...axisIndexes].map((index) => (
          <AppText
            key={index}
            variant="caption"
            color="neutral"
            numberOfLines={1}
            style={styles.axisLabel}
          >
            {bars[index]?.label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { rowGap: 0 },
  axisLabel: { flexShrink: 1 },
});
