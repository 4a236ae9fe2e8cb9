import { createHash } from 'node:crypto';
import { AppError } from '@shelfgrade/core/errors';
import { MAX_DAILY_JOB_COUNT } from '@shelfgrade/core/limits';
import { PHOTO_RETENTION_DAYS } from '@shelfgrade/core/photos';
import { DAY_MS } from '@shelfgrade/core/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import { getUsageReference, parseDailyUsage } from '../api/quotas';
import type { UserContext } from '../dependencies';
import { getExpiry } from '../jobs/jobStore';
import { normalizePhoto } from './jpeg';

function getPhotoReference(context: UserContext, photoId: string): DocumentReference {
  return getUserCollection(context, 'photos').doc(photoId);
}

export function writePhoto(
  context: UserContext,
  transaction: Transaction,
  photoId: string,
  jpeg: Buffer,
): void {
  const expiresAt = new Date(context.getNowMs() + PHOTO_RETENTION_DAYS * DAY_MS);
  transaction.set(getPhotoReference(context, photoId), { jpeg, expiresAt });
}

/** Returns the JPEG bytes of the user's photo. Throws `notFound` once it has expired. */
export async function readPhoto(context: UserContext, photoId: string): Promise<Buffer> {
  const snapshot = await getPhotoReference(context, photoId).get();
  if ((getExpiry(snapshot)?.toMillis() ?? 0) <= context.getNowMs()) {
    throw new AppError('notFound');
  }
  return z.instanceof(Buffer).parse(snapshot.get('jpeg'));
}

/** Returns the photo's ID, which is the hash of `bytes`, so that a repeated upload stores one photo. */
export async function storeUploadedPhoto(context: UserContext, bytes: Buffer): Promise<string> {
  const jpeg = await normalizePhoto(bytes);
  const photoId = createHash('sha256').update(bytes).digest('hex');
  const usageReference = getUsageReference(context, 'photos');
  await runUserTransaction(context, async (transaction) => {
    const usage = parseDailyUsage(await transaction.get(usageReference), context.getNowMs());
    // Each upload serves a job, so the same daily limit applies.
    if (usage.count >= MAX_DAILY_JOB_COUNT) {
      throw new AppError('dailyPhotoLimitReached', { limit: MAX_DAILY_JOB_COUNT });
    }
    transaction.set(usageReference, { ...usage, count: usage.count + 1 });
    writePhoto(context, transaction, photoId, jpeg);
  });
  return photoId;
}
