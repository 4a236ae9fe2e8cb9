const BAR_WIDTH_RATIO = 0.72;
/** Keeps a bar of zero visible. */
const MIN_BAR_HEIGHT = 2;

interface Size {
  width: number;
  height: number;
}

interface BarRectangle extends Size {
  x: number;
  y: number;
  isNegative: boolean;
}

/** Lays out one bar per value in a chart of `size`. The scale always includes zero. */
export function getBarRectangles(values: readonly number[], size: Size): BarRectangle[] {
  const minValue = Math.min(...values, 0);
  const valueRange = Math.max(...values, 0) - minValue || 1;
  const zeroY = size.height * (1 + minValue / valueRange);
  const slotWidth = size.width / values.length;
  return values.map((value, index) => {
    const height = Math.max((Math.abs(value) / valueRange) * size.height, MIN_BAR_HEIGHT);
    return {
      x: slotWidth * (index + (1 - BAR_WIDTH_RATIO) / 2),
      y: value < 0 ? Math.min(zeroY, size.height - height) : Math.max(zeroY - height, 0),
      width: slotWidth * BAR_WIDTH_RATIO,
      height,
      isNegative: value < 0,
    };
  });
}
