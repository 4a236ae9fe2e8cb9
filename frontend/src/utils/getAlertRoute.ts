import type { Alert } from '@shelfgrade/core/alerts';
import { getJobRoute } from './getJobRoute';

export function getAlertRoute(alert: Alert): string {
  return alert.type === 'jobDone' ? getJobRoute(alert.job) : `/alerts/${alert.id}`;
}
