import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProposal } from '../../hooks/proposals/useProposal';
import { Card, Notice, QueryView } from '../common';
import { Screen } from '../layout';
import { ProposalButton } from './ProposalButton';
import { ProposalChanges } from './ProposalChanges';
import { ProposalSummary } from './ProposalSummary';

export function ProposalScreen({ proposalId }: { proposalId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useProposal(proposalId);
  const isReverted = query.data?.status === 'revertSubmitted' || query.data?.status === 'reverted';
  return (
    <Screen
      title={t('assistant.proposal.title')}
      footer={query.data && !isReverted && <ProposalButton proposal={query.data} />}
    >
      <QueryView query={query}>
        {(proposal) => (
          <>
            <Card>
              <ProposalSummary proposal={proposal} />
            </Card>
            <Notice
              tone={proposal.status === 'live' ? 'primary' : 'info'}
              message={t(`assistant.proposal.explanations.${proposal.status}`)}
            />
            <Card>
              <ProposalChanges proposal={proposal} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
