import {
  DAILY_AI_REQUEST_LIMITS,
  mergeSettings,
  settingsUpdateSchema,
  type Entitlements,
} from '@shelfgrade/core/account';
import { getUsageReference, parseDailyUsage } from '../api/quotas';
import { procedure } from '../api/trpc';
import { rescheduleHeldNotifications } from '../notifications/outbox';
import { deleteAccount } from './deleteAccount';
import { getUserReference, runUserTransaction } from './userStore';

export const accountProcedures = {
  getAccount: procedure.query(({ ctx: { user } }) => ({
    settings: user.settings,
    hasStoredSettings: user.hasStoredSettings,
  })),

  updateSettings: procedure.input(settingsUpdateSchema).mutation(async ({ ctx, input }) => {
    const account = await runUserTransaction(ctx, (transaction, user) => {
      const update = { settings: mergeSettings(user.settings, input), hasStoredSettings: true };
      transaction.update(getUserReference(ctx), update);
      return update;
    });
    await rescheduleHeldNotifications(ctx);
    return account;
  }),

  deleteAccount: procedure.mutation(({ ctx }) => deleteAccount(ctx)),

  getEntitlements: procedure.query(async ({ ctx }): Promise<Entitlements> => {
    const usage = parseDailyUsage(await getUsageReference(ctx, 'ai').get(), ctx.getNowMs());
    const { planId } = ctx.user;
    return {
      planId,
      dailyAiRequestLimit: DAILY_AI_REQUEST_LIMITS[planId],
      aiRequestCount: usage.count,
    };
  }),
};
