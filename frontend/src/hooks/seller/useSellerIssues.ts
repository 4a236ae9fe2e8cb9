import type { Marketplace } from '@shelfgrade/core/marketplaces';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';

export function useSellerIssues(
  marketplace: Marketplace | undefined,
): UseInfiniteQueryResult<InfiniteData<ApiOutputs['listSellerIssues']>, unknown> {
  return useInfiniteQuery(
    useApi().listSellerIssues.infiniteQueryOptions(
      { marketplace },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
}
