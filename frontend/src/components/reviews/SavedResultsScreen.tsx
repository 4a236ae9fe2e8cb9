import type { JobKind } from '@shelfgrade/core/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../hooks/common/useNowMs';
import { useToolResults } from '../../hooks/tools/useToolResults';
import { EmptyState, QueryView, RowGroup, SectionHeader } from '../common';
import { ListScreen } from '../layout';
import { getPagingProps } from '../layout/getPagingProps';
import { ToolResultRow } from '../tools/ToolResultRow';

const SAVED_KINDS: JobKind[] = ['reviewAnalysis', 'reviewTopics'];

/** The saved analyses, below the ways to start a new one. */
export function SavedResultsScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const results = useToolResults(SAVED_KINDS);
  return (
    <ListScreen
      title={t('common.jobs.kinds.reviewAnalysis')}
      onRefresh={results.refetch}
      listHeader={
        <>
          {children}
          <SectionHeader title={t('reviews.saved.title')} />
        </>
      }
      listProps={{
        data: results.data,
        keyExtractor: (job) => job.id,
        renderItem: ({ item }) => (
          <RowGroup>
            <ToolResultRow job={item} nowMs={nowMs} />
          </RowGroup>
        ),
        ...getPagingProps(results),
        extraData: nowMs,
        ListEmptyComponent: (
          <QueryView query={results} skeletonCardCount={2}>
            {() => (
              <EmptyState
                icon="star-outline"
                title={t('reviews.saved.emptyTitle')}
                message={t('reviews.saved.emptyMessage')}
              />
            )}
          </QueryView>
        ),
      }}
    />
  );
}
