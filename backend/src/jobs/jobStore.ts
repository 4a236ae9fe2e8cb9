import { AppError } from '@shelfgrade/core/errors';
import {
  applyJobTimeout,
  jobSchema,
  type Job,
  type JobContract,
  type JobKind,
} from '@shelfgrade/core/jobs';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection } from '../account/userStore';
import { deleteJobAlert } from '../alerts/jobAlerts';
import type { UserContext } from '../dependencies';

/** Firestore limits a document to 1 MiB. */
const MAX_PAYLOAD_BYTES = 1_000_000;
const IMAGE_JOB_KINDS: JobKind[] = ['imageStudio', 'photoListing'];

/**
 * Each worker is triggered by its own collection of small documents. An input cannot be the trigger:
 * the event holds the document, and Eventarc delivers none above 512 KB.
 */
export const TEXT_TRIGGER_COLLECTION = 'textJobTriggers';
export const IMAGE_TRIGGER_COLLECTION = 'imageJobTriggers';

export function getJobCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'jobs');
}

export function getTriggerReference(context: UserContext, job: Job): DocumentReference {
  const collectionId = IMAGE_JOB_KINDS.includes(job.kind)
    ? IMAGE_TRIGGER_COLLECTION
    : TEXT_TRIGGER_COLLECTION;
  return getUserCollection(context, collectionId).doc(job.id);
}

export function getInputReference(context: UserContext, job: Job): DocumentReference {
  return getUserCollection(context, 'jobInputs').doc(job.id);
}

export function getOutputReference(context: UserContext, jobId: string): DocumentReference {
  return getUserCollection(context, 'jobOutputs').doc(jobId);
}

/** Payloads are stored as JSON text, because Firestore rejects nested arrays. */
export function serializePayload(payload: unknown): string {
  const json = JSON.stringify(payload);
  if (Buffer.byteLength(json) > MAX_PAYLOAD_BYTES) {
    throw new AppError('inputTooLarge');
  }
  return json;
}

export async function readPayload(reference: DocumentReference): Promise<unknown> {
  const snapshot = await reference.get();
  if (!snapshot.exists) {
    throw new AppError('notFound');
  }
  return JSON.parse(z.string().parse(snapshot.get('json')));
}

export function getExpiry(snapshot: DocumentSnapshot): Timestamp | undefined {
  return z.instanceof(Timestamp).optional().parse(snapshot.get('expiresAt'));
}

/** Returns undefined for an expired job too: Firestore's TTL deletion can lag by a day. */
export function parseJob(snapshot: DocumentSnapshot, nowMs: number): Job | undefined {
  const expiresAtMs = getExpiry(snapshot)?.toMillis() ?? Infinity;
  if (!snapshot.exists || expiresAtMs <= nowMs) {
    return undefined;
  }
  return applyJobTimeout(jobSchema.parse(snapshot.data()), nowMs);
}

export async function getJob(context: UserContext, jobId: string): Promise<Job> {
  const job = parseJob(await getJobCollection(context).doc(jobId).get(), context.getNowMs());
  if (!job) {
    throw new AppError('notFound');
  }
  return job;
}

/** Throws `notFound` unless the user has a done job `jobId` of the contract's kind. */
export async function getJobOutput<Output>(
  context: UserContext,
  contract: JobContract<unknown, Output>,
  jobId: string,
): Promise<Output> {
  const [job, output] = await Promise.all([
    getJob(context, jobId),
    readPayload(getOutputReference(context, jobId)),
  ]);
  if (job.kind !== contract.kind) {
    throw new AppError('notFound');
  }
  return contract.outputSchema.parse(output);
}

export type JobCursor = Pick<Job, 'createdAtMs' | 'id'>;

/** Returns one page of the user's jobs, newest first. */
export async function listJobs(
  context: UserContext,
  { kinds, pageSize, cursor }: { kinds: JobKind[]; pageSize: number; cursor?: JobCursor | null },
): Promise<{ jobs: Job[]; nextCursor: JobCursor | null }> {
  const query = getJobCollection(context)
    .where('kind', 'in', kinds)
    .orderBy('createdAtMs', 'desc')
    .orderBy('id', 'desc')
    .limit(pageSize);
  const { docs } = await (cursor ? query.startAfter(cursor.createdAtMs, cursor.id) : query).get();
  const lastJob = jobSchema.optional().parse(docs[pageSize - 1]?.data());
  return {
    jobs: docs.flatMap((snapshot) => parseJob(snapshot, context.getNowMs()) ?? []),
    nextCursor: lastJob ? { createdAtMs: lastJob.createdAtMs, id: lastJob.id } : null,
  };
}

export function deleteJob(context: UserContext, transaction: Transaction, job: Job): void {
  transaction.delete(getJobCollection(context).doc(job.id));
  transaction.delete(getTriggerReference(context, job));
  transaction.delete(getInputReference(context, job));
  transaction.delete(getOutputReference(context, job.id));
  deleteJobAlert(context, transaction, job.id);
}
