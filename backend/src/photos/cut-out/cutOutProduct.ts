import { MIN_IMAGE_FILL_RATIO, MIN_ZOOM_SIDE_PX } from '@shelfgrade/core/audit';
import { AppError } from '@shelfgrade/core/errors';
import type { CutOutWarning } from '@shelfgrade/core/photos';
import type { Region } from 'sharp';
import { SEGMENTER_SIDE_PX, type Segmenter } from '../../adapters/segmentation/segmenter';
import {
  applyMask,
  createMask,
  findBounds,
  getValue,
  MASK_THRESHOLD,
  measureArea,
  renderRaster,
  transformRaster,
  type Raster,
} from '../raster';
import { addMissedParts, findProductHues } from './productHues';
import { refineEdges } from './refineEdges';
import { removeStrayRegions } from './removeStrayRegions';

/** Amazon rejects a smaller image. */
const MIN_SOURCE_SIDE_PX = 500;
const MIN_PRODUCT_SIDE_PX = 40;
const MIN_WHITE_VALUE = 250;
const REFINEMENT_SIDE_PX = 1_100;
/** Low, so that the second pass sees the parts of which the first was unsure. */
const CROP_THRESHOLD = 50;
/** High, since the union of two passes errs on the large side. */
const PRODUCT_THRESHOLD = 170;
const CROP_MARGIN_RATIO = 0.08;
const UNCERTAINTY_SIGMA_PX = 10;
const MAX_UNCERTAIN_AREA_RATIO = 0.03;

export interface CutOut {
  /** The product on a transparent background, cropped to its bounds, at the photo's resolution. */
  product: Raster;
  warnings: CutOutWarning[];
}

interface Matte {
  /** The part of the photo that `alpha` covers. */
  region: Region;
  alpha: Raster;
  isUncertain: boolean;
}

function resizeRaster(
  raster: Raster,
  { width, height }: Pick<Raster, 'width' | 'height'>,
): Promise<Raster> {
  return transformRaster(raster, (source) => source.resize(width, height, { fit: 'fill' }));
}

function cropRaster(raster: Raster, region: Region): Promise<Raster> {
  return transformRaster(raster, (source) => source.extract(region));
}

function getProductBounds(mask: Raster): Region {
  const bounds = findBounds(mask, MASK_THRESHOLD);
  if (!bounds || Math.max(bounds.width, bounds.height) < MIN_PRODUCT_SIDE_PX) {
    throw new AppError('photoWithoutProduct');
  }
  return bounds;
}

function addMargin(bounds: Region, photo: Raster): Region {
  const margin = Math.round(Math.max(bounds.width, bounds.height) * CROP_MARGIN_RATIO);
  const [left, top] = [Math.max(bounds.left - margin, 0), Math.max(bounds.top - margin, 0)];
  return {
    left,
    top,
    width: Math.min(bounds.left + bounds.width + margin, photo.width) - left,
    height: Math.min(bounds.top + bounds.height + margin, photo.height) - top,
  };
}

async function runSegmenter(
  segmenter: Segmenter,
  image: Raster,
): Promise<{ sample: Raster; mask: Raster }> {
  const sample = await resizeRaster(image, { width: SEGMENTER_SIDE_PX, height: SEGMENTER_SIDE_PX });
  const probabilities = await segmenter.predictMask(sample.data);
  return { sample, mask: createMask(sample, (index) => 255 * (probabilities[index] ?? 0)) };
}

/** Returns the area in which the passes are unsure or disagree, as a share of the product's. */
async function measureUncertainArea(firstMask: Raster, secondMask: Raster): Promise<number> {
  const uncertainMask = createMask(firstMask, (index) => {
    const meanValue = (getValue(firstMask, index) + getValue(secondMask, index)) / 2;
    return Math.min(meanValue, 255 - meanValue) >= CROP_THRESHOLD ? 255 : 0;
  });
  // Every outline is a thin uncertain line, which the blur erases.
  const patches = await transformRaster(uncertainMask, (source) =>
    source.blur(UNCERTAINTY_SIGMA_PX),
  );
  return measureArea(patches) / measureArea(firstMask);
}

/** Unites a pass over the photo and one over the cropped product, which tend to miss different parts. */
async function segmentProduct(segmenter: Segmenter, photo: Raster): Promise<Matte> {
  const firstPass = await runSegmenter(segmenter, photo);
  const region = addMargin(
    getProductBounds(await resizeRaster(removeStrayRegions(firstPass.mask, CROP_THRESHOLD), photo)),
    photo,
  );
  const crop = await transformRaster(photo, (source) =>
    source.extract(region).resize(REFINEMENT_SIDE_PX, REFINEMENT_SIDE_PX, { fit: 'inside' }),
  );
  const firstMask = await resizeRaster(
    await cropRaster(await resizeRaster(firstPass.mask, photo), region),
    crop,
  );
  const secondMask = await resizeRaster((await runSegmenter(segmenter, crop)).mask, crop);
  const unionMask = createMask(crop, (index) =>
    Math.max(getValue(firstMask, index), getValue(secondMask, index)),
  );

  const mask = await addMissedParts(
    crop,
    unionMask,
    await findProductHues(firstPass.sample, firstPass.mask),
  );
  const alpha = await refineEdges(crop, removeStrayRegions(mask, PRODUCT_THRESHOLD));
  const uncertainAreaRatio = await measureUncertainArea(firstMask, secondMask);
  return {
    region,
    alpha: await resizeRaster(alpha, region),
    isUncertain: uncertainAreaRatio > MAX_UNCERTAIN_AREA_RATIO,
  };
}

/** Returns the matte of a photo that is white in all four corners, which needs no model. */
function findWhiteBackgroundMatte(photo: Raster): Matte | undefined {
  const { width, height } = photo;
  const isWhite = (index: number): boolean =>
    Math.min(getValue(photo, index, 0), getValue(photo, index, 1), getValue(photo, index, 2)) >=
    MIN_WHITE_VALUE;
  if (![0, width - 1, width * (height - 1), width * height - 1].every(isWhite)) {
    return undefined;
  }
  return {
    region: { left: 0, top: 0, width, height },
    alpha: createMask(photo, (index) => (isWhite(index) ? 0 : 255)),
    isUncertain: false,
  };
}

/** Cuts the product out of a stored photo. Throws `photoTooSmall` or `photoWithoutProduct`. */
export async function cutOutProduct(segmenter: Segmenter, jpeg: Buffer): Promise<CutOut> {
  const { default: sharp } = await import('sharp');
  const photo = await renderRaster(sharp(jpeg).toColourspace('srgb'));
  const sidePx = Math.max(photo.width, photo.height);
  if (sidePx < MIN_SOURCE_SIDE_PX) {
    throw new AppError('photoTooSmall', { sidePx, limit: MIN_ZOOM_SIDE_PX });
  }
  const whiteMatte = findWhiteBackgroundMatte(photo);
  const { region, alpha, isUncertain } = whiteMatte ?? (await segmentProduct(segmenter, photo));
  const bounds = getProductBounds(alpha);
  const edgeDistance = Math.min(
    bounds.left,
    bounds.top,
    region.width - bounds.left - bounds.width,
    region.height - bounds.top - bounds.height,
  );
  const conditions: [CutOutWarning, boolean][] = [
    ['uncertainMask', isUncertain],
    // A finished image on white may be trimmed to its product.
    ['productCropped', edgeDistance <= 1 && !whiteMatte],
    [
      'lowResolution',
      Math.max(bounds.width, bounds.height) < MIN_ZOOM_SIDE_PX * MIN_IMAGE_FILL_RATIO,
    ],
  ];
  return {
    product: await cropRaster(await applyMask(await cropRaster(photo, region), alpha), bounds),
    warnings: conditions.flatMap(([warning, isPresent]) => (isPresent ? warning : [])),
  };
}
