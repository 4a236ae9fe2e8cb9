import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { MINUTE_MS } from '@shelfgrade/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';

export type BarcodeMatch = ApiOutputs['lookUpBarcode'][number];

/** Looks a valid code up once; a repeated scan within ten minutes uses the same answer. */
export function useBarcodeLookup(
  code: string,
  marketplace: Marketplace,
): UseQueryResult<BarcodeMatch[], unknown> {
  return useQuery(
    useApi().lookUpBarcode.queryOptions(
      { code, marketplace },
      { staleTime: ({ state }) => (state.data ? 'static' : 0), gcTime: 10 * MINUTE_MS },
    ),
  );
}
