import { listingCheckContract } from '@shelfgrade/core/checks';
import type { ProductId } from '@shelfgrade/core/product-id';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApiClient } from '../../context/ApiContext';
import { useCreateJob } from '../jobs/useCreateJob';
import { getCheckEditorRoute } from './editorRoutes';

/** Checks the offer most worth fixing after a product and opens its editor; with none, the offer list. */
export function useCheckNextOffer(): UseMutationResult<void, unknown, ProductId> {
  const apiClient = useApiClient();
  const createCheck = useCreateJob(listingCheckContract, (job) =>
    router.dismissTo(getCheckEditorRoute(job)),
  );
  return useMutation({
    mutationFn: async (product: ProductId) => {
      const offer = await apiClient.getNextOfferToFix.query(product);
      if (offer?.asin) {
        await createCheck.mutateAsync({
          source: 'amazon',
          product: { asin: offer.asin, marketplace: offer.marketplace },
        });
      } else {
        router.dismissTo('/offers');
      }
    },
  });
}
