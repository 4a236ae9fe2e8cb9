import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { Button, Card, EmptyState, ErrorNotice, QueryView, Touchable } from '../common';
import { ProposalSummary } from './ProposalSummary';

export function AppliedProposalList(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...useApi().listAppliedProposals.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor, meta: PERSISTED_QUERY },
    ),
    select: (data) => data.pages.flatMap((page) => page.proposals),
  });
  return (
    <QueryView query={query}>
      {(proposals) => (
        <>
          {proposals.length === 0 && (
            <EmptyState
              icon="git-compare-outline"
              title={t('assistant.proposal.emptyTitle')}
              message={t('assistant.proposal.emptyMessage')}
              action={{
                label: t('assistant.proposal.askAssistant'),
                onPress: () => router.dismissTo('/assistant'),
              }}
            />
          )}
          {proposals.map((proposal) => (
            <Touchable key={proposal.id} onPress={() => router.push(`/proposals/${proposal.id}`)}>
              <Card>
                <ProposalSummary proposal={proposal} />
              </Card>
            </Touchable>
          ))}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('assistant.proposal.showOlder')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
