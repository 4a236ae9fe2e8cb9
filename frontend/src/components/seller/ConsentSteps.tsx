import type { ConsentRenewal } from '@shelfgrade/core/seller';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useSession } from '../../context/SessionContext';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useCompleteSellerLink, useStartSellerLink } from '../../hooks/seller/useLinkActions';
import { showToast } from '../../store/toastStore';
import { getFailure } from '../../utils/getFailure';
import { goBack } from '../../utils/goBack';
import { AppText, Card, EmptyState, ErrorNotice, ErrorState } from '../common';

export function ConsentFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const startLink = useStartSellerLink();
  return (
    <EmptyState
      icon="unlink-outline"
      tone="warning"
      title={t('seller.link.failedTitle')}
      message={getErrorMessage(startLink.error ?? error)}
      action={{
        label: t('common.retry'),
        isLoading: startLink.isPending,
        onPress: () => startLink.mutate({}),
      }}
    />
  );
}

/** Waits for a tap, so that a link from outside cannot start a consent unnoticed. */
export function RenewalPrompt({ renewal }: { renewal: ConsentRenewal }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const startLink = useStartSellerLink();
  return (
    <>
      <EmptyState
        icon="link-outline"
        title={t('seller.link.renewalTitle')}
        message={t('seller.link.renewalMessage', { email: user.email ?? 'Shelfgrade' })}
        action={{
          label: t('seller.link.renewalAction'),
          isLoading: startLink.isPending,
          onPress: () => startLink.mutate({ renewal }),
        }}
      />
      <ErrorNotice error={startLink.error} />
    </>
  );
}

/** Activates the link and returns to the screen on which linking started. */
export function LinkActivation({ activationCode }: { activationCode: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate, error, isSuccess } = useCompleteSellerLink();

  useEffect(() => mutate({ activationCode }), [mutate, activationCode]);

  useEffect(() => {
    if (isSuccess) {
      showToast(t('seller.link.completed'));
      goBack();
    }
  }, [isSuccess, t]);

  if (error) {
    return getFailure(error).code === 'consentExpired' ? (
      <ConsentFailure error={error} />
    ) : (
      <ErrorState error={error} onRetry={() => mutate({ activationCode })} />
    );
  }
  return (
    <Card
      align="center"
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('seller.link.completing')}
    >
      <ActivityIndicator size="large" />
      <AppText variant="subheading" align="center">
        {t('seller.link.completing')}
      </AppText>
    </Card>
  );
}
