import { isQuizPassed, lessonIdSchema, quizAnswersSchema } from '@shelfgrade/core/academy';
import { AppError } from '@shelfgrade/core/errors';
import { z } from 'zod';
import { runUserTransaction } from '../account/userStore';
import { procedure } from '../api/trpc';
import { getProgressReference, parseProgress } from './progressStore';
import { recordAcademyAction } from './recordAcademyAction';

export const academyProcedures = {
  getAcademyProgress: procedure.query(async ({ ctx }) =>
    parseProgress(await getProgressReference(ctx).get()),
  ),

  completeLesson: procedure
    .input(z.strictObject({ lessonId: lessonIdSchema, answers: quizAnswersSchema }))
    .mutation(async ({ ctx, input }) => {
      if (!isQuizPassed(input.lessonId, input.answers)) {
        throw new AppError('invalidInput');
      }
      await recordAcademyAction(ctx, { type: 'lessonCompleted', key: input.lessonId });
      return parseProgress(await getProgressReference(ctx).get());
    }),

  markAwardsCelebrated: procedure
    .input(z.strictObject({ awardIds: z.array(z.string().max(40)).max(20) }))
    .mutation(({ ctx, input }) =>
      runUserTransaction(ctx, async (transaction) => {
        const reference = getProgressReference(ctx);
        const progress = parseProgress(await transaction.get(reference));
        const pendingAwards = progress.pendingAwards.filter(
          ({ id }) => !input.awardIds.includes(id),
        );
        transaction.set(reference, { ...progress, pendingAwards });
      }),
    ),
};
