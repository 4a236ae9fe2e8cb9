/** Above the break-even price of every input within FEE_INPUT_RANGES. */
const MAX_PRICE_CENTS = 1e13;

/**
 * Net price, referral fee and digital services fee are rounded separately, so within a price
 * interval a higher price can earn up to this much less than a lower one.
 */
const MAX_ROUNDING_LOSS = 0.03;

type GetProfit = (priceCents: number) => number;

function findInInterval(
  getProfit: GetProfit,
  minCents: number,
  maxCents: number,
): number | undefined {
  // Bisection finds a price at or below the solution; the scan then steps over the rounding.
  let lowCents = minCents;
  let highCents = maxCents + 1;
  while (lowCents < highCents) {
    const middleCents = Math.floor((lowCents + highCents) / 2);
    if (getProfit(middleCents) >= -MAX_ROUNDING_LOSS) {
      highCents = middleCents;
    } else {
      lowCents = middleCents + 1;
    }
  }
  for (let priceCents = lowCents; priceCents <= maxCents; priceCents += 1) {
    if (getProfit(priceCents) >= 0) {
      return priceCents;
    }
  }
  return undefined;
}

/**
 * Returns the lowest price with non-negative profit. Profit can fall just above each of the
 * ascending `thresholdsCents`, so each interval between them is solved on its own.
 */
export function findBreakEvenPriceCents(getProfit: GetProfit, thresholdsCents: number[]): number {
  let minCents = 1;
  for (const maxCents of [...thresholdsCents, MAX_PRICE_CENTS]) {
    const priceCents = findInInterval(getProfit, minCents, maxCents);
    if (priceCents !== undefined) {
      return priceCents;
    }
    minCents = maxCents + 1;
  }
  throw new RangeError(
    `profit is negative at every price up to MAX_PRICE_CENTS ${MAX_PRICE_CENTS}`,
  );
}
