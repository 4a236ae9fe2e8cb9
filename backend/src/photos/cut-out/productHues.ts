import { createMask, getValue, MASK_THRESHOLD, transformRaster, type Raster } from '../raster';

const HUE_BIN_COUNT = 18;
/** Shadows and highlights have no reliable hue. */
const MIN_SATURATION = 0.6;
const MIN_CHROMA = 24;
/** As a share of the image's longer side. */
const VICINITY_SIGMA_RATIO = 0.03;
const MIN_BACKGROUND_AREA_RATIO = 0.1;
const MIN_PRODUCT_SHARE = 0.002;
/** How many times more common a hue must be on the product than in the background. */
const MIN_SHARE_RATIO = 8;

function getHueBin(image: Raster, index: number): number | undefined {
  const red = getValue(image, index, 0);
  const green = getValue(image, index, 1);
  const blue = getValue(image, index, 2);
  const brightness = Math.max(red, green, blue);
  if (brightness - Math.min(red, green, blue) < Math.max(brightness * MIN_SATURATION, MIN_CHROMA)) {
    return undefined;
  }
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return Math.floor((angle / (2 * Math.PI)) * HUE_BIN_COUNT);
}

/** Returns a mask that is above zero on and near the product. */
function findVicinity(mask: Raster): Promise<Raster> {
  const productMask = createMask(mask, (index) =>
    getValue(mask, index) >= MASK_THRESHOLD ? 255 : 0,
  );
  return transformRaster(productMask, (source) =>
    source.blur({
      sigma: Math.max(mask.width, mask.height) * VICINITY_SIGMA_RATIO,
      minAmplitude: 0.02,
    }),
  );
}

/** Returns the hue bins that occur on the product and hardly anywhere in the background. */
export async function findProductHues(
  image: Raster,
  mask: Raster,
): Promise<Set<number | undefined>> {
  const vicinity = await findVicinity(mask);
  const bins = Array.from(mask.data, (_, index) => getHueBin(image, index));
  const productBins = bins.filter((_, index) => getValue(mask, index) >= MASK_THRESHOLD);
  const backgroundBins = bins.filter((_, index) => getValue(vicinity, index) === 0);
  if (backgroundBins.length < bins.length * MIN_BACKGROUND_AREA_RATIO) {
    return new Set();
  }
  const getShare = (sample: typeof bins, bin: number): number =>
    sample.filter((candidate) => candidate === bin).length / sample.length;
  return new Set(
    [...new Set(productBins)].filter(
      (bin) =>
        bin !== undefined &&
        getShare(productBins, bin) >=
          Math.max(MIN_PRODUCT_SHARE, getShare(backgroundBins, bin) * MIN_SHARE_RATIO),
    ),
  );
}

/** Adds to `mask` the nearby pixels of `productHues`, such as a strap that the model missed. */
export async function addMissedParts(
  image: Raster,
  mask: Raster,
  productHues: Set<number | undefined>,
): Promise<Raster> {
  const vicinity = await findVicinity(mask);
  return createMask(mask, (index) =>
    getValue(vicinity, index) > 0 && productHues.has(getHueBin(image, index))
      ? 255
      : getValue(mask, index),
  );
}
