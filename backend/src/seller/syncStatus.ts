import { MINUTE_MS } from '@shelfgrade/core/time';
import * as logger from 'firebase-functions/logger';
import { runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import type { SellerContext } from './access';
import { getLinkReference, parseStoredLink, type StoredLink } from './linkStore';

/** The longest timeout that a task function may have. */
export const SYNC_TIMEOUT_MS = 30 * MINUTE_MS;

export type SyncStatus = StoredLink['sync']['status'];

/** A sync that is still pending after SYNC_TIMEOUT_MS lost its worker. */
export function getSyncStatus({ sync }: StoredLink, nowMs: number): SyncStatus {
  return sync.status === 'pending' && nowMs - sync.updatedAtMs > SYNC_TIMEOUT_MS
    ? 'failed'
    : sync.status;
}

export function setSyncStatus(context: UserContext, status: SyncStatus): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.update(getLinkReference(context), {
      sync: { status, updatedAtMs: context.getNowMs() },
    });
  });
}

/** A failure of the queue is stored as a failed sync, which Home offers to retry. */
export async function enqueueSync(context: UserContext): Promise<void> {
  try {
    await context.taskQueue.enqueueTask('syncSeller', { uid: context.uid });
  } catch (error) {
    logger.error('enqueueing syncSeller failed', error);
    await setSyncStatus(context, 'failed');
  }
}

/** Enqueues a sync only while the last one counts as failed, so repeated taps start one. */
export async function retrySync(context: SellerContext): Promise<void> {
  const nowMs = context.getNowMs();
  const isRetried = await runUserTransaction(context, async (transaction) => {
    const link = parseStoredLink(await transaction.get(getLinkReference(context)));
    if (!link || getSyncStatus(link, nowMs) !== 'failed') {
      return false;
    }
    transaction.update(getLinkReference(context), {
      sync: { status: 'pending', updatedAtMs: nowMs },
    });
    return true;
  });
  if (isRetried) {
    await enqueueSync(context);
  }
}
