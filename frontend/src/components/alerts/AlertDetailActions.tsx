import { isAlertResolved, type Alert } from '@shelfgrade/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertAction } from '../../hooks/alerts/useAlertAction';
import { useAlertState } from '../../hooks/alerts/useAlertState';
import { goBack } from '../../utils/goBack';
import { Button, Row } from '../common';

export function AlertDetailActions({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { dismissAlert, restoreAlert } = useAlertState(alert);
  const isOpen = alert.state === 'open';
  const toggleState = isOpen ? dismissAlert : restoreAlert;
  const action = useAlertAction(alert);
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
      {action && !isAlertResolved(alert) && <Button fill {...action} />}
    </Row>
  );
}
