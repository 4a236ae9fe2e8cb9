import { HOUR_MS, MINUTE_MS } from '@shelfgrade/core/time';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { PushResult } from '../adapters/push/pushClient';
import type { UserContext } from '../dependencies';
import { getOutbox, notificationSchema, type Notification } from './outbox';
import { getTokenReference } from './pushTokens';

export const RECEIPT_COLLECTION = 'pushReceipts';

/** Expo advises reading a receipt after 15 minutes, and keeps it for a day. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_RETENTION_MS = 24 * HOUR_MS;
/** With delays that double from a minute to an hour, retries go on for about a day. */
const MAX_FAILURE_COUNT = 30;

/** One push to one device, and the notifications that it stands for. */
const deliverySchema = z.object({ token: z.string(), notifications: z.array(notificationSchema) });
export type Delivery = z.infer<typeof deliverySchema>;

const pendingReceiptSchema = deliverySchema.extend({
  ticketId: z.string(),
  sentAtMs: z.number(),
  checkAtMs: z.number(),
});

/** Acts on a ticket or a receipt: awaits the receipt, removes a dead token or queues a retry. */
export function recordPushResult(
  context: UserContext,
  transaction: Transaction,
  { token, notifications }: Delivery,
  result: PushResult,
): void {
  const nowMs = context.getNowMs();
  switch (result.status) {
    case 'deadToken':
      transaction.delete(getTokenReference(context, token));
      return;
    case 'failed':
      for (const notification of notifications) {
        queueRetry(context, transaction, { ...notification, token });
      }
      return;
    case 'ok':
      if (result.ticketId) {
        const pendingReceipt: z.infer<typeof pendingReceiptSchema> = {
          token,
          notifications,
          ticketId: result.ticketId,
          sentAtMs: nowMs,
          checkAtMs: nowMs + RECEIPT_DELAY_MS,
        };
        transaction.create(getUserCollection(context, RECEIPT_COLLECTION).doc(), pendingReceipt);
      }
  }
}

function queueRetry(context: UserContext, transaction: Transaction, failed: Notification): void {
  if (failed.failureCount >= MAX_FAILURE_COUNT) {
    logger.error(
      `${failed.content.type} notification dropped at failureCount ${failed.failureCount}`,
    );
    return;
  }
  const delayMs = Math.min(2 ** failed.failureCount * MINUTE_MS, HOUR_MS);
  const retry: Notification = {
    ...failed,
    sendAtMs: context.getNowMs() + delayMs,
    isHeld: false,
    failureCount: failed.failureCount + 1,
  };
  transaction.create(getOutbox(context).doc(), retry);
}

/** Reads the user's due receipts. One that Expo does not have yet is read again later. */
export async function readDueReceipts(context: UserContext): Promise<void> {
  const nowMs = context.getNowMs();
  const dueQuery = getUserCollection(context, RECEIPT_COLLECTION).where('checkAtMs', '<=', nowMs);
  // Postponing the receipts first keeps a concurrent call from acting on them too.
  const pendingReceipts = await runUserTransaction(context, async (transaction) => {
    const { docs } = await transaction.get(dueQuery);
    for (const { ref } of docs) {
      transaction.update(ref, { checkAtMs: nowMs + RECEIPT_DELAY_MS });
    }
    return docs.map((snapshot) => ({
      reference: snapshot.ref,
      ...pendingReceiptSchema.parse(snapshot.data()),
    }));
  });
  const results = await context.push.getReceipts(pendingReceipts.map(({ ticketId }) => ticketId));

  await runUserTransaction(context, (transaction) => {
    for (const pendingReceipt of pendingReceipts) {
      const result = results.get(pendingReceipt.ticketId);
      if (result) {
        recordPushResult(context, transaction, pendingReceipt, result);
      }
      if (result || nowMs - pendingReceipt.sentAtMs > RECEIPT_RETENTION_MS) {
        transaction.delete(pendingReceipt.reference);
      }
    }
  });
}
