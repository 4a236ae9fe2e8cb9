import { z } from 'zod';
import { failureSchema } from '../errors';
import { MINUTE_MS } from '../time';

export const JOB_TIMEOUT_MS = 5 * MINUTE_MS;

export const JOB_KINDS = [
  'listingCheck',
  'listingRewrite',
  'reviewAnalysis',
  'reviewTopics',
  'buyerReply',
  'returnReducer',
  'marketCheck',
  'indexCheck',
  'shoppingAiCheck',
  'textCheck',
  'categoryCheck',
  'imageStudio',
  'photoListing',
] as const;
export const jobKindSchema = z.enum(JOB_KINDS);
export type JobKind = z.infer<typeof jobKindSchema>;

/** The input and output of one job kind, shared by the app and the worker. */
export interface JobContract<Input, Output> {
  kind: JobKind;
  inputSchema: z.ZodType<Input>;
  outputSchema: z.ZodType<Output>;
}

export const jobSchema = z.object({
  id: z.string(),
  kind: jobKindSchema,
  status: z.enum(['queued', 'running', 'done', 'failed']),
  /** Names the job in lists and notifications, such as a product title. May be empty. */
  subject: z.string(),
  /** The step that a running job reported last. */
  stage: z.string().optional(),
  failure: failureSchema.optional(),
  createdAtMs: z.number(),
  finishedAtMs: z.number().optional(),
  isSeen: z.boolean(),
  isReported: z.boolean(),
});
export type Job = z.infer<typeof jobSchema>;

export function isJobFinished(job: Job): boolean {
  return job.status === 'done' || job.status === 'failed';
}

/** Returns `job` as failed once it is unfinished after JOB_TIMEOUT_MS, even if its worker died. */
export function applyJobTimeout(job: Job, nowMs: number): Job {
  const deadlineMs = job.createdAtMs + JOB_TIMEOUT_MS;
  if (isJobFinished(job) || nowMs <= deadlineMs) {
    return job;
  }
  return { ...job, status: 'failed', failure: { code: 'jobTimedOut' }, finishedAtMs: deadlineMs };
}
