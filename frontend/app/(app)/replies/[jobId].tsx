import { buyerReplyContract } from '@shelfgrade/core/replies';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobView } from '../../../src/components/jobs/JobView';
import { Screen } from '../../../src/components/layout';
import { DraftedReply } from '../../../src/components/replies/DraftedReply';
import { useJob } from '../../../src/hooks/jobs/useJob';

export default function ReplyRoute(): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(buyerReplyContract, jobId);
  if (query.data?.output) {
    return <DraftedReply key={jobId} job={query.data.job} draft={query.data.output} />;
  }
  return (
    <Screen title={t('common.jobs.kinds.buyerReply')}>
      <JobView query={query} progressTitle={t('replies.drafting')}>
        {() => null}
      </JobView>
    </Screen>
  );
}
