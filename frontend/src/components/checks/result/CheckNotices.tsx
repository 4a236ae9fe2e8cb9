import type { ListingCheck } from '@shelfgrade/core/checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../common';

export function CheckNotices({
  check: { result, failedParts },
}: {
  check: ListingCheck;
}): ReactNode {
  const { t } = useTranslation();
  const parts = failedParts.map((part) => t(`checks.result.parts.${part}`)).join(', ');
  return (
    <>
      {failedParts.length > 0 && (
        <Notice tone="warning" message={t('checks.result.failedParts', { parts })} />
      )}
      {!result.hasWordingRules && <Notice message={t('checks.result.noWordingRules')} />}
      {result.findings.length === 0 && (
        <Notice tone="primary" message={t('checks.result.noFindings')} />
      )}
    </>
  );
}
