import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { SellerLink } from '@shelfgrade/core/seller';
import { MINUTE_MS } from '@shelfgrade/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';
import type { Dashboard } from './useSellerDashboard';

/** Shares Home's query, so another screen usually needs no request. */
function useDashboardPart<Part>(
  select: (dashboard: Dashboard) => Part,
): UseQueryResult<Part, unknown> {
  return useQuery({
    ...useApi().getSellerDashboard.queryOptions(),
    meta: PERSISTED_QUERY,
    staleTime: MINUTE_MS,
    select,
  });
}

/** The data is null when the user has no link. */
export function useSellerLink(): UseQueryResult<SellerLink | null, unknown> {
  return useDashboardPart(({ link }) => link);
}

/** Returns the marketplaces that the seller uses; none without a working link. */
export function useSellerMarketplaces(): Marketplace[] {
  return (
    useDashboardPart(({ marketplaces }) => marketplaces.map(({ marketplace }) => marketplace))
      .data ?? []
  );
}

/** Returns the time of the oldest offer sync of `marketplace`, or of all marketplaces. */
export function useOffersSyncedAtMs(marketplace: Marketplace | undefined): number | undefined {
  return useDashboardPart(({ marketplaces }) => {
    const times = marketplaces
      .filter((entry) => !marketplace || entry.marketplace === marketplace)
      .flatMap(({ offers }) => offers?.syncedAtMs ?? []);
    return times.length > 0 ? Math.min(...times) : undefined;
  }).data;
}
