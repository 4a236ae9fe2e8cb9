import { documentIdSchema } from '@shelfgrade/core/ids';
import type { Job } from '@shelfgrade/core/jobs';
import { MAX_RUNNING_JOB_COUNT } from '@shelfgrade/core/limits';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import type { UserContext } from '../dependencies';
import { listJobs } from '../jobs/jobStore';
import { deleteCheckedProduct, listCheckedProducts } from './checkedProducts';

const HISTORY_PAGE_SIZE = 20;

/** Returns the checks that are still running, or that failed after the seller left their screen. */
async function listPendingChecks(context: UserContext): Promise<Job[]> {
  const { jobs } = await listJobs(context, {
    kinds: ['listingCheck'],
    pageSize: MAX_RUNNING_JOB_COUNT,
  });
  return jobs.filter(({ status, isSeen }) => status !== 'done' && !isSeen);
}

export const checkProcedures = {
  listCheckHistory: procedure
    .input(
      z.strictObject({
        cursor: z.strictObject({ checkedAtMs: z.number(), productKey: documentIdSchema }).nullish(),
        // react-query's infinite queries add this field.
        direction: z.literal('forward').optional(),
      }),
    )
    .query(async ({ ctx, input: { cursor } }) => {
      // Jobs are read first, so that a check that finishes in between is in at least one list.
      const pendingJobs = cursor ? [] : await listPendingChecks(ctx);
      return {
        ...(await listCheckedProducts(ctx, { pageSize: HISTORY_PAGE_SIZE, cursor })),
        pendingJobs,
      };
    }),

  deleteCheckedProduct: procedure
    .input(z.strictObject({ productKey: documentIdSchema }))
    .mutation(({ ctx, input }) => deleteCheckedProduct(ctx, input.productKey)),
};
