import type { PackageSize } from './profitInput';
import { RATE_CARD, type FeeColumn, type SizeTier, type WeightBands } from './rateCard';
import { roundUp, toCents } from './rounding';

const SPECIAL_OVERSIZE_TIER_ID = 'special-oversize';

export function getVolumeCm3({ dimensionsCm: [length, width, height] }: PackageSize): number {
  return length * width * height;
}

function getDimensionalWeightG(size: PackageSize): number {
  return roundUp((getVolumeCm3(size) * 1000) / RATE_CARD.dimensionalWeightDivisorCm3PerKg);
}

/** Returns the first of `tiers` that holds the package. */
export function findSizeTier(tiers: SizeTier[], size: PackageSize): SizeTier | undefined {
  const [longestCm = 0, medianCm = 0, shortestCm = 0] = [...size.dimensionsCm].sort(
    (first, second) => second - first,
  );
  const limits = RATE_CARD.specialOversizeLimits;
  if (
    size.unitWeightG > limits.unitWeightG ||
    longestCm > limits.longestSideCm ||
    roundUp(longestCm + 2 * (medianCm + shortestCm)) > limits.lengthPlusGirthCm
  ) {
    return tiers.find((tier) => tier.id === SPECIAL_OVERSIZE_TIER_ID);
  }
  const dimensionalWeightG = getDimensionalWeightG(size);
  return tiers.find(
    (tier) =>
      longestCm <= tier.maxDimensionsCm[0] &&
      medianCm <= tier.maxDimensionsCm[1] &&
      shortestCm <= tier.maxDimensionsCm[2] &&
      size.unitWeightG <= tier.maxUnitWeightG &&
      dimensionalWeightG <= tier.maxDimensionalWeightG,
  );
}

export function getBilledWeightG(tier: SizeTier, size: PackageSize): number {
  return tier.weightBasis === 'unit'
    ? size.unitWeightG
    : Math.max(size.unitWeightG, getDimensionalWeightG(size));
}

/** Returns the fee of the first band that covers the weight; above the last, adds each started step. */
export function findBandFeeCents(
  { bands, increment }: WeightBands,
  column: FeeColumn,
  billedWeightG: number,
): number | undefined {
  const band = bands.find(({ maxWeightG }) => billedWeightG <= maxWeightG);
  if (band) {
    const fee = band.fees[column];
    return fee === undefined ? undefined : toCents(fee);
  }
  const lastBandFee = bands[bands.length - 1]?.fees[column];
  const stepFee = increment?.fees[column];
  if (!increment || lastBandFee === undefined || stepFee === undefined) {
    return undefined;
  }
  const stepCount = roundUp((billedWeightG - increment.aboveWeightG) / increment.stepG);
  return toCents(lastBandFee) + stepCount * toCents(stepFee);
}
