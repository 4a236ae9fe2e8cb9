import { MARKET_CHECK_STAGES, marketCheckContract } from '@shelfgrade/core/market';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../src/components/common';
import { JobView } from '../../../src/components/jobs/JobView';
import { Screen } from '../../../src/components/layout';
import { MarketCheckResult } from '../../../src/components/market/MarketCheckResult';
import { useJob } from '../../../src/hooks/jobs/useJob';

export default function MarketCheckResultRoute(): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(marketCheckContract, jobId);
  return (
    <Screen title={t('tools.names.marketCheck')}>
      <JobView
        query={query}
        progressTitle={t('market.progress')}
        stages={MARKET_CHECK_STAGES.map((value) => ({ value, label: t(`market.stages.${value}`) }))}
        renderFailure={({ code }) =>
          code === 'marketProductNotRecognized' ? (
            <EmptyState
              icon="help"
              tone="warning"
              title={t('market.notRecognizedTitle')}
              message={t(`errors.${code}`)}
              action={{
                label: t('market.changeProduct'),
                onPress: () => router.dismissTo('/market-check'),
              }}
            />
          ) : undefined
        }
      >
        {(output, job) => <MarketCheckResult output={output} job={job} />}
      </JobView>
    </Screen>
  );
}
