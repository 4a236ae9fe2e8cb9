import { pushTokenSchema } from '@shelfgrade/core/notifications';
import { z } from 'zod';
import { runUserTransaction } from '../account/userStore';
import { procedure } from '../api/trpc';
import { getTokenReference, registerPushToken } from './pushTokens';

const tokenInputSchema = z.strictObject({ token: pushTokenSchema });

export const notificationProcedures = {
  registerPushToken: procedure
    .input(tokenInputSchema)
    .mutation(({ ctx, input }) => registerPushToken(ctx, input.token)),

  unregisterPushToken: procedure.input(tokenInputSchema).mutation(({ ctx, input }) =>
    runUserTransaction(ctx, (transaction) => {
      transaction.delete(getTokenReference(ctx, input.token));
    }),
  ),
};
