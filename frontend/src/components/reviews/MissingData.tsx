import { AppError, type ErrorCode, type Failure } from '@shelfgrade/core/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { EmptyState } from '../common';
import { LinkSellerCard } from '../seller/LinkSellerCard';

/** The failures that a retry cannot resolve. */
export const MISSING_DATA_CODES: ErrorCode[] = [
  'noReviewTopics',
  'noReturnTopics',
  'noReturnCauses',
  'productNotFound',
  'shortLinkUnresolved',
  'sellerLinkRequired',
  'sellerLinkExpired',
  'notFound',
];

/** Says why a job had no data. `children` offers the other ways to get some. */
export function MissingData({
  failure,
  children,
}: {
  failure: Failure;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('reviews.missingData')}
        message={getErrorMessage(new AppError(failure.code, failure.parameters))}
      />
      {children}
      {failure.code === 'sellerLinkRequired' && (
        <LinkSellerCard message={t('reviews.linkForProduct')} />
      )}
    </>
  );
}
