import type { Failure } from '@shelfgrade/core/errors';
import type { Job, JobContract } from '@shelfgrade/core/jobs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../hooks/jobs/useJob';
import { EmptyState } from '../common';
import { JobView } from '../jobs/JobView';
import { Screen } from '../layout';
import { LinkSellerCard } from '../seller/LinkSellerCard';
import { TOOLS } from '../tools/toolCatalog';
import type { TextToolKind } from './TextToolForm';

/** The failures that a retry with the same input cannot help. */
const INPUT_FAILURE_CODES = [
  'productNotFound',
  'shortLinkUnresolved',
  'textLanguageUnsupported',
  'sellerLinkRequired',
] as const;

interface TextToolResultProps<Output> {
  kind: TextToolKind;
  contract: JobContract<unknown, Output>;
  children: (output: Output, job: Job) => ReactNode;
}

/** The screen of a text tool's job: its progress, its failure or the result that `children` renders. */
export function TextToolResult<Output>({
  kind,
  contract,
  children,
}: TextToolResultProps<Output>): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(contract, jobId);

  function renderFailure(failure: Failure): ReactNode {
    const code = INPUT_FAILURE_CODES.find((candidate) => candidate === failure.code);
    const canPasteInstead = code === 'sellerLinkRequired' && kind !== 'categoryCheck';
    return (
      code && (
        <>
          <EmptyState
            icon={TOOLS[kind].icon}
            tone="warning"
            title={t(`textTools.failures.${code}`)}
            message={
              canPasteInstead
                ? t('textTools.failures.pasteInstead')
                : t(`errors.${code}`, { replace: failure.parameters })
            }
            action={{
              label: t('textTools.failures.changeInput'),
              onPress: () => router.dismissTo(TOOLS[kind].route),
            }}
          />
          {code === 'sellerLinkRequired' && (
            <LinkSellerCard message={t('textTools.failures.linkBenefit')} />
          )}
        </>
      )
    );
  }

  return (
    <Screen title={t(`common.jobs.kinds.${kind}`)}>
      <JobView
        query={query}
        progressTitle={t(`textTools.${kind}.progress`)}
        renderFailure={renderFailure}
      >
        {children}
      </JobView>
    </Screen>
  );
}
