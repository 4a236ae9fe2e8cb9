import { createMask, type Raster } from '../raster';

/** Keeps the second shoe of a pair or a separate lid, and drops specks. */
const MIN_AREA_RATIO_OF_LARGEST = 0.04;

/** Returns the pixel indexes of each 4-connected region whose values are at least `threshold`. */
function findRegions(mask: Raster, threshold: number): number[][] {
  const isUnvisited = Uint8Array.from(mask.data).map((value) => Number(value >= threshold));
  const regions: number[][] = [];
  for (
    let seedIndex = isUnvisited.indexOf(1);
    seedIndex >= 0;
    seedIndex = isUnvisited.indexOf(1, seedIndex)
  ) {
    const region: number[] = [];
    const visitPixel = (index: number): void => {
      if (isUnvisited[index]) {
        isUnvisited[index] = 0;
        region.push(index);
      }
    };
    visitPixel(seedIndex);
    // The region is also the queue of the breadth-first search.
    for (const index of region) {
      const x = index % mask.width;
      visitPixel(index - mask.width);
      visitPixel(index + mask.width);
      if (x > 0) {
        visitPixel(index - 1);
      }
      if (x < mask.width - 1) {
        visitPixel(index + 1);
      }
    }
    regions.push(region);
  }
  return regions;
}

/** Thresholds `mask` and clears the regions that are much smaller than the largest. */
export function removeStrayRegions(mask: Raster, threshold: number): Raster {
  const regions = findRegions(mask, threshold);
  const largestArea = regions.reduce((area, region) => Math.max(area, region.length), 0);
  const result = createMask(mask, () => 0);
  for (const region of regions.filter(
    ({ length }) => length >= largestArea * MIN_AREA_RATIO_OF_LARGEST,
  )) {
    for (const index of region) {
      result.data[index] = 255;
    }
  }
  return result;
}
