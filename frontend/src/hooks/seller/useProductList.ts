import type { RuleId } from '@shelfgrade/core/audit';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { SellerProduct } from '@shelfgrade/core/seller';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';

const SEARCH_DELAY_MS = 250;

interface ProductFilters {
  searchText: string;
  marketplace?: Marketplace;
  ruleId?: RuleId;
}

export interface ProductList {
  filters: ProductFilters;
  setFilters: (filters: ProductFilters) => void;
  query: UseInfiniteQueryResult<InfiniteData<ApiOutputs['listSellerProducts']>, unknown>;
  products: SellerProduct[];
}

/** The seller's products with their search and filters, for "My offers" and the product picker. */
export function useProductList(initialMarketplace: Marketplace | undefined): ProductList {
  const [filters, setFilters] = useState<ProductFilters>({
    searchText: '',
    marketplace: initialMarketplace,
  });
  const [searchText] = useDebounce(filters.searchText.trim(), SEARCH_DELAY_MS);
  const query = useInfiniteQuery(
    useApi().listSellerProducts.infiniteQueryOptions(
      { ...filters, searchText },
      {
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
        // Returning from a check enables the query again, which fetches the check's score.
        enabled: useIsFocused(),
      },
    ),
  );
  // A sync between two pages can move a product from one to the other.
  const productsByKey = new Map(
    query.data?.pages.flatMap(({ items }) => items).map((product) => [product.key, product]),
  );
  return { filters, setFilters, query, products: [...productsByKey.values()] };
}
