import {
  getProductKey,
  listingDraftSchema,
  openDraft,
  type DraftSource,
} from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { router } from 'expo-router';
import { useSession } from '../../context/SessionContext';
import { getEditorRoute, getListingDraftName } from './useListingDraft';

interface EditorOptions extends Partial<Omit<DraftSource, 'listing'>> {
  productKey?: string;
}

/** Returns the function that opens `listing` in the editor, with the seller's earlier edits of it. */
export function useOpenListingEditor(): (listing: Listing, options?: EditorOptions) => void {
  const { draftStore } = useSession();
  return (listing, { productKey = getProductKey(listing), context = {}, check } = {}) => {
    const { jsonByName, setJson } = draftStore.getState();
    const name = getListingDraftName(productKey);
    const storedDraft = listingDraftSchema.safeParse(JSON.parse(jsonByName[name] ?? 'null')).data;
    setJson(name, JSON.stringify(openDraft({ listing, context, check }, storedDraft)));
    router.push(getEditorRoute(productKey));
  };
}
