import { LINK_COLLECTION } from '@shelfgrade/backend/src/seller/linkStore';
import { CONSENT_LIFETIME_MS } from '@shelfgrade/core/seller';
import { revokeGrants } from '../amazon/grants';
import type { StandInState } from '../state';

/** Amazon answers expiry and revocation alike, so expiry also makes the stored consent a year old. */
export async function expireGrants(state: StandInState, sellerId: string): Promise<void> {
  const { firestore, getNowMs } = state.getDependencies();
  const { docs } = await firestore
    .collectionGroup(LINK_COLLECTION)
    .where('sellerId', '==', sellerId)
    .get();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ linkedAtMs: getNowMs() - CONSENT_LIFETIME_MS })),
  );
  revokeGrants(state.grants, sellerId);
}
