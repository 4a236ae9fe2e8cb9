import { marketplaceSchema } from '@shelfgrade/core/marketplaces';
import { consentRenewalSchema } from '@shelfgrade/core/seller';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import { getSellerContext } from './access';
import { startConsent } from './consent';
import { getDashboard } from './dashboard';
import { activateLink, deleteLink } from './link';
import { offerProcedures } from './offerProcedures';
import { retrySync } from './syncStatus';

export const sellerProcedures = {
  ...offerProcedures,

  getSellerDashboard: procedure.query(({ ctx }) => getDashboard(ctx)),

  startSellerLink: procedure
    .input(
      z.strictObject({
        marketplace: marketplaceSchema,
        returnUrl: z.string().max(200),
        renewal: consentRenewalSchema.strict().optional(),
      }),
    )
    .mutation(async ({ ctx, input }) => ({ consentUrl: await startConsent(ctx, input) })),

  completeSellerLink: procedure
    .input(z.strictObject({ activationCode: z.string().max(200) }))
    .mutation(async ({ ctx, input }) => {
      await activateLink(ctx, input.activationCode);
      return getDashboard(ctx);
    }),

  retrySellerSync: procedure.mutation(async ({ ctx }) => {
    await retrySync(await getSellerContext(ctx));
    return getDashboard(ctx);
  }),

  unlinkSeller: procedure.mutation(async ({ ctx }) => {
    await deleteLink(ctx);
    return getDashboard(ctx);
  }),
};
