import type { FeeTable } from './feeTable';
import type { PackageSize, ParsedRateInput } from './profitInput';
import { RATE_CARD, type FeeColumn, type FulfilmentProgramme, type SizeTier } from './rateCard';
import { applyPercent, toCents } from './rounding';
import { findBandFeeCents, findSizeTier, getBilledWeightG } from './sizeTier';

export type FbaInput = ParsedRateInput & PackageSize;

/** The row of the rate card that a fulfilment fee comes from. */
export interface FulfilmentRow {
  programme: FulfilmentProgramme;
  tierId: SizeTier['id'];
  billedWeightG: number;
  isPeak: boolean;
}

export interface FulfilmentRate {
  /** Includes the dangerous-goods and fuel surcharges. */
  feeCents: number;
  /** Undefined for a fee that the seller supplied. */
  row?: FulfilmentRow;
}

function getTiers(
  table: FeeTable,
  input: FbaInput,
  programme: FulfilmentProgramme,
  isPeak: boolean,
): SizeTier[] {
  // Ireland has tables of its own until 2027, so a table applies only if it prices the marketplace.
  const fulfilmentTable = table.fulfilmentTables.find(
    (candidate) =>
      candidate.programme === programme &&
      candidate.isPeak === isPeak &&
      candidate.tiers.some((tier) => tier.bands[0]?.fees[input.marketplace] !== undefined),
  );
  return fulfilmentTable?.tiers ?? [];
}

/** Returns the tier that decides the size class, whichever programme prices the unit. */
export function findStandardTier(table: FeeTable, input: FbaInput): SizeTier | undefined {
  return findSizeTier(getTiers(table, input, 'standard', false), input);
}

function findProgrammeRate(
  table: FeeTable,
  input: FbaInput,
  programme: FulfilmentProgramme,
): FulfilmentRate | undefined {
  const tier = findSizeTier(getTiers(table, input, programme, false), input);
  if (!tier) {
    return undefined;
  }
  const peakTier = RATE_CARD.apparelCategoryIds.includes(input.categoryId)
    ? undefined
    : getTiers(table, input, programme, true).find(({ id }) => id === tier.id);
  const column: FeeColumn =
    input.marketplace === 'DE' && input.isCentralEuropeProgramme ? 'DE_CEP' : input.marketplace;
  const billedWeightG = getBilledWeightG(tier, input);
  const baseFeeCents = findBandFeeCents(peakTier ?? tier, column, billedWeightG);
  const surcharge = input.isDangerousGoods
    ? table.dangerousGoodsSurcharge?.fees[table.currency]
    : 0;
  if (baseFeeCents === undefined || surcharge === undefined) {
    return undefined;
  }
  return {
    feeCents: applyPercent(
      baseFeeCents + toCents(surcharge),
      100 + (table.fuelSurcharge?.percent ?? 0),
    ),
    row: {
      programme,
      tierId: tier.id,
      billedWeightG,
      isPeak: peakTier !== undefined,
    },
  };
}

/** Returns the rate at prices that do not qualify for Low-Price FBA. */
export function findRegularRate(table: FeeTable, input: FbaInput): FulfilmentRate | undefined {
  const isSelectedParcel =
    table.selectedCategories?.categoryIds.includes(input.categoryId) &&
    findStandardTier(table, input)?.sizeClass === 'parcel';
  const selectedRate = isSelectedParcel
    ? findProgrammeRate(table, input, 'selectedCategory')
    : undefined;
  return selectedRate ?? findProgrammeRate(table, input, 'standard');
}

export interface LowPriceRate extends FulfilmentRate {
  maxPriceCents: number;
}

/** Returns undefined when the unit's size rules out Low-Price FBA at any price. */
export function findLowPriceRate(table: FeeTable, input: FbaInput): LowPriceRate | undefined {
  const threshold = table.lowPriceThreshold;
  const maxPrices = threshold?.restrictedCategoryIds.includes(input.categoryId)
    ? threshold.restrictedMaxPriceIncludingVat
    : threshold?.maxPriceIncludingVat;
  const rate = findProgrammeRate(table, input, 'lowPrice');
  return maxPrices && rate && { ...rate, maxPriceCents: toCents(maxPrices[input.marketplace]) };
}

/** Returns undefined when the rate card lists no packaging fee for the unit's tier. */
export function findOversizePackagingFeeCents(
  table: FeeTable,
  input: FbaInput,
): number | undefined {
  const tier = findStandardTier(table, input);
  const bands = table.oversizePackaging?.tiers.find(({ id }) => id === tier?.id);
  return tier && bands && findBandFeeCents(bands, input.marketplace, getBilledWeightG(tier, input));
}
