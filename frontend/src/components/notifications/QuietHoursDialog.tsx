import { zodResolver } from '@hookform/resolvers/zod';
import type { Settings } from '@shelfgrade/core/account';
import { parseTimeInput } from '@shelfgrade/core/notifications';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateSettings } from '../../hooks/settings/useSettings';
import { AppText, Button, Dialog, Row } from '../common';
import { TimeField } from './TimeField';

const timeSchema = z.string().transform(parseTimeInput).pipe(z.string());
const formSchema = z
  .object({ quietStart: timeSchema, quietEnd: timeSchema })
  .refine(({ quietStart, quietEnd }) => quietStart !== quietEnd, {
    path: ['quietEnd'],
    error: 'sameTime',
  });

interface QuietHoursDialogProps {
  settings: Settings;
  isOpen: boolean;
  onClose: () => void;
}

export function QuietHoursDialog({ settings, isOpen, onClose }: QuietHoursDialogProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { quietStart, quietEnd, timeZone } = settings;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { quietStart, quietEnd },
    // The typed times survive the rollback of a failed save.
    resetOptions: { keepDirtyValues: true },
  });
  const saveTimes = handleSubmit((times) => {
    updateSettings(times);
    onClose();
  });
  const submitForm = (): void => void saveTimes();

  return (
    <Dialog
      title={t('notifications.quietHours')}
      isOpen={isOpen}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Row gap="md" align="flex-start">
        <TimeField
          control={control}
          name="quietStart"
          label={t('notifications.quietStart')}
          onSubmit={submitForm}
        />
        <TimeField
          control={control}
          name="quietEnd"
          label={t('notifications.quietEnd')}
          onSubmit={submitForm}
        />
      </Row>
      <AppText variant="caption" color="neutral">
        {t('notifications.timeZoneNote', { timeZone })}
      </AppText>
    </Dialog>
  );
}
