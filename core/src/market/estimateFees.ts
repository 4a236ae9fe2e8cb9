import { calculateProfit, findMissingRates, type PackageSize, type ProfitInput } from '../fees';
import type { FeeEstimate } from './marketCheck';

/** Returns the FBA fees of a domestic seller, or undefined where the rate card lacks a figure. */
export function estimateFees(
  offer: Pick<ProfitInput, 'marketplace' | 'date' | 'categoryId' | 'price'> & PackageSize,
): FeeEstimate | undefined {
  const input: ProfitInput = { ...offer, fulfilmentChannel: 'fba', unitCost: 0 };
  if (findMissingRates(input).length > 0) {
    return undefined;
  }
  const { vat, sellingFees, fbaFees, totalFees, profit } = calculateProfit(input);
  return { vat, sellingFees, fbaFees, totalFees, netProceeds: profit };
}
