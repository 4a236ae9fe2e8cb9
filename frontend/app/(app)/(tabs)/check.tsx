import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckForm } from '../../../src/components/checks/CheckForm';
import { CheckedProductRow, PendingCheckRow } from '../../../src/components/checks/HistoryRows';
import { EmptyState, QueryView, SectionHeader } from '../../../src/components/common';
import { ListScreen } from '../../../src/components/layout';
import { getPagingProps } from '../../../src/components/layout/getPagingProps';
import { useCheckHistory } from '../../../src/hooks/checks/useCheckHistory';

export default function CheckRoute(): ReactNode {
  const { t } = useTranslation();
  const history = useCheckHistory();
  const pendingJobs = history.data?.pendingJobs ?? [];
  return (
    <ListScreen
      isTab
      title={t('common.tabs.check')}
      onRefresh={history.refetch}
      listHeader={
        <>
          <CheckForm />
          <SectionHeader title={t('checks.history.title')} />
          {pendingJobs.map((job) => (
            <PendingCheckRow key={job.id} job={job} />
          ))}
        </>
      }
      listProps={{
        data: history.data?.products,
        keyExtractor: (product) => product.productKey,
        renderItem: ({ item }) => <CheckedProductRow product={item} />,
        ...getPagingProps(history),
        ListEmptyComponent: (
          <QueryView query={history}>
            {() =>
              pendingJobs.length === 0 && (
                <EmptyState
                  icon="checkmark-done"
                  title={t('checks.history.emptyTitle')}
                  message={t('checks.history.emptyMessage')}
                />
              )
            }
          </QueryView>
        ),
      }}
    />
  );
}
