import { listingCheckContract } from '@shelfgrade/core/checks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renderCheckFailure } from '../../../src/components/checks/result/CheckFailure';
import { CheckResultScreen } from '../../../src/components/checks/result/CheckResultScreen';
import { VariationPicker } from '../../../src/components/checks/result/VariationPicker';
import { JobView } from '../../../src/components/jobs/JobView';
import { Screen } from '../../../src/components/layout';
import { useJob } from '../../../src/hooks/jobs/useJob';

export default function CheckResultRoute(): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(listingCheckContract, jobId);
  if (query.data?.output?.kind === 'audit') {
    return <CheckResultScreen key={jobId} jobId={jobId} check={query.data.output} />;
  }
  return (
    <Screen title={t('common.jobs.kinds.listingCheck')}>
      <JobView
        query={query}
        progressTitle={t('checks.result.progress')}
        renderFailure={renderCheckFailure}
      >
        {(output) => output.kind === 'variations' && <VariationPicker parent={output} />}
      </JobView>
    </Screen>
  );
}
