import { AppError, type ErrorCode, type Failure } from '@shelfgrade/core/errors';
import type { CutOutWarning } from '@shelfgrade/core/photos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { EmptyState, Notice } from '../common';

const UNUSABLE_PHOTO_CODES: ErrorCode[] = ['photoTooSmall', 'photoWithoutProduct', 'notFound'];

/** True for a failure that a retry with the same photo would repeat. */
export function isUnusablePhoto(failure: Failure): boolean {
  return UNUSABLE_PHOTO_CODES.includes(failure.code);
}

export function UnusablePhoto({
  failure,
  formRoute,
}: {
  failure: Failure;
  formRoute: string;
}): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="camera-outline"
      tone="warning"
      title={t('photos.unusable')}
      message={getErrorMessage(new AppError(failure.code, failure.parameters))}
      action={{ label: t('photos.retake'), onPress: () => router.dismissTo(formRoute) }}
    />
  );
}

export function CutOutWarnings({
  warnings,
  formRoute,
}: {
  warnings: CutOutWarning[];
  formRoute: string;
}): ReactNode {
  const { t } = useTranslation();
  return warnings.length === 0 ? null : (
    <Notice
      tone="warning"
      message={warnings.map((warning) => t(`photos.warnings.${warning}`)).join('\n\n')}
      action={{ label: t('photos.retake'), onPress: () => router.dismissTo(formRoute) }}
    />
  );
}
