import type { Listing } from '@shelfgrade/core/listing';
import { containsEdit } from '@shelfgrade/core/proposals';
import { runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import { getProposalCollection, parseStoredProposal } from './proposalStore';

/** Marks each submitted change as live, and each submitted revert as reverted, once `listings` show it. */
export async function markProposalsLive(
  context: UserContext,
  listings: { sku: string; listing: Listing }[],
): Promise<void> {
  const pendingQuery = getProposalCollection(context).where('status', 'in', [
    'submitted',
    'revertSubmitted',
  ]);
  if ((await pendingQuery.limit(1).get()).empty) {
    return;
  }
  await runUserTransaction(context, async (transaction) => {
    for (const snapshot of (await transaction.get(pendingQuery)).docs) {
      const { sku, marketplace, status, before, after } = parseStoredProposal(snapshot);
      const listing = listings.find(
        (entry) => entry.sku === sku && entry.listing.marketplace === marketplace,
      )?.listing;
      const isRevert = status === 'revertSubmitted';
      if (listing && containsEdit(listing, isRevert ? before : after)) {
        transaction.update(snapshot.ref, { status: isRevert ? 'reverted' : 'live' });
      }
    }
  });
}
