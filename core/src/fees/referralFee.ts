import type { Currency } from '../marketplaces';
import { DEFAULT_FEE_CATEGORY_ID } from './categories';
import type { FeeTable } from './feeTable';
import type { ParsedRateInput } from './profitInput';
import type { ReferralScale } from './rateCard';
import { roundHalfUp, toCents } from './rounding';

/** Between `aboveCents` and the next segment, the fee is `offsetCents` plus `percent` of the base. */
interface ReferralSegment {
  aboveCents: number;
  percent: number;
  offsetCents: number;
}

export interface ReferralRule {
  /** In ascending order of `aboveCents`. */
  segments: ReferralSegment[];
  minimumFeeCents: number;
}

function createSegments({ mode, bands }: ReferralScale, currency: Currency): ReferralSegment[] {
  const segments: ReferralSegment[] = [];
  let aboveCents = 0;
  for (const { maxPrice, percent } of bands) {
    const previous = segments[segments.length - 1];
    // A marginal scale keeps the lower bands' percentages on the portion up to `aboveCents`.
    const offsetCents =
      mode === 'marginal' && previous
        ? previous.offsetCents + (aboveCents * (previous.percent - percent)) / 100
        : 0;
    segments.push({ aboveCents, percent, offsetCents });
    aboveCents = toCents(maxPrice?.[currency] ?? Infinity);
  }
  return segments;
}

/** Returns `segments` up to `limitCents` and `overrides` above it. */
function overrideSegments(
  segments: ReferralSegment[],
  overrides: ReferralSegment[],
  limitCents: number,
): ReferralSegment[] {
  return [
    ...segments.filter(({ aboveCents }) => aboveCents < limitCents),
    ...overrides.map((segment) => ({
      ...segment,
      aboveCents: Math.max(segment.aboveCents, limitCents),
    })),
  ];
}

export function createFlatReferralRule(percent: number): ReferralRule {
  return { segments: [{ aboveCents: 0, percent, offsetCents: 0 }], minimumFeeCents: 0 };
}

export function findReferralRule(
  { referralTables, currency }: FeeTable,
  input: ParsedRateInput,
  isHeavyOversizeFba: boolean,
): ReferralRule | undefined {
  const listingTable = referralTables.find(({ categories }) =>
    categories.some(({ id }) => id === input.categoryId),
  );
  const table = listingTable ?? referralTables.find(({ isComplete }) => isComplete);
  const categoryId = listingTable ? input.categoryId : DEFAULT_FEE_CATEGORY_ID;
  const category = table?.categories.find(({ id }) => id === categoryId);
  if (!table || !category) {
    return undefined;
  }

  const heavyMinimumFee = isHeavyOversizeFba
    ? referralTables.find((candidate) => candidate.heavyOversizeFbaMinimumFee)
        ?.heavyOversizeFbaMinimumFee
    : undefined;
  const minimumFee = category.minimumFeeApplies
    ? (heavyMinimumFee ?? table.minimumFee)[currency]
    : undefined;
  const segments = createSegments(category, currency);
  const override = input.fulfilmentChannel === 'fba' ? category.fbaOverride : undefined;
  return {
    segments: override
      ? overrideSegments(
          segments,
          createSegments(override, currency),
          toCents(override.abovePrice[currency] ?? Infinity),
        )
      : segments,
    minimumFeeCents: toCents(minimumFee ?? 0),
  };
}

/** `baseCents` is what the buyer pays: price, shipping and gift wrap, including VAT. */
export function calculateReferralFeeCents(rule: ReferralRule, baseCents: number): number {
  const segment = rule.segments.filter(({ aboveCents }) => baseCents > aboveCents).pop();
  const feeCents = segment
    ? roundHalfUp(segment.offsetCents + (baseCents * segment.percent) / 100)
    : 0;
  return Math.max(feeCents, rule.minimumFeeCents);
}
