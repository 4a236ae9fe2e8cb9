import { listingCheckContract } from '@shelfgrade/core/checks';
import type { Offer } from '@shelfgrade/core/seller';
import { useState } from 'react';
import { showToast } from '../../store/toastStore';
import { useErrorMessage } from '../common/useErrorMessage';
import { useCreateJob } from '../jobs/useCreateJob';

export type OfferIdentity = Pick<Offer, 'asin' | 'marketplace'>;

/** Opens a check above the current screen, so that Back returns to the list. */
export function useOpenOfferCheck(): {
  openCheck: (offer: OfferIdentity) => void;
  pendingOffer?: OfferIdentity;
} {
  const getErrorMessage = useErrorMessage();
  const createJob = useCreateJob(listingCheckContract);
  const [requestedOffer, setRequestedOffer] = useState<OfferIdentity>();
  return {
    pendingOffer: createJob.isPending ? requestedOffer : undefined,
    openCheck: (offer) => {
      const { asin, marketplace } = offer;
      if (asin && !createJob.isPending) {
        setRequestedOffer(offer);
        createJob.mutate(
          { source: 'amazon', product: { asin, marketplace } },
          { onError: (error) => showToast(getErrorMessage(error)) },
        );
      }
    },
  };
}
