import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertDetail } from '../../../src/components/alerts/AlertDetail';
import { AlertDetailActions } from '../../../src/components/alerts/AlertDetailActions';
import { QueryView } from '../../../src/components/common';
import { Screen } from '../../../src/components/layout';
import { useAlert } from '../../../src/hooks/alerts/useAlert';
import { getAlertRoute } from '../../../src/utils/getAlertRoute';

export default function AlertRoute(): ReactNode {
  const { t } = useTranslation();
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  const query = useAlert(alertId);
  return (
    <Screen
      title={t('alerts.detail.title')}
      footer={query.data && <AlertDetailActions alert={query.data} />}
    >
      <QueryView query={query}>
        {(alert) =>
          alert.type === 'jobDone' ? (
            <Redirect href={getAlertRoute(alert)} />
          ) : (
            <AlertDetail alert={alert} />
          )
        }
      </QueryView>
    </Screen>
  );
}
