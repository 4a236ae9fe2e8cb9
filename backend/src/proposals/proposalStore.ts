import { TEXT_FIELDS } from '@shelfgrade/core/audit';
import { AppError } from '@shelfgrade/core/errors';
import { proposalSchema, type Proposal } from '@shelfgrade/core/proposals';
import { DAY_MS } from '@shelfgrade/core/time';
import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserCollection } from '../account/userStore';
import type { UserContext } from '../dependencies';

const UNAPPLIED_RETENTION_MS = 30 * DAY_MS;

const storedProposalSchema = proposalSchema.extend({
  /** The attribute values that "Revert" restores. */
  previousTexts: z.partialRecord(z.enum(TEXT_FIELDS), z.array(z.string())),
  /** The hash of the listing's texts when the proposal was built. */
  listingHash: z.string(),
  /** Set while one request sends the proposal, so that no other does. */
  leaseExpiresAtMs: z.number().optional(),
});
export type StoredProposal = z.infer<typeof storedProposalSchema>;

export function getProposalCollection(context: UserContext): CollectionReference {
  return getUserCollection(context, 'proposals');
}

/** Throws `notFound` when the document does not exist. */
export function parseStoredProposal(snapshot: DocumentSnapshot): StoredProposal {
  if (!snapshot.exists) {
    throw new AppError('notFound');
  }
  return storedProposalSchema.parse(snapshot.data());
}

/** Drops the fields that only the server uses. */
export function toProposal(proposal: StoredProposal): Proposal {
  return proposalSchema.parse(proposal);
}

/** A proposal expires unless it is applied; an applied one keeps the old texts for "Revert". */
export function writeProposal(
  context: UserContext,
  transaction: Transaction,
  proposal: StoredProposal,
): void {
  transaction.set(getProposalCollection(context).doc(proposal.id), {
    ...proposal,
    expiresAt:
      proposal.status === 'proposed'
        ? new Date(proposal.createdAtMs + UNAPPLIED_RETENTION_MS)
        : undefined,
  });
}
