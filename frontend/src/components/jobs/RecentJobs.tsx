import type { JobKind } from '@shelfgrade/core/jobs';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { getJobRoute } from '../../utils/getJobRoute';
import { Button, ErrorNotice, ListRow, RowGroup, Tag, type IconName } from '../common';

const PAGE_SIZE = 5;

/** Lists the user's latest jobs of `kind`. Renders nothing while there are none. */
export function RecentJobs({ kind, icon }: { kind: JobKind; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery(
    useApi().listJobs.infiniteQueryOptions(
      { kinds: [kind], pageSize: PAGE_SIZE },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  const jobs = query.data?.pages.flatMap((page) => page.jobs) ?? [];
  return (
    <>
      {jobs.length > 0 && (
        <RowGroup title={t('photos.recent.title')} icon="time-outline">
          {jobs.map((job) => (
            <ListRow
              key={job.id}
              icon={icon}
              title={job.subject || t(`common.jobs.kinds.${kind}`)}
              maxTitleLines={2}
              description={formatDateTime(job.createdAtMs)}
              trailing={
                job.status === 'done' ? undefined : (
                  <Tag
                    label={t(job.failure ? 'photos.recent.failed' : 'photos.recent.running')}
                    tone={job.failure ? 'error' : 'info'}
                  />
                )
              }
              onPress={() => router.push(getJobRoute(job))}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('photos.recent.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </RowGroup>
      )}
      {isOnline && <ErrorNotice error={query.error} />}
    </>
  );
}
