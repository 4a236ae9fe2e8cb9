import type { FeeTable } from './feeTable';
import { findStandardTier, type FbaInput } from './fulfilmentFee';
import { RATE_CARD, type StorageClass } from './rateCard';
import { getVolumeCm3 } from './sizeTier';

const OCTOBER = 10;

function getStorageClass(table: FeeTable, input: FbaInput): StorageClass {
  // A package that fits no tier exceeds them all.
  const isOversize = (findStandardTier(table, input)?.sizeClass ?? 'oversize') === 'oversize';
  if (input.isDangerousGoods) {
    return isOversize ? 'dangerousGoodsOversize' : 'dangerousGoodsStandard';
  }
  if (isOversize) {
    return 'oversize';
  }
  return RATE_CARD.apparelCategoryIds.includes(input.categoryId)
    ? 'standardApparel'
    : 'standardOther';
}

/** Returns the unrounded fee in the currency of `table.storage`, at the rate of `input.date`. */
export function findStorageFee(table: FeeTable, input: FbaInput): number | undefined {
  if (!table.storage) {
    return undefined;
  }
  const rates = table.storage.rates[getStorageClass(table, input)];
  const month = Number(input.date.slice(5, 7));
  const rate = month >= OCTOBER ? rates.octoberToDecember : rates.januaryToSeptember;
  return (getVolumeCm3(input) / table.storage.cm3PerVolumeUnit) * rate * input.storageMonths;
}
