import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { HOUR_MS } from '@shelfgrade/core/time';
import { z } from 'zod';
import { getUserCollection } from '../account/userStore';
import type { UserContext } from '../dependencies';

const OUTAGE_THRESHOLD_MS = HOUR_MS;

const watchStateSchema = z.object({
  /** The link that the last run used, and when the first run on that link started. */
  sellerLinkId: z.string(),
  startedAtMs: z.number(),
  lease: z.object({ id: z.string(), expiresAtMs: z.number() }).optional(),
  /** When the last finished run started. */
  lastRunAtMs: z.number().optional(),
  /** When the last run with a successful read finished. */
  checkedAtMs: z.number().optional(),
  /** True when a read of that run failed. */
  isPartial: z.boolean().optional(),
  isOutageNotified: z.boolean().optional(),
  /** Where the next run resumes the rotation over marketplaces and over Buy Box reads. */
  cursor: z.object({ marketplaceIndex: z.number(), productIndex: z.number() }),
});
export type WatchState = z.infer<typeof watchStateSchema>;

export function getWatchdogCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'watchdog');
}

export function getWatchStateReference(context: UserContext): DocumentReference {
  return getWatchdogCollection(context).doc('state');
}

/** Returns undefined before the first run. */
export function parseWatchState(snapshot: DocumentSnapshot): WatchState | undefined {
  return watchStateSchema.optional().parse(snapshot.data());
}

export function hasOutage(state: WatchState, nowMs: number): boolean {
  return nowMs - Math.max(state.checkedAtMs ?? 0, state.startedAtMs) >= OUTAGE_THRESHOLD_MS;
}
