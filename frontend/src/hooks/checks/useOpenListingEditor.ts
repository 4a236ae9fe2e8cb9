import {
  getProductKey,
  hasEdits,
  listingDraftSchema,
  openDraft,
  type DraftSource,
  type ListingDraft,
} from '@shelfgrade/core/checks';
import type { Listing } from '@shelfgrade/core/listing';
import { router } from 'expo-router';
import { useSession } from '../../context/SessionContext';
import { getEditorRoute } from './editorRoutes';
import { LISTING_DRAFT_PREFIX } from './useListingDraft';

interface EditorOptions extends Partial<Omit<DraftSource, 'listing'>> {
  productKey?: string;
}

function parseDraft(json: string | undefined): ListingDraft | undefined {
  return json === undefined ? undefined : listingDraftSchema.safeParse(JSON.parse(json)).data;
}

/** Returns the function that opens `listing` in the editor, with the seller's earlier edits of it. */
export function useOpenListingEditor(): (listing: Listing, options?: EditorOptions) => void {
  const { draftStore } = useSession();
  return (listing, { productKey = getProductKey(listing), context = {}, ...source } = {}) => {
    const { jsonByName, setJson } = draftStore.getState();
    const name = LISTING_DRAFT_PREFIX + productKey;
    // Without this, every listing that was ever opened would stay in the device's storage.
    for (const otherName of Object.keys(jsonByName).filter(
      (key) => key !== name && key.startsWith(LISTING_DRAFT_PREFIX),
    )) {
      const otherDraft = parseDraft(jsonByName[otherName]);
      if (otherDraft && !hasEdits(otherDraft)) {
        setJson(otherName, undefined);
      }
    }
    setJson(
      name,
      JSON.stringify(openDraft({ ...source, listing, context }, parseDraft(jsonByName[name]))),
    );
    router.push(getEditorRoute(productKey));
  };
}
