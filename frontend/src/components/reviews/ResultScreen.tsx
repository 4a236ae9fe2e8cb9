import type { Failure } from '@shelfgrade/core/errors';
import { isJobFinished, type Job, type JobContract } from '@shelfgrade/core/jobs';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useJob } from '../../hooks/jobs/useJob';
import { useDeleteResult } from '../../hooks/reviews/useDeleteResult';
import { showToast } from '../../store/toastStore';
import { goBack } from '../../utils/goBack';
import { Button, ConfirmDialog, IconButton } from '../common';
import { JobView } from '../jobs/JobView';
import { Screen } from '../layout';
import { MISSING_DATA_CODES, MissingData } from './MissingData';

const STAGES = ['topics', 'advice'] as const;

interface ResultScreenProps<Output> {
  contract: JobContract<unknown, Output>;
  formatShareText: (output: Output) => string;
  /** Shown once the job is done. */
  footer?: ReactNode;
  /** The other ways to get data, for a job that had none. */
  renderAlternatives: (failure: Failure) => ReactNode;
  children: (output: Output, job: Job) => ReactNode;
}

function DeleteResultButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useDeleteResult(jobId, () => {
    setIsOpen(false);
    goBack();
    showToast(t('reviews.deletion.done'));
  });
  return (
    <>
      <Button
        label={t('reviews.deletion.action')}
        variant="text"
        tone="error"
        icon="trash-outline"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        title={t('reviews.deletion.title')}
        message={t('reviews.deletion.message')}
        confirmLabel={t('common.delete')}
        isOpen={isOpen}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The screen of the route's job: its progress, then a result that can be shared and deleted. */
export function ResultScreen<Output>({
  contract,
  formatShareText,
  footer,
  renderAlternatives,
  children,
}: ResultScreenProps<Output>): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(contract, jobId);
  const { job, output } = query.data ?? {};
  const title = t(`common.jobs.kinds.${contract.kind}`);
  const heading = [title, job?.subject].filter(Boolean).join('\n');
  return (
    <Screen
      title={title}
      footer={output && footer}
      headerActions={
        output && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => void shareText(`${heading}\n\n${formatShareText(output)}`)}
          />
        )
      }
    >
      <JobView
        query={query}
        progressTitle={t('reviews.progress.title')}
        stages={STAGES.map((value) => ({ value, label: t(`reviews.progress.${value}`) }))}
        renderFailure={(failure) =>
          MISSING_DATA_CODES.includes(failure.code) ? (
            <MissingData failure={failure}>{renderAlternatives(failure)}</MissingData>
          ) : undefined
        }
      >
        {children}
      </JobView>
      {job && isJobFinished(job) && <DeleteResultButton jobId={jobId} />}
    </Screen>
  );
}
