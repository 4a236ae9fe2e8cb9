import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, type TextFieldProps } from '../common';

export const emailSchema = z.string().trim().pipe(z.email());

export function EmailField({ isInvalid, ...props }: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      error={isInvalid ? t('auth.emailInvalid') : undefined}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}
