import type { FeeCategoryId, PackageSize } from '@shelfgrade/core/fees';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { router } from 'expo-router';

interface FeeProduct {
  marketplace: Marketplace;
  title: string;
  categoryId: FeeCategoryId;
  price?: number;
  packageSize?: PackageSize;
}

export function openFeeCalculator({ packageSize, ...parameters }: FeeProduct): void {
  const [lengthCm, widthCm, heightCm] = packageSize?.dimensionsCm ?? [];
  router.push({
    pathname: '/fees',
    params: { ...parameters, lengthCm, widthCm, heightCm, weightG: packageSize?.unitWeightG },
  });
}
