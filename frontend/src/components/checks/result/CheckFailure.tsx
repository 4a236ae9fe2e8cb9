import { AppError, type Failure } from '@shelfgrade/core/errors';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks/common/useErrorMessage';
import { goBack } from '../../../utils/goBack';
import { Button, EmptyState } from '../../common';
import { LinkSellerCard } from '../../seller/LinkSellerCard';

function openPasteScreen(): void {
  router.replace('/checks/paste');
}

function ProductNotFound({ failure }: { failure: Failure }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <EmptyState
        icon="search"
        tone="warning"
        title={t('checks.result.notFoundTitle')}
        message={getErrorMessage(new AppError(failure.code, failure.parameters))}
        action={{ label: t('checks.result.changeProduct'), onPress: goBack }}
      />
      <Button variant="text" label={t('checks.form.pasteInstead')} onPress={openPasteScreen} />
    </>
  );
}

function SellerLinkRequired(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="clipboard-outline"
        title={t('checks.result.noAccessTitle')}
        message={t('checks.result.noAccessMessage')}
        action={{ label: t('checks.form.pasteInstead'), onPress: openPasteScreen }}
      />
      <LinkSellerCard message={t('checks.result.linkBenefit')} />
    </>
  );
}

/** Returns the next step after a failure that a retry cannot help, and otherwise undefined. */
export function renderCheckFailure(failure: Failure): ReactNode {
  switch (failure.code) {
    case 'productNotFound':
    case 'shortLinkUnresolved':
      return <ProductNotFound failure={failure} />;
    case 'sellerLinkRequired':
      return <SellerLinkRequired />;
    default:
      return undefined;
  }
}
