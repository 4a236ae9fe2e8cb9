import { randomUUID } from 'node:crypto';
import { AppError } from '@shelfgrade/core/errors';
import { FieldValue } from 'firebase-admin/firestore';
import { getUserReference, runUserTransaction } from '../account/userStore';
import { deleteBasesWithoutAdditions } from '../checks/auditBases';
import type { UserContext } from '../dependencies';
import { getProposalCollection } from '../proposals/proposalStore';
import { deleteWatchdogData } from '../watchdog/sellerHooks';
import { getConsentReference, hashNonce, parseConsent } from './consentStore';
import {
  deleteSyncedDocuments,
  getLinkReference,
  getLinkRegion,
  parseStoredLink,
  type StoredLink,
} from './linkStore';
import { enqueueSync } from './syncStatus';

/** Deletes what other features derived from a seller account that is no longer linked. */
async function deleteDerivedData(context: UserContext): Promise<void> {
  await deleteWatchdogData(context);
  await deleteBasesWithoutAdditions(context);
  await context.firestore.recursiveDelete(getProposalCollection(context));
}

/** Turns the user's pending grant into their link. Repeating the same `activationCode` is harmless. */
export async function activateLink(context: UserContext, activationCode: string): Promise<void> {
  const activationCodeHash = hashNonce(activationCode);
  const nowMs = context.getNowMs();
  const outcome = await runUserTransaction(context, async (transaction) => {
    const previousLink = parseStoredLink(await transaction.get(getLinkReference(context)));
    if (previousLink?.activationCodeHash === activationCodeHash) {
      return 'unchanged';
    }
    const consent = parseConsent(await transaction.get(getConsentReference(context)));
    if (consent?.grant?.activationCodeHash !== activationCodeHash || nowMs > consent.expiresAtMs) {
      throw new AppError('consentExpired');
    }
    const isSameSeller = previousLink?.sellerId === consent.grant.sellerId;
    const link: StoredLink = {
      ...consent.grant,
      id: isSameSeller ? previousLink.id : randomUUID(),
      status: 'linked',
      region: getLinkRegion(consent.grant.marketplaces),
      linkedAtMs: nowMs,
      sync: { status: 'pending', updatedAtMs: nowMs },
    };
    transaction.set(getLinkReference(context), link);
    transaction.update(getUserReference(context), { sellerLinkId: link.id });
    transaction.delete(getConsentReference(context));
    if (!previousLink || isSameSeller) {
      return 'activated';
    }
    deleteSyncedDocuments(context, transaction);
    return 'replaced';
  });
  if (outcome === 'replaced') {
    await deleteDerivedData(context);
  }
  if (outcome !== 'unchanged') {
    await enqueueSync(context);
  }
}

/** Erases the token and the synced data. Amazon has no operation that revokes the grant itself. */
export async function deleteLink(context: UserContext): Promise<void> {
  await runUserTransaction(context, (transaction) => {
    transaction.update(getUserReference(context), { sellerLinkId: FieldValue.delete() });
    transaction.delete(getLinkReference(context));
    transaction.delete(getConsentReference(context));
    deleteSyncedDocuments(context, transaction);
  });
  await deleteDerivedData(context);
}
