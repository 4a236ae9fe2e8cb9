import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { getFailure } from '../../utils/getFailure';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getFailure(error).code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.noConnection' : 'common.failedTitle')}
      message={getErrorMessage(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
