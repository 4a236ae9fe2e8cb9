import { marketplaceSchema, type Marketplace } from '@shelfgrade/core/marketplaces';
import { useLocalSearchParams } from 'expo-router';

/** Returns the route's `marketplace` parameter, or undefined for all marketplaces. */
export function useMarketplaceParameter(): Marketplace | undefined {
  return marketplaceSchema.safeParse(useLocalSearchParams().marketplace).data;
}
