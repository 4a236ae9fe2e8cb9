import { getVolumeCm3, packageSizeSchema, type PackageSize } from '@shelfgrade/core/fees';
import { findMode } from '@shelfgrade/core/market';
import type { CatalogItem } from '../adapters/amazon/catalogItem';

const MAX_COMPARABLE_COUNT = 10;

/** Keeps the first search results of the most common product type, which drops accessories. */
export function selectComparables(items: CatalogItem[]): CatalogItem[] {
  const buyableItems = items.filter((item) => !item.isVariationParent);
  const productType = findMode(buyableItems.flatMap((item) => item.listing.category ?? []));
  return buyableItems
    .filter((item) => item.listing.category === productType)
    .slice(0, MAX_COMPARABLE_COUNT);
}

export function findPackageSize(item: CatalogItem): PackageSize | undefined {
  return packageSizeSchema.safeParse({
    dimensionsCm: item.packageDimensionsCm,
    unitWeightG: item.packageWeightG,
  }).data;
}

/** Returns the package of median volume, so that sides and weight belong to one real product. */
export function findTypicalPackageSize(items: CatalogItem[]): PackageSize | undefined {
  const sizes = items
    .flatMap((item) => findPackageSize(item) ?? [])
    .sort((first, second) => getVolumeCm3(first) - getVolumeCm3(second));
  return sizes[Math.floor(sizes.length / 2)];
}
