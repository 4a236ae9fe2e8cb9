import { DAILY_AI_REQUEST_LIMITS } from '@shelfgrade/core/account';
import { AppError } from '@shelfgrade/core/errors';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';

const dailyUsageSchema = z.object({ date: z.string(), count: z.number() });
type DailyUsage = z.infer<typeof dailyUsageSchema>;

export function getUsageReference(
  context: UserContext,
  resource: 'ai' | 'jobs' | 'photos',
): DocumentReference {
  return getUserCollection(context, 'usage').doc(resource);
}

/** Days are UTC, so that a change of the account's time zone cannot reset a quota. */
export function parseDailyUsage(snapshot: DocumentSnapshot, nowMs: number): DailyUsage {
  const date = new Date(nowMs).toISOString().slice(0, 10);
  const usage = dailyUsageSchema.optional().parse(snapshot.data());
  return usage?.date === date ? usage : { date, count: 0 };
}

/** Counts `sendRequest` as one AI request unless it fails. Throws `aiQuotaExceeded` at the limit. */
export async function runWithAiQuota<Result>(
  context: UserContext,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  await addAiUsage(context, 1);
  try {
    return await sendRequest();
  } catch (error) {
    await addAiUsage(context, -1);
    throw error;
  }
}

function addAiUsage(context: UserContext, increment: 1 | -1): Promise<void> {
  const reference = getUsageReference(context, 'ai');
  return runUserTransaction(context, async (transaction, user) => {
    const usage = parseDailyUsage(await transaction.get(reference), context.getNowMs());
    const limit = DAILY_AI_REQUEST_LIMITS[user.planId];
    if (increment > 0 && usage.count >= limit) {
      throw new AppError('aiQuotaExceeded', { limit });
    }
    transaction.set(reference, { ...usage, count: Math.max(usage.count + increment, 0) });
  });
}
