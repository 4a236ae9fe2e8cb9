import type { Listing } from '@shelfgrade/core/listing';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import { getListingEdit } from '@shelfgrade/core/proposals';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { showToast } from '../../store/toastStore';
import { Dialog, ErrorNotice } from '../common';
import { ProposalButton } from './ProposalButton';
import { ProposalChanges } from './ProposalChanges';
import { ProposalSummary } from './ProposalSummary';
import { WriteButton } from './WriteButton';

interface ApplyAndNextProps {
  sku: string;
  marketplace: Marketplace;
  /** The listing that the editor started from. Only fields that differ from it are sent. */
  originalListing: Listing;
  listing: Listing;
  /** Called once Amazon has accepted the change. */
  onApplied: () => void;
}

/** Turns the editor's changes into a proposal, and applies it once the seller has compared it. */
export function ApplyAndNext({
  sku,
  marketplace,
  originalListing,
  listing,
  onApplied,
}: ApplyAndNextProps): ReactNode {
  const { t } = useTranslation();
  const creation = useMutation(useApi().createProposal.mutationOptions());
  const proposal = creation.data;
  const edit = getListingEdit(originalListing, listing);

  function finishProposal(proposalId: string): void {
    creation.reset();
    showToast(t('assistant.proposal.submittedToast'), {
      label: t('assistant.proposal.open'),
      onPress: () => router.push(`/proposals/${proposalId}`),
    });
    onApplied();
  }

  return (
    <>
      <ErrorNotice error={creation.error} />
      <WriteButton
        icon="cloud-upload-outline"
        label={t('assistant.proposal.applyAndNext')}
        isDisabled={Object.keys(edit).length === 0}
        isLoading={creation.isPending}
        onPress={() => creation.mutate({ sku, marketplace, edit })}
      />
      {proposal && (
        <Dialog
          isOpen
          title={t('assistant.proposal.confirmTitle')}
          onClose={creation.reset}
          actions={
            <ProposalButton proposal={proposal} onAccepted={() => finishProposal(proposal.id)} />
          }
        >
          <ProposalSummary proposal={proposal} />
          <ProposalChanges proposal={proposal} />
        </Dialog>
      )}
    </>
  );
}
