import type { Alert } from '@shelfgrade/core/alerts';
import type { ReactNode } from 'react';
import { useAlertState } from '../../hooks/alerts/useAlertState';
import { AlertCard } from './AlertCard';

export function HandledAlertCard({ alert }: { alert: Alert }): ReactNode {
  const { restoreAlert } = useAlertState(alert);
  return <AlertCard alert={alert} onToggleState={restoreAlert} />;
}
