import { parseTimeInput } from '@shelfgrade/core/notifications';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, TextField } from '../common';

interface QuietHoursForm {
  quietStart: string;
  quietEnd: string;
}

interface TimeFieldProps {
  control: Control<QuietHoursForm>;
  name: keyof QuietHoursForm;
  label: string;
  onSubmit: () => void;
}

/** Accepts the usual spellings of a time of day, and shows it as "HH:mm" once it loses focus. */
export function TimeField({ control, name, label, onSubmit }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const errorKey = fieldState.error?.message === 'sameTime' ? 'sameTime' : 'invalidTime';
  return (
    <Column fill>
      <TextField
        label={label}
        icon="time-outline"
        value={value}
        error={fieldState.error && t(`notifications.${errorKey}`)}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={onChange}
        onBlur={() => onChange(parseTimeInput(value) ?? value)}
        onSubmitEditing={onSubmit}
      />
    </Column>
  );
}
