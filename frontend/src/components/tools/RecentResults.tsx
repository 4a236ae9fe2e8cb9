import type { JobKind } from '@shelfgrade/core/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../hooks/common/useNowMs';
import { useToolResults } from '../../hooks/tools/useToolResults';
import { Button, RowGroup } from '../common';
import { ToolResultRow } from './ToolResultRow';

const SHOWN_RESULT_COUNT = 4;

/**
 * Lists the latest jobs of `kinds`, by default those of every tool. It renders nothing until there
 * is one; the full list has the loading and failed states.
 */
export function RecentResults({ kinds }: { kinds?: JobKind[] }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { data: jobs = [] } = useToolResults(kinds);
  if (jobs.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('tools.results.title')}>
      {jobs.slice(0, SHOWN_RESULT_COUNT).map((job) => (
        <ToolResultRow key={job.id} job={job} nowMs={nowMs} />
      ))}
      {jobs.length > SHOWN_RESULT_COUNT && (
        <Button
          variant="text"
          label={t('tools.results.showAll')}
          onPress={() =>
            router.push({ pathname: '/tool-results', params: { kinds: kinds?.join(',') } })
          }
        />
      )}
    </RowGroup>
  );
}
