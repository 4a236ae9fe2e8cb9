import { AppError, hasErrorCode, type Failure } from '@shelfgrade/core/errors';
import type { Job } from '@shelfgrade/core/jobs';
import * as logger from 'firebase-functions/logger';
import { runUserTransaction, type User } from '../account/userStore';
import { raiseJobAlert } from '../alerts/jobAlerts';
import type { UserContext } from '../dependencies';
import { truncateSubject } from './createJob';
import type { JobResult } from './defineJobHandler';
import { getJobHandler } from './jobHandlers';
import {
  getExpiry,
  getInputReference,
  getJobCollection,
  getOutputReference,
  parseJob,
  readPayload,
  serializePayload,
} from './jobStore';

type JobOutcome =
  | { status: 'done'; result: JobResult<unknown>; json: string }
  | { status: 'failed'; failure: Failure };

/** Claims and runs a queued job. A second delivery of the same trigger does nothing. */
export async function runJob(context: UserContext, jobId: string): Promise<void> {
  try {
    const claim = await claimJob(context, jobId);
    if (!claim) {
      return;
    }
    const outcome = await runHandler(context, claim.job, claim.user);
    const isStored = await finishJob(context, jobId, outcome);
    if (isStored && outcome.status === 'done') {
      await outcome.result.onStored?.();
    }
  } catch (error) {
    // `signedOut` means that the account was deleted while the job ran.
    if (!hasErrorCode(error, 'signedOut')) {
      throw error;
    }
  }
}

function claimJob(
  context: UserContext,
  jobId: string,
): Promise<{ job: Job; user: User } | undefined> {
  const reference = getJobCollection(context).doc(jobId);
  return runUserTransaction(context, async (transaction, user) => {
    const job = parseJob(await transaction.get(reference), context.getNowMs());
    if (job?.status !== 'queued') {
      return undefined;
    }
    transaction.update(reference, { status: 'running' });
    return { job, user };
  });
}

async function runHandler(context: UserContext, job: Job, user: User): Promise<JobOutcome> {
  const reportStage = (stage: string): Promise<void> =>
    runUserTransaction(context, (transaction) => {
      transaction.update(getJobCollection(context).doc(job.id), { stage });
    });
  try {
    const input = await readPayload(getInputReference(context, job));
    const result = await getJobHandler(job.kind).run(
      { ...context, jobId: job.id, user, reportStage },
      input,
    );
    return { status: 'done', result, json: serializePayload(result.output) };
  } catch (error) {
    if (error instanceof AppError) {
      return { status: 'failed', failure: error.failure };
    }
    logger.error(`job ${job.id} of kind ${job.kind} failed`, error);
    return { status: 'failed', failure: { code: 'unexpected' } };
  }
}

/** Returns false, and stores nothing, when the job timed out or was deleted in the meantime. */
function finishJob(context: UserContext, jobId: string, outcome: JobOutcome): Promise<boolean> {
  const reference = getJobCollection(context).doc(jobId);
  return runUserTransaction(context, async (transaction, user) => {
    const finishedAtMs = context.getNowMs();
    const snapshot = await transaction.get(reference);
    const job = parseJob(snapshot, finishedAtMs);
    if (job?.status !== 'running') {
      return false;
    }
    if (outcome.status === 'failed') {
      transaction.update(reference, { status: 'failed', failure: outcome.failure, finishedAtMs });
      raiseJobAlert(context, transaction, user, { ...job, status: 'failed' });
      return true;
    }
    const subject = truncateSubject(outcome.result.subject ?? job.subject);
    transaction.update(reference, { status: 'done', subject, finishedAtMs });
    transaction.set(getOutputReference(context, jobId), {
      json: outcome.json,
      expiresAt: getExpiry(snapshot),
    });
    raiseJobAlert(context, transaction, user, { ...job, status: 'done', subject });
    outcome.result.writeRecords?.(transaction);
    return true;
  });
}
