import type { ReplyTemplate } from '@shelfgrade/core/replies';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi, useApiClient } from '../../context/ApiContext';
import type { ApiClient, ApiOutputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** The seller's own templates and signature. */
export function useReplyLibrary(): UseQueryResult<ApiOutputs['getReplyLibrary'], unknown> {
  return useQuery(useApi().getReplyLibrary.queryOptions(undefined, { meta: PERSISTED_QUERY }));
}

function useLibraryMutation<Input>(
  sendRequest: (apiClient: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, unknown, Input> {
  const api = useApi();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    onSuccess: () => queryClient.invalidateQueries(api.getReplyLibrary.pathFilter()),
  });
}

export function useSaveReplyTemplate(): UseMutationResult<unknown, unknown, ReplyTemplate> {
  return useLibraryMutation((apiClient, template) => apiClient.saveReplyTemplate.mutate(template));
}

export function useDeleteReplyTemplate(): UseMutationResult<unknown, unknown, string> {
  return useLibraryMutation((apiClient, templateId) =>
    apiClient.deleteReplyTemplate.mutate({ templateId }),
  );
}

export function useSaveReplySignature(): UseMutationResult<unknown, unknown, string> {
  return useLibraryMutation((apiClient, signature) =>
    apiClient.saveReplySignature.mutate({ signature }),
  );
}
