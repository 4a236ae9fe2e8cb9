import {
  alertStateSchema,
  changeAlertState,
  type Alert,
  type AlertState,
} from '@shelfgrade/core/alerts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi, useApiClient } from '../../context/ApiContext';
import { showToast } from '../../store/toastStore';
import { useErrorMessage } from '../common/useErrorMessage';
import { applyStateChange } from './alertPages';
import { useRefreshAlerts } from './useRefreshAlerts';

/** The variables of these mutations are the alert in its new state. */
export const ALERT_STATE_MUTATION_KEY = ['alertState'];

/** Both functions send their change at once. If it fails, the alert returns to its list with a message. */
export function useAlertState(alert: Alert): {
  dismissAlert: () => void;
  restoreAlert: () => void;
} {
  const { t } = useTranslation();
  const api = useApi();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const refreshAlerts = useRefreshAlerts();

  const { mutate } = useMutation({
    mutationKey: ALERT_STATE_MUTATION_KEY,
    // An undo must not reach the server before its dismissal.
    scope: { id: `alert ${alert.id}` },
    mutationFn: ({ id: alertId, version, state }: Alert) =>
      state === 'dismissed'
        ? apiClient.dismissAlert.mutate({ alertId, version })
        : apiClient.restoreAlert.mutate({ alertId, version }),
    onSuccess: async (storedAlert) => {
      // A refetch that started before the change would bring back the old state.
      await queryClient.cancelQueries(api.listAlerts.pathFilter());
      const filters = alertStateSchema.options.flatMap((state) => [
        { state },
        { state, type: storedAlert.type },
      ]);
      for (const filter of filters) {
        queryClient.setQueryData(
          api.listAlerts.infiniteQueryKey(filter),
          (data) => data && { ...data, pages: applyStateChange(data.pages, filter, storedAlert) },
        );
      }
      queryClient.setQueriesData(
        api.getAlert.queryFilter({ alertId: storedAlert.id }),
        storedAlert,
      );
    },
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: refreshAlerts,
  });

  const setState = (state: AlertState): void =>
    mutate(changeAlertState(alert, { state, version: alert.version }, Date.now()));
  return {
    dismissAlert: () => {
      setState('dismissed');
      showToast(t('alerts.markedHandled'), {
        label: t('common.undo'),
        onPress: () => setState('open'),
      });
    },
    restoreAlert: () => {
      setState('open');
      showToast(t('alerts.restored'));
    },
  };
}
