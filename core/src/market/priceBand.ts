import { fromCents, toCents } from '../fees/rounding';
import type { PriceBand } from './marketCheck';
import { getQuantile } from './statistics';

/** Returns the quartiles of `prices`, so that one multipack or accessory does not widen the band. */
export function getPriceBand(prices: number[]): PriceBand | undefined {
  if (prices.length === 0) {
    return undefined;
  }
  const getPrice = (ratio: number): number => fromCents(toCents(getQuantile(prices, ratio)));
  return {
    low: getPrice(0.25),
    typical: getPrice(0.5),
    high: getPrice(0.75),
    offerCount: prices.length,
  };
}
