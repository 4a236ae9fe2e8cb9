import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertListFooter } from '../../../src/components/alerts/AlertListFooter';
import { AlertListHeader } from '../../../src/components/alerts/AlertListHeader';
import { NoAlertsCard } from '../../../src/components/alerts/NoAlertsCard';
import {
  DISMISS_ANIMATION_MS,
  SwipeableAlertCard,
} from '../../../src/components/alerts/SwipeableAlertCard';
import { IconButton, QueryView } from '../../../src/components/common';
import { WORDMARK } from '../../../src/components/common/BrandMark';
import { ListScreen } from '../../../src/components/layout';
import { getPagingProps } from '../../../src/components/layout/getPagingProps';
import { HomeDashboard } from '../../../src/components/seller/HomeDashboard';
import { useExitingAlerts } from '../../../src/hooks/alerts/useExitingAlerts';
import { useFilteredAlerts } from '../../../src/hooks/alerts/useFilteredAlerts';
import { useWatchStatus } from '../../../src/hooks/alerts/useWatchStatus';

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const status = useWatchStatus();
  const { list, type, setType } = useFilteredAlerts();
  const { rows, startExit } = useExitingAlerts(list.alerts, DISMISS_ANIMATION_MS);
  const footer = (
    <AlertListFooter
      hasAlerts={rows.length > 0}
      hasSellerLink={status !== undefined && status.phase !== 'unlinked'}
    />
  );

  return (
    <ListScreen
      isTab
      title={WORDMARK}
      titleColor="primary"
      headerActions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      listHeader={
        <>
          <HomeDashboard />
          <AlertListHeader
            status={status}
            typeCounts={list.typeCounts}
            selectedType={type}
            onSelectType={setType}
          />
          {/* The end of a paged list is out of reach, so its links go above it. */}
          {list.query.hasNextPage && footer}
        </>
      }
      listProps={{
        data: rows,
        keyExtractor: ({ alert }) => alert.id,
        // The key stops FlashList from recycling a swiped row's animation state.
        renderItem: ({ item }) => (
          <SwipeableAlertCard key={item.alert.id} {...item} onExitStart={startExit} />
        ),
        ItemSeparatorComponent: null,
        ListEmptyComponent: (
          <QueryView query={list.query} skeletonCardCount={2}>
            {() => <NoAlertsCard status={status} />}
          </QueryView>
        ),
        ListFooterComponent: footer,
        ...getPagingProps(list.query),
      }}
    />
  );
}
