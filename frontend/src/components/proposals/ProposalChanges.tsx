import type { Proposal } from '@shelfgrade/core/proposals';
import type { ReactNode } from 'react';
import { ListingChanges } from '../checks/ListingChanges';

export function ProposalChanges({ proposal }: { proposal: Proposal }): ReactNode {
  const unchangedFields = { marketplace: proposal.marketplace, title: proposal.productTitle };
  return (
    <ListingChanges
      before={{ ...unchangedFields, ...proposal.before }}
      after={{ ...unchangedFields, ...proposal.after }}
    />
  );
}
