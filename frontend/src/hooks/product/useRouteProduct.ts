import { asinSchema, marketplaceSchema } from '@shelfgrade/core/marketplaces';
import type { ProductId } from '@shelfgrade/core/product-id';
import { useLocalSearchParams } from 'expo-router';

/** Returns the route's `asin` and `marketplace` parameters, each only where it is valid. */
export function useRouteProduct(): Partial<ProductId> {
  const parameters = useLocalSearchParams();
  return {
    asin: asinSchema.safeParse(parameters.asin).data,
    marketplace: marketplaceSchema.safeParse(parameters.marketplace).data,
  };
}
