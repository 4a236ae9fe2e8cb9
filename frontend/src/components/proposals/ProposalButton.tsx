import type { Proposal } from '@shelfgrade/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitProposal } from '../../hooks/proposals/useProposal';
import { Column, ErrorNotice, Notice, type ButtonProps } from '../common';
import { WriteButton } from './WriteButton';

interface ProposalButtonProps extends Pick<ButtonProps, 'size'> {
  proposal: Proposal;
  /** Called once Amazon has accepted the change. */
  onAccepted?: () => void;
}

/** "Apply" for a proposed change and "Revert" for an applied one, under the reason of a refusal. */
export function ProposalButton({ proposal, size, onAccepted }: ProposalButtonProps): ReactNode {
  const { t } = useTranslation();
  const isApplied = proposal.status !== 'proposed';
  const submission = useSubmitProposal(isApplied ? 'revertProposal' : 'applyProposal');
  const { rejectionMessages } = submission.data ?? proposal;
  return (
    <Column>
      {rejectionMessages && !submission.isPending && !submission.error && (
        <Notice
          tone="error"
          title={t('assistant.proposal.rejected')}
          message={rejectionMessages.join('\n') || t('assistant.proposal.noReason')}
        />
      )}
      <ErrorNotice error={submission.error} />
      <WriteButton
        size={size}
        variant={isApplied ? 'outlined' : 'filled'}
        icon={isApplied ? 'arrow-undo' : 'checkmark'}
        label={t(isApplied ? 'assistant.proposal.revert' : 'assistant.proposal.apply')}
        isLoading={submission.isPending}
        onPress={() =>
          submission.mutate(
            { proposalId: proposal.id },
            {
              onSuccess: (result) => {
                if (!result.rejectionMessages) {
                  onAccepted?.();
                }
              },
            },
          )
        }
      />
    </Column>
  );
}
