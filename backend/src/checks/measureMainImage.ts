import type { MainImageMeasurements } from '@shelfgrade/core/audit';
import { MAX_PHOTO_PIXEL_COUNT } from '@shelfgrade/core/limits';

const SAMPLE_SIDE_PX = 400;
const CHANNEL_COUNT = 3;
/** Amazon requires 255. JPEG rounding can lower a flat white area by one or two. */
const MIN_WHITE_VALUE = 253;
/** Above JPEG's noise around an edge, and below the shading of a white product. */
const MIN_PRODUCT_CONTRAST = 8;
// Amazon trims white margins, so a product may touch every edge and cover much of the border.
const MIN_WHITE_CORNER_COUNT = 3;
const MIN_WHITE_BORDER_RATIO = 0.5;

interface Sample {
  width: number;
  height: number;
  /** Returns the lowest channel value of a pixel; 255 is pure white. */
  getValue: (x: number, y: number) => number;
}

function hasWhiteBackground({ width, height, getValue }: Sample): boolean {
  const [right, bottom] = [width - 1, height - 1];
  const corners = [
    getValue(0, 0),
    getValue(right, 0),
    getValue(0, bottom),
    getValue(right, bottom),
  ];
  const border = [
    ...Array.from({ length: width }, (_, x) => [getValue(x, 0), getValue(x, bottom)]),
    ...Array.from({ length: height }, (_, y) => [getValue(0, y), getValue(right, y)]),
  ].flat();
  const countWhite = (values: number[]): number =>
    values.filter((value) => value >= MIN_WHITE_VALUE).length;
  return (
    countWhite(corners) >= MIN_WHITE_CORNER_COUNT ||
    countWhite(border) >= border.length * MIN_WHITE_BORDER_RATIO
  );
}

/** Returns the share of the frame that the product's bounding box spans in its fuller direction. */
function measureFillRatio({ width, height, getValue }: Sample, backgroundValue: number): number {
  let [left, right, top, bottom] = [width, -1, height, -1];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (Math.abs(getValue(x, y) - backgroundValue) >= MIN_PRODUCT_CONTRAST) {
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = y;
      }
    }
  }
  const fillRatio = Math.max((right - left + 1) / width, (bottom - top + 1) / height, 0);
  return Math.round(fillRatio * 100) / 100;
}

/** Measures size, background and fill. Throws when `bytes` is not an image within the pixel limit. */
export async function measureMainImage(
  bytes: Uint8Array,
): Promise<Required<MainImageMeasurements>> {
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXEL_COUNT, autoOrient: true });
  const { autoOrient: size } = await image.metadata();
  const { data, info } = await image
    .flatten({ background: 'white' })
    .resize(SAMPLE_SIDE_PX, SAMPLE_SIDE_PX, { fit: 'inside', kernel: 'linear' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sample: Sample = {
    width: info.width,
    height: info.height,
    getValue: (x, y) => {
      const offset = (y * info.width + x) * CHANNEL_COUNT;
      return Math.min(
        data.readUInt8(offset),
        data.readUInt8(offset + 1),
        data.readUInt8(offset + 2),
      );
    },
  };
  const isWhite = hasWhiteBackground(sample);
  return {
    widthPx: size.width,
    heightPx: size.height,
    hasWhiteBackground: isWhite,
    fillRatio: measureFillRatio(sample, isWhite ? 255 : sample.getValue(0, 0)),
  };
}
