import type { Channels, Region, Sharp } from 'sharp';

/** Interleaved 8-bit pixels. A mask has one channel, in which 255 is the product. */
export interface Raster {
  data: Buffer;
  width: number;
  height: number;
  channels: Channels;
}

export const MASK_THRESHOLD = 128;

export async function openRaster({ data, ...raw }: Raster): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  return sharp(data, { raw });
}

export async function renderRaster(image: Sharp): Promise<Raster> {
  const {
    data,
    info: { width, height, channels },
  } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width, height, channels };
}

/** Applies sharp operations to `raster`. A mask stays a mask. */
export async function transformRaster(
  raster: Raster,
  transform: (image: Sharp) => Sharp,
): Promise<Raster> {
  const image = transform(await openRaster(raster));
  return renderRaster(raster.channels === 1 ? image.toColourspace('b-w') : image);
}

export function getValue({ data, channels }: Raster, pixelIndex: number, channel = 0): number {
  return data[pixelIndex * channels + channel] ?? 0;
}

/** Values of `computeValue` are rounded and clamped to 0 to 255. */
export function createMask(
  { width, height }: Pick<Raster, 'width' | 'height'>,
  computeValue: (pixelIndex: number) => number,
): Raster {
  const values = new Uint8ClampedArray(width * height).map((_, pixelIndex) =>
    computeValue(pixelIndex),
  );
  return { data: Buffer.from(values.buffer), width, height, channels: 1 };
}

export function measureArea(mask: Raster): number {
  return mask.data.reduce((count, value) => count + Number(value >= MASK_THRESHOLD), 0);
}

/** Returns `image` with `mask` as its alpha channel. */
export function applyMask(image: Raster, { data, ...raw }: Raster): Promise<Raster> {
  return transformRaster(image, (source) => source.joinChannel(data, { raw }));
}

/** Returns the bounding box of the values of at least `threshold`, or undefined when there are none. */
export function findBounds(mask: Raster, threshold: number): Region | undefined {
  let [left, right, top, bottom] = [mask.width, -1, mask.height, -1];
  mask.data.forEach((value, index) => {
    if (value >= threshold) {
      left = Math.min(left, index % mask.width);
      right = Math.max(right, index % mask.width);
      bottom = Math.floor(index / mask.width);
      top = Math.min(top, bottom);
    }
  });
  return right < 0 ? undefined : { left, top, width: right - left + 1, height: bottom - top + 1 };
}
