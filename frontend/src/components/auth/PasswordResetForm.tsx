import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../context/ServicesContext';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useLanguage } from '../../hooks/common/useLanguage';
import { AppText, Button, ErrorNotice, Notice } from '../common';
import { EmailField, emailSchema } from './EmailField';

const formSchema = z.object({ email: emailSchema });

export function PasswordResetForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { authentication } = useServices();
  const action = useAuthAction();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit(({ email }) =>
    action.mutate(() => authentication.sendPasswordReset(email, language)),
  );

  return (
    <>
      <AppText role="heading" variant="title">
        {t('auth.reset.title')}
      </AppText>
      <AppText color="neutral">{t('auth.reset.explanation')}</AppText>
      <ErrorNotice error={action.error} />
      {action.isSuccess && <Notice tone="primary" message={t('auth.reset.sent')} />}
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <EmailField
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
            enterKeyHint="send"
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      <Button
        label={t('auth.reset.submit')}
        isLoading={action.isPending}
        onPress={() => void submitForm()}
      />
      <Button
        variant="text"
        label={t('auth.reset.back')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </>
  );
}
