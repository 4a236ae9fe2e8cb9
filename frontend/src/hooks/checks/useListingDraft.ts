import { listingDraftSchema, type ListingDraft } from '@shelfgrade/core/checks';
import { z } from 'zod';
import { useDraft } from '../common/useDraft';

const productKeySchema = z.string();

export const LISTING_DRAFT_PREFIX = 'listing/';

/** The product whose draft was edited last. */
export function useLastDraftKey(): ReturnType<typeof useDraft<string>> {
  return useDraft('lastListingDraftKey', productKeySchema);
}

/** The editor's draft of one product, which stays on the device until sign-out. */
export function useListingDraft(productKey: string): ReturnType<typeof useDraft<ListingDraft>> {
  const [draft, setDraft] = useDraft(LISTING_DRAFT_PREFIX + productKey, listingDraftSchema);
  const [lastDraftKey, setLastDraftKey] = useLastDraftKey();
  return [
    draft,
    (nextDraft) => {
      setDraft(nextDraft);
      if (nextDraft && lastDraftKey !== productKey) {
        setLastDraftKey(productKey);
      }
    },
  ];
}
