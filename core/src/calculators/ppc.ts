import type { NumberRange } from '../fees';
import { fromCents, toCents } from '../fees/rounding';

export const PPC_INPUT_RANGES = {
  profitBeforeAds: { min: -1_000_000, max: 1_000_000 },
  targetAcosPercent: { min: 0.1, max: 300 },
  conversionPercent: { min: 0.1, max: 100 },
} satisfies Record<string, NumberRange>;

export interface PpcInput {
  price: number;
  /** Per unit. */
  profitBeforeAds: number;
  targetAcosPercent: number;
  /** Orders per 100 clicks. */
  conversionPercent: number;
}

export interface PpcResult {
  /** Undefined when the unit makes a loss before ads. */
  breakEven?: { acosRatio: number; bid: number };
  /** The cost per click that meets the target ACOS. */
  highestBid: number;
  clicksPerOrder: number;
  adCostPerOrder: number;
  profitAfterAds: number;
}

export function calculatePpc({
  price,
  profitBeforeAds,
  targetAcosPercent,
  conversionPercent,
}: PpcInput): PpcResult {
  const conversionRatio = conversionPercent / 100;
  const adCostPerOrder = (price * targetAcosPercent) / 100;
  return {
    breakEven:
      profitBeforeAds < 0
        ? undefined
        : {
            acosRatio: profitBeforeAds / price,
            bid: fromCents(toCents(profitBeforeAds * conversionRatio)),
          },
    highestBid: fromCents(toCents(adCostPerOrder * conversionRatio)),
    clicksPerOrder: 1 / conversionRatio,
    adCostPerOrder: fromCents(toCents(adCostPerOrder)),
    profitAfterAds: fromCents(toCents(profitBeforeAds) - toCents(adCostPerOrder)),
  };
}
