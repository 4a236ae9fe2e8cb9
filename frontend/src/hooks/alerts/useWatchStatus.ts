import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi } from '../../context/ApiContext';
import type { ApiOutputs } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { useSellerLink } from '../seller/useSellerLink';
import { ALERT_POLL_INTERVAL_MS } from './useAlerts';
import { useRefreshAlerts } from './useRefreshAlerts';

const FIRST_CHECK_POLL_INTERVAL_MS = 5_000;

export interface WatchStatus extends Partial<ApiOutputs['getWatchStatus']> {
  /** `stopped`: the link ended. `starting`: the first check has not finished. */
  phase: 'unlinked' | 'stopped' | 'outage' | 'starting' | 'watching';
}

/** Returns undefined until both the link and the status are known. Refetches the alerts after the first check. */
export function useWatchStatus(): WatchStatus | undefined {
  const { data: link } = useSellerLink();
  const isLinked = link?.status === 'linked';
  const { data: status } = useQuery({
    ...useApi().getWatchStatus.queryOptions(undefined, { meta: PERSISTED_QUERY }),
    refetchInterval: ({ state }) =>
      isLinked &&
      (state.data?.checkedAtMs === null ? FIRST_CHECK_POLL_INTERVAL_MS : ALERT_POLL_INTERVAL_MS),
  });
  useRefreshAfterFirstCheck(status?.checkedAtMs);

  if (link === null) {
    return { phase: 'unlinked' };
  }
  if (!link || !status) {
    return undefined;
  }
  if (!isLinked || status.hasOutage) {
    return { ...status, phase: isLinked ? 'outage' : 'stopped' };
  }
  return { ...status, phase: status.checkedAtMs === null ? 'starting' : 'watching' };
}

function useRefreshAfterFirstCheck(checkedAtMs: number | null | undefined): void {
  const refreshAlerts = useRefreshAlerts();
  const previousCheckedAtMs = useRef(checkedAtMs);
  useEffect(() => {
    if (previousCheckedAtMs.current === null && checkedAtMs) {
      refreshAlerts();
    }
    previousCheckedAtMs.current = checkedAtMs;
  }, [checkedAtMs, refreshAlerts]);
}
