import type { PackageSize } from './profitInput';

export const SIZE_PRESET_IDS = [
  'lightEnvelope',
  'standardEnvelope',
  'largeEnvelope',
  'smallParcel',
  'standardParcel',
  'largeParcel',
  'oversize',
] as const;

/** A typical package of each size, for a seller who has no measurements at hand. */
export const SIZE_PRESETS: Record<(typeof SIZE_PRESET_IDS)[number], PackageSize> = {
  lightEnvelope: { dimensionsCm: [20, 15, 1], unitWeightG: 50 },
  standardEnvelope: { dimensionsCm: [30, 20, 2], unitWeightG: 200 },
  largeEnvelope: { dimensionsCm: [30, 22, 4], unitWeightG: 500 },
  smallParcel: { dimensionsCm: [20, 12, 8], unitWeightG: 350 },
  standardParcel: { dimensionsCm: [36, 20, 6], unitWeightG: 800 },
  largeParcel: { dimensionsCm: [40, 30, 12], unitWeightG: 2_500 },
  oversize: { dimensionsCm: [70, 30, 15], unitWeightG: 5_000 },
};
