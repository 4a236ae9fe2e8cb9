import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../../../context/ApiContext';
import { AiNote } from '../../ai/AiNote';

/** The AI note of a draft that holds text from the job `jobId`, which may be of any kind. */
export function DraftAiNote({ jobId }: { jobId: string }): ReactNode {
  const { data } = useQuery(useApi().getJob.queryOptions({ jobId }));
  return <AiNote targetType="job" targetId={jobId} isReported={data?.job.isReported ?? false} />;
}
