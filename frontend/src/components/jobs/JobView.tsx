import { AppError, type Failure } from '@shelfgrade/core/errors';
import type { Job } from '@shelfgrade/core/jobs';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { JobState } from '../../hooks/jobs/useJob';
import { useRetryJob } from '../../hooks/jobs/useRetryJob';
import { ErrorNotice, ErrorState, QueryView, type Option } from '../common';
import { JobProgress } from './JobProgress';

interface JobViewProps<Output> {
  /** The result of `useJob`. */
  query: UseQueryResult<JobState<Output>, unknown>;
  /** Such as "Checking the listing…". */
  progressTitle: string;
  /** The stages that the handler reports, in order. */
  stages?: readonly Option<string>[];
  /** Defaults to replacing the route's `jobId` parameter. */
  onRetried?: (newJobId: string) => void;
  /** Replaces the failed state where a retry cannot help. Return undefined for the default. */
  renderFailure?: (failure: Failure) => ReactNode;
  children: (output: Output, job: Job) => ReactNode;
}

function setRouteJobId(jobId: string): void {
  router.setParams({ jobId });
}

/** Shows any job's progress, its failure with a retry, or its result. */
export function JobView<Output>({
  query,
  progressTitle,
  stages,
  onRetried = setRouteJobId,
  renderFailure,
  children,
}: JobViewProps<Output>): ReactNode {
  return (
    <QueryView query={query}>
      {({ job, output }) => {
        if (output !== undefined) {
          return children(output, job);
        }
        if (job.failure) {
          return (
            renderFailure?.(job.failure) ?? (
              <JobFailure key={job.id} jobId={job.id} failure={job.failure} onRetried={onRetried} />
            )
          );
        }
        return (
          <>
            <ErrorNotice error={query.error} />
            <JobProgress job={job} title={progressTitle} stages={stages} />
          </>
        );
      }}
    </QueryView>
  );
}

interface JobFailureProps {
  jobId: string;
  failure: Failure;
  onRetried: (newJobId: string) => void;
}

function JobFailure({ jobId, failure, onRetried }: JobFailureProps): ReactNode {
  const retry = useRetryJob(jobId, onRetried);
  return (
    <ErrorState
      error={retry.error ?? new AppError(failure.code, failure.parameters)}
      onRetry={retry.mutate}
      isRetrying={retry.isPending}
    />
  );
}
