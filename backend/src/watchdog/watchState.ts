import { HOUR_MS } from '@shelfgrade/core/time';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection } from '../account/userStore';
import type { UserContext } from '../dependencies';

const OUTAGE_THRESHOLD_MS = HOUR_MS;

/** The first item of each rotation that the last run had no time for. */
const watchCursorSchema = z.object({
  scanMarketplace: z.string().optional(),
  /** By marketplace. Firestore omits a map whose values are all undefined. */
  pageTokens: z.record(z.string(), z.string().optional()).default({}),
  priorityAsin: z.string().optional(),
  otherAsin: z.string().optional(),
});
export type WatchCursor = z.infer<typeof watchCursorSchema>;

const watchStateSchema = z.object({
  /** When the first run since linking or renewing started. Undefined while the link is lost. */
  watchedSinceMs: z.number().optional(),
  lease: z.object({ id: z.string(), expiresAtMs: z.number() }).optional(),
  /** When the last finished run started. */
  lastRunAtMs: z.number().optional(),
  /** When the last run with a successful read finished. */
  checkedAtMs: z.number().optional(),
  /** True when another read of that run failed. */
  isPartial: z.boolean().optional(),
  isOutageNotified: z.boolean().optional(),
  cursor: watchCursorSchema.optional(),
});
export type WatchState = z.infer<typeof watchStateSchema>;

export function getWatchdogCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'watchdog');
}

export function getWatchStateReference(context: UserContext): DocumentReference {
  return getWatchdogCollection(context).doc('state');
}

export function parseWatchState(snapshot: DocumentSnapshot): WatchState {
  return watchStateSchema.parse(snapshot.data() ?? {});
}

export function hasOutage({ checkedAtMs = 0, watchedSinceMs }: WatchState, nowMs: number): boolean {
  return (
    watchedSinceMs !== undefined &&
    nowMs - Math.max(checkedAtMs, watchedSinceMs) >= OUTAGE_THRESHOLD_MS
  );
}
