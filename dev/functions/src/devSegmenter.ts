import {
  createSegmenter,
  SEGMENTER_SIDE_PX,
  type Segmenter,
} from '@shelfgrade/backend/src/adapters/segmentation/segmenter';

/** Colour distances from the background between which the probability rises from 0 to 1. */
const MIN_DISTANCE = 15;
const MAX_DISTANCE = 45;

const LAST_COORDINATE = SEGMENTER_SIDE_PX - 1;
const BORDER_INDEXES = Array.from({ length: SEGMENTER_SIDE_PX }, (_, step) => [
  step,
  LAST_COORDINATE * SEGMENTER_SIDE_PX + step,
  step * SEGMENTER_SIDE_PX,
  step * SEGMENTER_SIDE_PX + LAST_COORDINATE,
]).flat();

/** Takes the median colour of the border for the background, which suits plain backgrounds only. */
async function predictMaskFromBorder(rgbPixels: Uint8Array): Promise<Float32Array> {
  const getValue = (index: number, channel: number): number => rgbPixels[index * 3 + channel] ?? 0;
  const backgroundColor = [0, 1, 2].map((channel) => {
    const values = BORDER_INDEXES.map((index) => getValue(index, channel)).sort(
      (first, second) => first - second,
    );
    return values[values.length / 2] ?? 0;
  });
  return Float32Array.from({ length: SEGMENTER_SIDE_PX ** 2 }, (_, index) => {
    const distance = Math.hypot(
      ...backgroundColor.map((value, channel) => getValue(index, channel) - value),
    );
    return Math.min(Math.max((distance - MIN_DISTANCE) / (MAX_DISTANCE - MIN_DISTANCE), 0), 1);
  });
}

export function createDevSegmenter(): Segmenter {
  const modelPath = process.env.SEGMENTATION_MODEL_PATH;
  return modelPath ? createSegmenter(modelPath) : { predictMask: predictMaskFromBorder };
}
