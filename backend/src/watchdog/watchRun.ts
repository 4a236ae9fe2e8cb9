import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '@shelfgrade/core/errors';
import type { Language } from '@shelfgrade/core/marketplaces';
import { MINUTE_MS } from '@shelfgrade/core/time';
import type { Transaction } from 'firebase-admin/firestore';
import { runUserTransaction, type User } from '../account/userStore';
import type { SellerContext } from '../seller/access';
import { getWatchStateReference, parseWatchState, type WatchState } from './watchState';

/** A run starts no Amazon call after this time. */
const RUN_DURATION_MS = 120_000;
/** The rest of a run is kept for the Buy Box of products without priority, so that they get a turn. */
const PRIORITY_DURATION_MS = 90_000;
/** Leaves time for the last call's retries and for storing the results. */
export const LEASE_DURATION_MS = 5 * MINUTE_MS;

export interface WatchRun extends SellerContext {
  leaseId: string;
  startedAtMs: number;
  priorityDeadlineMs: number;
  deadlineMs: number;
  /** The state that the previous run left. */
  state: WatchState;
  /** The language of Amazon's issue messages. */
  language: Language;
  failedReadCount: number;
}

/** Takes the seller's lease. Returns undefined while another run holds it, or if one has run since `scheduledAtMs`. */
export function startRun(
  context: SellerContext,
  scheduledAtMs = Infinity,
): Promise<WatchRun | undefined> {
  const reference = getWatchStateReference(context);
  return runUserTransaction(context, async (transaction, user) => {
    const nowMs = context.getNowMs();
    const storedState = parseWatchState(await transaction.get(reference));
    const state = { ...storedState, watchedSinceMs: storedState.watchedSinceMs ?? nowMs };
    if ((state.lease?.expiresAtMs ?? 0) > nowMs || (state.lastRunAtMs ?? 0) >= scheduledAtMs) {
      return undefined;
    }
    const lease = { id: randomUUID(), expiresAtMs: nowMs + LEASE_DURATION_MS };
    transaction.set(reference, { ...state, lease });
    return {
      ...context,
      leaseId: lease.id,
      startedAtMs: nowMs,
      priorityDeadlineMs: nowMs + PRIORITY_DURATION_MS,
      deadlineMs: nowMs + RUN_DURATION_MS,
      state,
      language: user.settings.locale,
      failedReadCount: 0,
    };
  });
}

/** Skips `update` once another run has taken the lease, because this run's readings are then outdated. */
export function runLeasedTransaction(
  run: WatchRun,
  update: (transaction: Transaction, user: User) => Promise<void>,
): Promise<void> {
  return runUserTransaction(run, async (transaction, user) => {
    const state = parseWatchState(await transaction.get(getWatchStateReference(run)));
    if (state.lease?.id === run.leaseId) {
      await update(transaction, user);
    }
  });
}

/** Returns undefined, meaning unknown, when Amazon fails or `deadlineMs` has passed. */
export async function attemptRead<Result>(
  run: WatchRun,
  deadlineMs: number,
  read: () => Promise<Result>,
): Promise<Result | undefined> {
  if (run.getNowMs() >= deadlineMs) {
    return undefined;
  }
  try {
    return await read();
  } catch (error) {
    if (!hasErrorCode(error, 'amazonUnavailable')) {
      throw error;
    }
    run.failedReadCount += 1;
    return undefined;
  }
}

/** Sorts `items` by key, starting at `cursor` and wrapping around. */
export function rotateFromCursor<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  cursor = '',
): Item[] {
  const isBeforeCursor = (item: Item): boolean => getKey(item).localeCompare(cursor) < 0;
  return [...items].sort(
    (first, second) =>
      Number(isBeforeCursor(first)) - Number(isBeforeCursor(second)) ||
      getKey(first).localeCompare(getKey(second)),
  );
}
