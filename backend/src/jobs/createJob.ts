import { AppError } from '@shelfgrade/core/errors';
import { JOB_TIMEOUT_MS, type Job } from '@shelfgrade/core/jobs';
import { MAX_DAILY_JOB_COUNT, MAX_RUNNING_JOB_COUNT } from '@shelfgrade/core/limits';
import { DAY_MS } from '@shelfgrade/core/time';
import { runUserTransaction } from '../account/userStore';
import { getUsageReference, parseDailyUsage } from '../api/quotas';
import type { UserContext } from '../dependencies';
import type { JobHandler } from './defineJobHandler';
import {
  getInputReference,
  getJobCollection,
  getTriggerReference,
  parseJob,
  serializePayload,
} from './jobStore';

const MAX_SUBJECT_LENGTH = 120;

export function truncateSubject(subject: string): string {
  return [...subject.trim()].slice(0, MAX_SUBJECT_LENGTH).join('');
}

/** Queues a job whose ID is `requestId`, so that a repeated request creates one job. */
export function createJob(
  context: UserContext,
  handler: JobHandler,
  request: { requestId: string; input: unknown },
): Promise<Job> {
  const { input, subject } = handler.prepareInput(request.input);
  const json = serializePayload(input);
  const nowMs = context.getNowMs();
  const expiresAt = handler.retentionDays
    ? new Date(nowMs + handler.retentionDays * DAY_MS)
    : undefined;
  const jobReference = getJobCollection(context).doc(request.requestId);
  const usageReference = getUsageReference(context, 'jobs');
  const runningJobsQuery = getJobCollection(context)
    .where('status', 'in', ['queued', 'running'])
    .where('createdAtMs', '>=', nowMs - JOB_TIMEOUT_MS);

  return runUserTransaction(context, async (transaction) => {
    const [jobSnapshot, usageSnapshot, runningJobs] = await Promise.all([
      transaction.get(jobReference),
      transaction.get(usageReference),
      transaction.get(runningJobsQuery),
    ]);
    const existingJob = parseJob(jobSnapshot, nowMs);
    if (existingJob) {
      return existingJob;
    }
    const usage = parseDailyUsage(usageSnapshot, nowMs);
    if (usage.count >= MAX_DAILY_JOB_COUNT) {
      throw new AppError('dailyJobLimitReached', { limit: MAX_DAILY_JOB_COUNT });
    }
    if (runningJobs.size >= MAX_RUNNING_JOB_COUNT) {
      throw new AppError('tooManyRunningJobs', { limit: MAX_RUNNING_JOB_COUNT });
    }
    const job: Job = {
      id: request.requestId,
      kind: handler.kind,
      status: 'queued',
      subject: truncateSubject(subject),
      createdAtMs: nowMs,
      isSeen: false,
      isReported: false,
    };
    transaction.set(usageReference, { ...usage, count: usage.count + 1 });
    transaction.create(jobReference, { ...job, expiresAt });
    transaction.create(getInputReference(context, job), { json, expiresAt });
    transaction.create(getTriggerReference(context, job), {
      expiresAt: new Date(nowMs + JOB_TIMEOUT_MS),
    });
    return job;
  });
}
