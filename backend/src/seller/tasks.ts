import { hasErrorCode } from '@shelfgrade/core/errors';
import { documentIdSchema } from '@shelfgrade/core/ids';
import { z } from 'zod';
import type { Tasks } from '../adapters/taskQueue';
import { getSellerContext, type SellerContext } from './access';
import { checkSellerOffers } from './offerChecks';
import { syncSeller } from './sync';

const payloadSchema = z.object({ uid: documentIdSchema });

/** The task ends without an error, and so without a retry, once the link or the account is gone. */
function createSellerTask(run: (context: SellerContext) => Promise<void>): Tasks[string] {
  return async (dependencies, payload) => {
    try {
      await run(await getSellerContext({ ...dependencies, ...payloadSchema.parse(payload) }));
    } catch (error) {
      if (!hasErrorCode(error, 'sellerLinkRequired', 'sellerLinkExpired', 'signedOut')) {
        throw error;
      }
    }
  };
}

export const runSyncTask = createSellerTask(syncSeller);
export const runOfferCheckTask = createSellerTask(checkSellerOffers);

export const SELLER_TASKS: Tasks = {
  syncSeller: runSyncTask,
  checkSellerOffers: runOfferCheckTask,
};
