/** Absorbs binary floating-point error, which puts 1.005 × 100 just below 100.5. */
const TOLERANCE = 1e-6;

export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + TOLERANCE);
}

/** `value` must not be negative. */
export function roundUp(value: number): number {
  return Math.max(0, Math.ceil(value - TOLERANCE));
}

export function roundDown(value: number): number {
  return Math.floor(value + TOLERANCE);
}

export function toCents(amount: number): number {
  return roundHalfUp(amount * 100);
}

export function fromCents(cents: number): number {
  return cents / 100;
}

/** Returns `percent` of `cents`, rounded to a whole cent. */
export function applyPercent(cents: number, percent: number): number {
  return roundHalfUp((cents * percent) / 100);
}
