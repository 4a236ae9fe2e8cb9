import type { OverlayOptions, Region, Sharp } from 'sharp';
import { encodeJpeg } from './jpeg';
import { openRaster, renderRaster, transformRaster, type Raster } from './raster';

export const IMAGE_SIDE_PX = 1_600;
const MAX_MAIN_IMAGE_SIDE_PX = 2_000;
/** Above Amazon's 85%, since a white edge of the product does not count when it is measured. */
const FILL_RATIO = 0.9;
const CLOSE_UP_SIDE_RATIO = 0.5;
const CLOSE_UP_OFFSET_RATIOS = [0.25, 0.04, 0.46];

/** Returns the layer that scales `product` to fit `box` and centres it there. */
export async function createProductLayer(product: Raster, box: Region): Promise<OverlayOptions> {
  const { data, ...raw } = await transformRaster(product, (source) =>
    source.resize(box.width, box.height, { fit: 'inside' }),
  );
  return {
    input: data,
    raw,
    left: box.left + Math.round((box.width - raw.width) / 2),
    top: box.top + Math.round((box.height - raw.height) / 2),
  };
}

export async function drawOnWhiteSquare(sidePx: number, layers: OverlayOptions[]): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  return sharp({
    create: { width: sidePx, height: sidePx, channels: 3, background: 'white' },
  }).composite(layers);
}

async function drawMainImage(product: Raster): Promise<Sharp> {
  const nativeSidePx = Math.max(product.width, product.height) / FILL_RATIO;
  const sidePx = nativeSidePx > IMAGE_SIDE_PX ? MAX_MAIN_IMAGE_SIDE_PX : IMAGE_SIDE_PX;
  const productSidePx = sidePx * FILL_RATIO;
  const margin = (sidePx - productSidePx) / 2;
  return drawOnWhiteSquare(sidePx, [
    await createProductLayer(product, {
      left: margin,
      top: margin,
      width: productSidePx,
      height: productSidePx,
    }),
  ]);
}

export async function composeMainImage(product: Raster): Promise<Buffer> {
  return encodeJpeg(await drawMainImage(product));
}

/** Enlarges the part of the main image that has the most detail. */
export async function composeCloseUp(product: Raster): Promise<Buffer> {
  const mainImage = await renderRaster(await drawMainImage(product));
  const sidePx = mainImage.width * CLOSE_UP_SIDE_RATIO;
  const offsets = CLOSE_UP_OFFSET_RATIOS.map((ratio) => Math.round(mainImage.width * ratio));
  const regions = offsets.flatMap((left) =>
    offsets.map((top) => ({ left, top, width: sidePx, height: sidePx })),
  );
  const candidates = await Promise.all(
    regions.map(async (region) => {
      // `stats` reads the input, so the crop is rendered first.
      const thumbnail = await transformRaster(mainImage, (source) =>
        source.extract(region).resize(128),
      );
      const { entropy } = await (await openRaster(thumbnail)).stats();
      return { region, entropy };
    }),
  );
  const { region } = candidates.reduce((best, candidate) =>
    candidate.entropy > best.entropy ? candidate : best,
  );
  return encodeJpeg((await openRaster(mainImage)).extract(region).resize(IMAGE_SIDE_PX));
}
