import type { Proposal } from '@shelfgrade/core/proposals';
import { MINUTE_MS } from '@shelfgrade/core/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** Polls while the proposal waits for a sync to see it on Amazon. */
export function useProposal(proposalId: string): UseQueryResult<Proposal, unknown> {
  return useQuery(
    useApi().getProposal.queryOptions(
      { proposalId },
      {
        meta: PERSISTED_QUERY,
        refetchInterval: ({ state }) =>
          (state.data?.status === 'submitted' || state.data?.status === 'revertSubmitted') &&
          MINUTE_MS,
      },
    ),
  );
}

export function useSubmitProposal(
  procedureName: 'applyProposal' | 'revertProposal',
): UseMutationResult<Proposal, unknown, { proposalId: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation(
    api[procedureName].mutationOptions({
      onSuccess: (proposal, input) => {
        queryClient.setQueryData(api.getProposal.queryKey(input), proposal);
        void queryClient.invalidateQueries(api.listAppliedProposals.pathFilter());
      },
      // The server may have refused because the permission was turned off on another device.
      onError: () => void queryClient.invalidateQueries(api.getAccount.queryFilter()),
    }),
  );
}
