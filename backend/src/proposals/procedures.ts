import { documentIdSchema } from '@shelfgrade/core/ids';
import { listingEditSchema } from '@shelfgrade/core/proposals';
import { z } from 'zod';
import { runUserTransaction } from '../account/userStore';
import { procedure } from '../api/trpc';
import { getSellerContext } from '../seller/access';
import { buildProposal } from './buildProposal';
import { offerKeySchema, readLiveListing } from './liveListing';
import {
  getProposalCollection,
  parseStoredProposal,
  toProposal,
  writeProposal,
} from './proposalStore';
import { APPLY_OPERATION, REVERT_OPERATION, submitProposal } from './submitProposal';

const PAGE_SIZE = 20;

const proposalIdSchema = z.strictObject({ proposalId: documentIdSchema });
const cursorSchema = z.strictObject({ submittedAtMs: z.number(), id: documentIdSchema });

export const proposalProcedures = {
  createProposal: procedure
    .input(offerKeySchema.extend({ edit: listingEditSchema }))
    .mutation(async ({ ctx, input }) => {
      const seller = await getSellerContext(ctx);
      const proposal = buildProposal(
        await readLiveListing(seller, input),
        input.edit,
        ctx.getNowMs(),
      );
      await runUserTransaction(seller, (transaction) =>
        writeProposal(seller, transaction, proposal),
      );
      return toProposal(proposal);
    }),

  getProposal: procedure
    .input(proposalIdSchema)
    .query(async ({ ctx, input }) =>
      toProposal(parseStoredProposal(await getProposalCollection(ctx).doc(input.proposalId).get())),
    ),

  listAppliedProposals: procedure
    .input(
      z.strictObject({
        cursor: cursorSchema.nullish(),
        direction: z.literal('forward').optional(),
      }),
    )
    .query(async ({ ctx, input: { cursor } }) => {
      // Ordering by a field omits the documents that lack it.
      const query = getProposalCollection(ctx)
        .orderBy('submittedAtMs', 'desc')
        .orderBy('__name__', 'desc')
        .limit(PAGE_SIZE);
      const { docs } = await (
        cursor ? query.startAfter(cursor.submittedAtMs, cursor.id) : query
      ).get();
      const proposals = docs.map(parseStoredProposal).map(toProposal);
      const { id, submittedAtMs } = proposals[PAGE_SIZE - 1] ?? {};
      return { proposals, nextCursor: id && submittedAtMs ? { id, submittedAtMs } : null };
    }),

  applyProposal: procedure
    .input(proposalIdSchema)
    .mutation(async ({ ctx, input }) =>
      toProposal(await submitProposal(ctx, input.proposalId, APPLY_OPERATION)),
    ),

  revertProposal: procedure
    .input(proposalIdSchema)
    .mutation(async ({ ctx, input }) =>
      toProposal(await submitProposal(ctx, input.proposalId, REVERT_OPERATION)),
    ),
};
