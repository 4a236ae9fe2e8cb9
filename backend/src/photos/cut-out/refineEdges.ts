import { applyMask, createMask, getValue, transformRaster, type Raster } from '../raster';

const EDGE_SIGMA_PX = 3.5;
const NEIGHBORHOOD_SIGMA_PX = 6;
const SMOOTHING_SIGMA_PX = 1.4;
/** At this colour distance between product and background, colour and outline count equally. */
const EQUAL_WEIGHT_DISTANCE = 60;
const MAX_COLOR_WEIGHT = 0.45;
/** The ramp lies above the midpoint, which trims the fringe of background colour. */
const TRANSPARENT_VALUE = 135;
const OPAQUE_VALUE = 225;

/** Returns each pixel's mean colour of the nearby selected pixels; its alpha is zero where there are none. */
async function averageNearbyColors(
  image: Raster,
  isSelected: (index: number) => boolean,
): Promise<Raster> {
  const selection = await applyMask(
    image,
    createMask(image, (index) => (isSelected(index) ? 255 : 0)),
  );
  // sharp premultiplies by alpha when it blurs, so unselected pixels add no colour.
  return transformRaster(selection, (source) =>
    source.pipelineColourspace('rgb16').blur(NEIGHBORHOOD_SIGMA_PX).toColourspace('srgb'),
  );
}

/** Turns the binary `mask` into an anti-aliased alpha whose outline follows the colour edges of `image`. */
export async function refineEdges(image: Raster, mask: Raster): Promise<Raster> {
  const outline = await transformRaster(mask, (source) => source.blur(EDGE_SIGMA_PX));
  const [product, background] = await Promise.all([
    averageNearbyColors(image, (index) => getValue(outline, index) > 235),
    averageNearbyColors(image, (index) => getValue(outline, index) < 20),
  ]);

  const alpha = createMask(mask, (index) => {
    const outlineValue = getValue(outline, index);
    if (
      outlineValue === 0 ||
      outlineValue === 255 ||
      getValue(product, index, 3) === 0 ||
      getValue(background, index, 3) === 0
    ) {
      return getValue(mask, index);
    }
    // Projects the pixel's colour onto the line from the background's colour to the product's.
    let projection = 0;
    let squaredDistance = 1;
    for (let channel = 0; channel < 3; channel += 1) {
      const backgroundValue = getValue(background, index, channel);
      const difference = getValue(product, index, channel) - backgroundValue;
      projection += (getValue(image, index, channel) - backgroundValue) * difference;
      squaredDistance += difference ** 2;
    }
    const colorValue = 255 * Math.min(Math.max(projection / squaredDistance, 0), 1);
    const colorWeight =
      (MAX_COLOR_WEIGHT * squaredDistance) / (squaredDistance + EQUAL_WEIGHT_DISTANCE ** 2);
    return colorWeight * colorValue + (1 - colorWeight) * outlineValue;
  });

  const gain = 255 / (OPAQUE_VALUE - TRANSPARENT_VALUE);
  return transformRaster(alpha, (source) =>
    source.blur(SMOOTHING_SIGMA_PX).linear(gain, -gain * TRANSPARENT_VALUE),
  );
}
