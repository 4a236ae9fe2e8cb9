import type { ListingCheck } from '@shelfgrade/core/checks';
import { getIssueTopic } from '@shelfgrade/core/seller';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../common';

export function CheckNotices({
  check: { result, failedParts, suppressionIssue },
}: {
  check: ListingCheck;
}): ReactNode {
  const { t } = useTranslation();
  const parts = failedParts.map((part) => t(`checks.result.parts.${part}`)).join(', ');
  return (
    <>
      {suppressionIssue?.suppression && (
        <Notice
          tone="error"
          icon="eye-off"
          title={t(`seller.issues.statuses.${suppressionIssue.suppression}`)}
          message={`${suppressionIssue.message}\n${t(`seller.issueSteps.${getIssueTopic(suppressionIssue)}`)}`}
        />
      )}
      {failedParts.length > 0 && (
        <Notice tone="warning" message={t('checks.result.failedParts', { parts })} />
      )}
      {!result.hasWordingRules && <Notice message={t('checks.result.noWordingRules')} />}
      {result.findings.length === 0 && !suppressionIssue && (
        <Notice tone="primary" message={t('checks.result.noFindings')} />
      )}
    </>
  );
}
