import { alertTypeSchema } from '@shelfgrade/core/account';
import { isNotificationTypeOn } from '@shelfgrade/core/notifications';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction, type User } from '../account/userStore';
import type { UserContext } from '../dependencies';

export const OUTBOX_COLLECTION = 'notifications';

const watchEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('started'), offerCount: z.number(), alertCount: z.number() }),
  z.object({ kind: z.literal('linkLost') }),
  z.object({ kind: z.literal('outage') }),
]);
export type WatchEvent = z.infer<typeof watchEventSchema>;

const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({ type: alertTypeSchema, alertId: z.string(), alertVersion: z.number() }),
  z.object({
    type: z.literal('watchStatus'),
    event: watchEventSchema,
    sellerLinkId: z.string().optional(),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z.object({
  content: notificationContentSchema,
  sendAtMs: z.number(),
  /** True while `sendAtMs` is the end of quiet hours. */
  isHeld: z.boolean(),
  failureCount: z.number(),
  /** Set on a retry, which goes only to the device that missed the notification. */
  token: z.string().optional(),
});
export type Notification = z.infer<typeof notificationSchema>;

export function getOutbox(context: UserContext): CollectionReference {
  return getUserCollection(context, OUTBOX_COLLECTION);
}

/** Adds a notification to the outbox, unless its type is off. It only writes. The sender applies quiet hours. */
export function queueNotification(
  context: UserContext,
  transaction: Transaction,
  { user, content, delayMs = 0 }: { user: User; content: NotificationContent; delayMs?: number },
): void {
  if (isNotificationTypeOn(user.settings, content.type)) {
    const notification: Notification = {
      content,
      sendAtMs: context.getNowMs() + delayMs,
      isHeld: false,
      failureCount: 0,
    };
    transaction.create(getOutbox(context).doc(), notification);
  }
}

export function queueWatchEvent(
  context: UserContext,
  transaction: Transaction,
  user: User,
  event: WatchEvent,
): void {
  queueNotification(context, transaction, {
    user,
    content: { type: 'watchStatus', event, sellerLinkId: user.sellerLinkId },
  });
}

/** Makes held notifications due, so that the sender applies changed quiet hours to them. */
export async function rescheduleHeldNotifications(context: UserContext): Promise<void> {
  await runUserTransaction(context, async (transaction) => {
    const { docs } = await transaction.get(getOutbox(context).where('isHeld', '==', true));
    for (const { ref } of docs) {
      transaction.update(ref, { sendAtMs: context.getNowMs(), isHeld: false });
    }
  });
}
