import { AppError } from '@shelfgrade/core/errors';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { getConsentExpiryMs } from '@shelfgrade/core/seller';
import { DAY_MS } from '@shelfgrade/core/time';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { runUserTransaction } from '../account/userStore';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import type { SellerAccess } from '../adapters/amazon/sellerAccess';
import type { Dependencies, UserContext } from '../dependencies';
import { handleSellerLinkLost } from '../watchdog/sellerHooks';
import {
  expireSyncedDocuments,
  findStoredLink,
  getLinkReference,
  getOwnerUid,
  LINK_COLLECTION,
  parseStoredLink,
} from './linkStore';
import { decryptToken } from './tokenEncryption';

/** Amazon's year starts on its consent page, which is earlier than `linkedAtMs`. */
const EXPIRY_TOLERANCE_MS = DAY_MS;

/** A linked user. `runUserTransaction` refuses this context once the link is replaced or removed. */
export interface SellerContext extends UserContext {
  sellerLinkId: string;
  access: SellerAccess;
  marketplaces: Marketplace[];
}

/** Amazon answers `invalid_grant` for both causes, so the age of the consent tells them apart. */
function markLinkLost(context: UserContext, rejectedToken: Buffer): Promise<void> {
  const reference = getLinkReference(context);
  return runUserTransaction(context, async (transaction, user) => {
    const link = parseStoredLink(await transaction.get(reference));
    // A request that was in flight during a renewal says nothing about the new token.
    if (!link?.encryptedRefreshToken?.equals(rejectedToken)) {
      return;
    }
    await expireSyncedDocuments(context, transaction);
    const isExpired = context.getNowMs() >= getConsentExpiryMs(link) - EXPIRY_TOLERANCE_MS;
    transaction.update(reference, {
      status: isExpired ? 'expired' : 'revoked',
      encryptedRefreshToken: FieldValue.delete(),
    });
    handleSellerLinkLost(context, transaction, user);
  });
}

async function readSellerContext(
  context: UserContext,
): Promise<SellerContext | 'sellerLinkRequired' | 'sellerLinkExpired'> {
  const link = await findStoredLink(context);
  if (!link?.encryptedRefreshToken) {
    return link ? 'sellerLinkExpired' : 'sellerLinkRequired';
  }
  const { id, sellerId, marketplaces, encryptedRefreshToken } = link;
  return {
    ...context,
    sellerLinkId: id,
    marketplaces,
    access: {
      sellerId,
      refreshToken: decryptToken(context, encryptedRefreshToken),
      onInvalidGrant: () => markLinkLost(context, encryptedRefreshToken),
    },
  };
}

/** Returns undefined unless the user's link has the status `linked`. */
export async function findSellerContext(context: UserContext): Promise<SellerContext | undefined> {
  const result = await readSellerContext(context);
  return typeof result === 'string' ? undefined : result;
}

/** Throws `sellerLinkRequired` without a link and `sellerLinkExpired` for one that has ended. */
export async function getSellerContext(context: UserContext): Promise<SellerContext> {
  const result = await readSellerContext(context);
  if (typeof result === 'string') {
    throw new AppError(result);
  }
  return result;
}

export async function listLinkedSellerUids({ firestore }: Dependencies): Promise<string[]> {
  const { docs } = await firestore
    .collectionGroup(LINK_COLLECTION)
    .where('status', '==', 'linked')
    .select()
    .get();
  return docs.map(({ ref }) => getOwnerUid(ref));
}

function findOperatorAccess({ configuration }: Dependencies): AmazonAccess | undefined {
  const refreshToken = configuration.operatorRefreshToken;
  if (!refreshToken) {
    return undefined;
  }
  return {
    refreshToken,
    onInvalidGrant: () => {
      logger.error('Amazon rejected operatorRefreshToken');
      throw new AppError('amazonUnavailable');
    },
  };
}

/** Returns the grant for catalogue calls: the seller's own, else the operator's, else undefined. */
export async function findCatalogAccess(context: UserContext): Promise<AmazonAccess | undefined> {
  return (await findSellerContext(context))?.access ?? findOperatorAccess(context);
}
