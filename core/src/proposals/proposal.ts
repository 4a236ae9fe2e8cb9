import { z } from 'zod';
import { listingSchema } from '../listing';
import { marketplaceSchema } from '../marketplaces';

const editedFieldsSchema = listingSchema
  .pick({ title: true, highlights: true, bullets: true, description: true, searchTerms: true })
  .partial();

/** A change to one listing of the seller's. Only the seller's "Apply" sends it to Amazon. */
export const proposalSchema = z.object({
  id: z.string(),
  sku: z.string(),
  marketplace: marketplaceSchema,
  productTitle: z.string(),
  thumbnailUrl: z.string().optional(),
  /** Both hold the edited fields only. */
  before: editedFieldsSchema,
  after: editedFieldsSchema,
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
