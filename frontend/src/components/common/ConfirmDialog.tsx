import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'hasOwnList'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  tone?: Tone;
  isLoading?: boolean;
  /** The failure of the confirmed action. */
  error?: unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  tone = 'error',
  isLoading,
  error,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={confirmLabel} tone={tone} isLoading={isLoading} onPress={onConfirm} />
      <Button
        label={t('common.cancel')}
        variant="text"
        tone="neutral"
        onPress={dialogProps.onClose}
      />
    </>
  );
  return (
    <Dialog {...dialogProps} actions={actions}>
      <AppText color="neutral">{message}</AppText>
      {children}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
