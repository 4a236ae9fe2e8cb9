import { termTargetSchema } from '@shelfgrade/core/alerts';
import { procedure } from '../api/trpc';
import { getSellerContext } from '../seller/access';
import { getTermList } from './termStore';
import { addTrackedTerm, removeTrackedTerm } from './trackedTerms';
import { getWatchStateReference, hasOutage, parseWatchState } from './watchState';

export const watchdogProcedures = {
  getWatchStatus: procedure.query(async ({ ctx }) => {
    const state = parseWatchState(await getWatchStateReference(ctx).get());
    return {
      checkedAtMs: state.checkedAtMs ?? null,
      isPartial: state.isPartial ?? false,
      hasOutage: hasOutage(state, ctx.getNowMs()),
    };
  }),

  listTrackedTerms: procedure.query(async ({ ctx }) => (await getTermList(ctx)).terms),

  addTrackedTerm: procedure
    .input(termTargetSchema)
    .mutation(async ({ ctx, input }) => addTrackedTerm(await getSellerContext(ctx), input)),

  removeTrackedTerm: procedure
    .input(termTargetSchema)
    .mutation(({ ctx, input }) => removeTrackedTerm(ctx, input)),
};
