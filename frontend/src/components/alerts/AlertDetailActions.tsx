import { isAlertResolved, type Alert } from '@shelfgrade/core/alerts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertState } from '../../hooks/alerts/useAlertState';
import { goBack } from '../../utils/goBack';
import { Button, Row } from '../common';
import { findActionRoute } from './alertRoutes';

export function AlertDetailActions({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { dismissAlert, restoreAlert } = useAlertState(alert);
  const isOpen = alert.state === 'open';
  const toggleState = isOpen ? dismissAlert : restoreAlert;
  const actionRoute = isAlertResolved(alert) ? undefined : findActionRoute(alert);
  return (
    <Row>
      <Button
        fill
        variant="outlined"
        label={t(isOpen ? 'alerts.markHandled' : 'alerts.restore')}
        onPress={() => {
          toggleState();
          goBack();
        }}
      />
      {actionRoute && (
        <Button
          fill
          label={t(`alerts.actions.${alert.type}`)}
          onPress={() => router.navigate(actionRoute)}
        />
      )}
    </Row>
  );
}
