import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import type { ApiInputs, ApiOutputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** Returns the seller's synced offer; undefined without a SKU, while it loads and when unknown. */
export function useCalculatorOffer({
  sku,
  marketplace,
}: Partial<ApiInputs['getCalculatorOffer']>):
  NonNullable<ApiOutputs['getCalculatorOffer']> | undefined {
  const input = sku && marketplace ? { sku, marketplace } : skipToken;
  return (
    useQuery(useApi().getCalculatorOffer.queryOptions(input, { meta: PERSISTED_QUERY })).data ??
    undefined
  );
}
