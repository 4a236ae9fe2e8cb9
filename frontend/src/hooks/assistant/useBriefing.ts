import type { Briefing } from '@shelfgrade/core/assistant';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';

/** Refetches each time the screen gains focus, since a step may have been completed elsewhere. */
export function useBriefing(): UseQueryResult<Briefing, unknown> {
  return useQuery(
    useApi().getBriefing.queryOptions(undefined, {
      meta: PERSISTED_QUERY,
      enabled: useIsFocused(),
    }),
  );
}
