import type { Job } from '@shelfgrade/core/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { getJobRoute } from '../../utils/getJobRoute';
import { ListRow, Tag } from '../common';
import { TOOL_IDS_BY_JOB_KIND, TOOLS } from './toolCatalog';

const STATUS_TAGS = {
  queued: { textKey: 'running', tone: 'info' },
  running: { textKey: 'running', tone: 'info' },
  failed: { textKey: 'failed', tone: 'error' },
  done: { textKey: 'new', tone: 'primary' },
} as const;

export function ToolResultRow({ job, nowMs }: { job: Job; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const toolId = TOOL_IDS_BY_JOB_KIND[job.kind];
  const kindName = t(`common.jobs.kinds.${job.kind}`);
  const age = formatAge(job.createdAtMs, nowMs);
  const { textKey, tone } = STATUS_TAGS[job.status];
  return (
    <ListRow
      icon={toolId && TOOLS[toolId].icon}
      tone={toolId && TOOLS[toolId].tone}
      title={job.subject || kindName}
      maxTitleLines={1}
      description={job.subject ? `${kindName} · ${age}` : age}
      trailing={
        job.status === 'done' && job.isSeen ? undefined : (
          <Tag label={t(`tools.results.${textKey}`)} tone={tone} />
        )
      }
      onPress={() => router.push(getJobRoute(job))}
    />
  );
}
