import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  type ReportTarget,
} from '@shelfgrade/core/reports';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { AppText, Button, Column, Dialog, ErrorNotice, TextField } from '../common';

interface ReportDialogProps {
  target: ReportTarget;
  onClose: () => void;
  onReported: () => void;
}

/** Choosing a reason sends the report. */
export function ReportDialog({ target, onClose, onReported }: ReportDialogProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [note, setNote] = useState('');
  const report = useMutation(
    useApi().reportItem.mutationOptions({
      onSuccess: () => {
        onReported();
        onClose();
        void queryClient.invalidateQueries();
      },
    }),
  );
  const reasonButtons = REPORT_REASONS.map((reason) => (
    <Button
      key={reason}
      variant="outlined"
      label={t(`common.ai.reasons.${reason}`)}
      isDisabled={report.isPending}
      isLoading={report.isPending && report.variables.reason === reason}
      onPress={() => report.mutate({ ...target, reason, note: note.trim() || undefined })}
    />
  ));
  return (
    <Dialog title={t('common.ai.report')} isOpen onClose={onClose}>
      <AppText color="neutral">{t('common.ai.reportExplanation')}</AppText>
      <TextField
        label={t('common.ai.reportNote')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REPORT_NOTE_LENGTH}
      />
      <ErrorNotice error={report.error} />
      {/* As fixed actions, the buttons would leave no room for the field above the keyboard. */}
      <Column>{reasonButtons}</Column>
    </Dialog>
  );
}
