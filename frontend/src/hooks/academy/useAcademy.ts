import type { AcademyProgress } from '@shelfgrade/core/academy';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../../context/ApiContext';
import type { ApiInputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** Refetches whenever its screen gains focus, because other screens earn points. */
export function useAcademyProgress(): UseQueryResult<AcademyProgress, unknown> {
  return useQuery({
    ...useApi().getAcademyProgress.queryOptions(),
    meta: PERSISTED_QUERY,
    enabled: useIsFocused(),
  });
}

export function useCompleteLesson(): UseMutationResult<
  AcademyProgress,
  unknown,
  ApiInputs['completeLesson']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation(
    api.completeLesson.mutationOptions({
      onSuccess: (progress) =>
        queryClient.setQueryData(api.getAcademyProgress.queryKey(), progress),
    }),
  );
}

/** Returns the function that clears awards at once. If the request fails they are celebrated again later. */
export function useMarkAwardsCelebrated(): (input: ApiInputs['markAwardsCelebrated']) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = api.getAcademyProgress.queryKey();
  const onMutate = async (): Promise<void> => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (progress) => progress && { ...progress, pendingAwards: [] },
    );
  };
  return useMutation(api.markAwardsCelebrated.mutationOptions({ onMutate })).mutate;
}
