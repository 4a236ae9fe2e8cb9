import { alertSchema, type Alert } from '@shelfgrade/core/alerts';
import { MINUTE_MS } from '@shelfgrade/core/time';
import {
  useInfiniteQuery,
  useMutationState,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../context/ApiContext';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { applyStateChange, sortAlerts, type AlertFilter, type AlertPage } from './alertPages';
import { ALERT_STATE_MUTATION_KEY } from './useAlertState';

/** Brings new alerts to an open app whose notifications are off. */
export const ALERT_POLL_INTERVAL_MS = 2 * MINUTE_MS;

export interface AlertList {
  query: UseInfiniteQueryResult<unknown, unknown>;
  alerts: Alert[];
  /** The counts of every type, whatever the filter. */
  typeCounts: AlertPage['typeCounts'];
}

/** Dismissals and restorations that are still being sent apply on top of whatever a refetch returns. */
export function useAlerts({ state, type }: AlertFilter): AlertList {
  const query = useInfiniteQuery(
    useApi().listAlerts.infiniteQueryOptions(
      { state, type },
      {
        getNextPageParam: (page) => page.nextCursor,
        meta: PERSISTED_QUERY,
        refetchInterval: ALERT_POLL_INTERVAL_MS,
      },
    ),
  );
  const pendingAlerts = useMutationState({
    filters: { mutationKey: ALERT_STATE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => alertSchema.parse(mutation.state.variables),
  });
  const { data } = query;
  const list = useMemo(() => {
    const pages = pendingAlerts.reduce(
      (current, alert) => applyStateChange(current, { state, type }, alert),
      data?.pages ?? [],
    );
    return {
      alerts: sortAlerts(pages.flatMap(({ alerts }) => alerts)),
      typeCounts: pages[0]?.typeCounts ?? [],
    };
  }, [data, pendingAlerts, state, type]);
  return { ...list, query };
}
