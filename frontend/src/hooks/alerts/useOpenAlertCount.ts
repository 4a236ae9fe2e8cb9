import { useAlerts } from './useAlerts';

export function useOpenAlertCount(): number {
  return useAlerts({ state: 'open' }).typeCounts.reduce((sum, { count }) => sum + count, 0);
}
