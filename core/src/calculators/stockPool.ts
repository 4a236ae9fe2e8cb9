import { getDailyUnitCount, type Offer } from '../seller';

/** Amazon reports one pool of a SKU's stock on every EU marketplace; the UK has its own. */
function sharesStock(first: Offer, second: Offer): boolean {
  return (
    first.sku === second.sku &&
    first.fulfilmentChannel === second.fulfilmentChannel &&
    (first.marketplace === 'UK') === (second.marketplace === 'UK')
  );
}

/** Returns the daily sales of all `offers` that draw on the stock of `offer`; undefined if unknown. */
export function getPooledDailyUnitCount(offer: Offer, offers: Offer[]): number | undefined {
  const unitCounts = offers
    .filter((other) => sharesStock(offer, other))
    .flatMap((other) => getDailyUnitCount(other) ?? []);
  return unitCounts.length > 0 ? unitCounts.reduce((sum, unitCount) => sum + unitCount) : undefined;
}
