import { listingRewriteContract } from '@shelfgrade/core/checks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RewriteActions, RewriteResult } from '../../../src/components/checks/editor/RewriteResult';
import { JobView } from '../../../src/components/jobs/JobView';
import { Screen } from '../../../src/components/layout';
import { useJob } from '../../../src/hooks/jobs/useJob';

export default function RewriteRoute(): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(listingRewriteContract, jobId);
  const rewrite = query.data?.output;
  return (
    <Screen
      title={t('common.jobs.kinds.listingRewrite')}
      footer={rewrite && <RewriteActions jobId={jobId} rewrite={rewrite} />}
    >
      <JobView query={query} progressTitle={t('checks.rewrite.progress')}>
        {(output, job) => <RewriteResult job={job} rewrite={output} />}
      </JobView>
    </Screen>
  );
}
