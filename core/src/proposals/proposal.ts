import { z } from 'zod';
import { marketplaceSchema } from '../marketplaces';
import { fieldChangeSchema } from './changes';

/** A change to one listing of the seller's. Only the seller's "Apply" sends it to Amazon. */
export const proposalSchema = z.object({
  id: z.string(),
  sku: z.string(),
  marketplace: marketplaceSchema,
  productTitle: z.string(),
  thumbnailUrl: z.string().optional(),
  /** The assistant's reply that made the proposal. Undefined for one from the listing editor. */
  messageId: z.string().optional(),
  changes: z.array(fieldChangeSchema),
  scoreBefore: z.number(),
  scoreAfter: z.number(),
  status: z.enum(['proposed', 'submitted', 'live', 'revertSubmitted', 'reverted']),
  /** Amazon's reasons for refusing the last attempt to apply or revert. Undefined otherwise. */
  rejectionMessages: z.array(z.string()).optional(),
  createdAtMs: z.number(),
  /** When Amazon last accepted a patch of this proposal. */
  submittedAtMs: z.number().optional(),
});
export type Proposal = z.infer<typeof proposalSchema>;
export type ProposalStatus = Proposal['status'];
