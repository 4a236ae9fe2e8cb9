import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandledAlertCard } from '../../../src/components/alerts/HandledAlertCard';
import { EmptyState, QueryView } from '../../../src/components/common';
import { ListScreen } from '../../../src/components/layout';
import { getPagingProps } from '../../../src/components/layout/getPagingProps';
import { useAlerts } from '../../../src/hooks/alerts/useAlerts';
import { goBack } from '../../../src/utils/goBack';

export default function HandledAlertsRoute(): ReactNode {
  const { t } = useTranslation();
  const { query, alerts } = useAlerts({ state: 'dismissed' });
  return (
    <ListScreen
      title={t('alerts.handledList.title')}
      onRefresh={query.refetch}
      listProps={{
        data: alerts,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <HandledAlertCard key={item.id} alert={item} />,
        ...getPagingProps(query),
        ListEmptyComponent: (
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="checkmark-done"
                title={t('alerts.handledList.emptyTitle')}
                message={t('alerts.handledList.emptyMessage')}
                action={{ label: t('alerts.handledList.emptyAction'), onPress: goBack }}
              />
            )}
          </QueryView>
        ),
      }}
    />
  );
}
