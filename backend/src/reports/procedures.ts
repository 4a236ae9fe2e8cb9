import { AppError } from '@shelfgrade/core/errors';
import { reportInputSchema } from '@shelfgrade/core/reports';
import { getUserCollection, runUserTransaction } from '../account/userStore';
import { procedure } from '../api/trpc';
import { getExpiry, getJobCollection, getOutputReference } from '../jobs/jobStore';

export const reportProcedures = {
  /** Stores a report with a copy of the content, which outlives a cleared thread or deleted job. */
  reportItem: procedure.input(reportInputSchema).mutation(({ ctx, input }) => {
    const { targetType, targetId } = input;
    const isJob = targetType === 'job';
    const target = (isJob ? getJobCollection(ctx) : getUserCollection(ctx, 'messages')).doc(
      targetId,
    );

    return runUserTransaction(ctx, async (transaction) => {
      const content = await transaction.get(isJob ? getOutputReference(ctx, targetId) : target);
      if (!content.exists) {
        throw new AppError('notFound');
      }
      transaction.set(getUserCollection(ctx, 'reports').doc(`${targetType}-${targetId}`), {
        ...input,
        content: content.data(),
        createdAtMs: ctx.getNowMs(),
        // The copy of a buyer's message expires with the original.
        expiresAt: getExpiry(content),
      });
      transaction.update(target, { isReported: true });
    });
  }),
};
