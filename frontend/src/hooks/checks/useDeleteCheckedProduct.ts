import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApiClient } from '../../context/ApiContext';
import { useListingDraft } from './useListingDraft';

/** Removes a product's checks and its draft, then returns to the history. */
export function useDeleteCheckedProduct(
  productKey: string,
): UseMutationResult<void, unknown, void> {
  const apiClient = useApiClient();
  const [, setDraft] = useListingDraft(productKey);
  return useMutation({
    mutationFn: () => apiClient.deleteCheckedProduct.mutate({ productKey }),
    onSuccess: () => {
      setDraft(undefined);
      router.dismissTo('/check');
    },
  });
}
