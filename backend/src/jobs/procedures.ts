import { AppError } from '@shelfgrade/core/errors';
import { documentIdSchema } from '@shelfgrade/core/ids';
import { JOB_KINDS, jobKindSchema } from '@shelfgrade/core/jobs';
import { z } from 'zod';
import { runUserTransaction } from '../account/userStore';
import { deleteJobAlert } from '../alerts/jobAlerts';
import { procedure } from '../api/trpc';
import { createJob } from './createJob';
import { getJobHandler } from './jobHandlers';
import {
  getInputReference,
  getJob,
  getJobCollection,
  getOutputReference,
  listJobs,
  readPayload,
} from './jobStore';

const jobIdSchema = z.strictObject({ jobId: documentIdSchema });

export const jobProcedures = {
  // The handler of `kind` validates `input` with its own strict schema.
  createJob: procedure
    .input(z.strictObject({ requestId: z.uuid(), kind: jobKindSchema, input: z.unknown() }))
    .mutation(({ ctx, input }) => createJob(ctx, getJobHandler(input.kind), input)),

  retryJob: procedure
    .input(jobIdSchema.extend({ requestId: z.uuid() }))
    .mutation(async ({ ctx, input }) => {
      const job = await getJob(ctx, input.jobId);
      if (job.status !== 'failed') {
        throw new AppError('invalidInput');
      }
      const storedInput = await readPayload(getInputReference(ctx, job));
      return createJob(ctx, getJobHandler(job.kind), {
        requestId: input.requestId,
        input: storedInput,
      });
    }),

  getJob: procedure.input(jobIdSchema).query(async ({ ctx, input }) => {
    const job = await getJob(ctx, input.jobId);
    const output =
      job.status === 'done' ? await readPayload(getOutputReference(ctx, job.id)) : null;
    return { job, output };
  }),

  listJobs: procedure
    .input(
      z.strictObject({
        kinds: z.array(jobKindSchema).min(1).max(JOB_KINDS.length),
        pageSize: z.int().min(1).max(50).default(20),
        cursor: z.strictObject({ createdAtMs: z.number(), id: documentIdSchema }).nullish(),
        // react-query's infinite queries add this field.
        direction: z.literal('forward').optional(),
      }),
    )
    .query(({ ctx, input }) => listJobs(ctx, input)),

  markJobSeen: procedure.input(jobIdSchema).mutation(async ({ ctx, input }) => {
    const job = await getJob(ctx, input.jobId);
    await runUserTransaction(ctx, (transaction) => {
      transaction.update(getJobCollection(ctx).doc(job.id), { isSeen: true });
      deleteJobAlert(ctx, transaction, job.id);
    });
  }),
};
