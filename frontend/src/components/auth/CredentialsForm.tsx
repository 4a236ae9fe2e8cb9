import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { z } from 'zod';
import { useServices } from '../../context/ServicesContext';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { AppText, Button, Column, ErrorNotice, Row } from '../common';
import { EmailField, emailSchema } from './EmailField';
import { PasswordField } from './PasswordField';

const MIN_PASSWORD_LENGTH = 8;

const SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1) }),
  signUp: z.object({ email: emailSchema, password: z.string().min(MIN_PASSWORD_LENGTH) }),
};

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }): ReactNode {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { platformProvider } = authentication;
  const action = useAuthAction();
  const form = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });
  const isSignUp = mode === 'signUp';
  const passwordRule = t(`auth.${mode}.passwordRule`, { count: MIN_PASSWORD_LENGTH });
  const submitForm = form.handleSubmit(({ email, password }) =>
    action.mutate(() => authentication[mode](email, password)),
  );

  return (
    <>
      <ErrorNotice error={action.error} />
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <EmailField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      />
      <Column gap="none">
        <Controller
          control={form.control}
          name="password"
          render={({ field, fieldState }) => (
            <PasswordField
              ref={field.ref}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.invalid ? passwordRule : undefined}
              hint={isSignUp ? passwordRule : undefined}
              autoComplete={isSignUp ? 'new-password' : 'current-password'}
              enterKeyHint="done"
              onSubmitEditing={() => void submitForm()}
            />
          )}
        />
        {!isSignUp && (
          <Row justify="flex-end">
            <Button
              variant="text"
              label={t('auth.reset.link')}
              onPress={() =>
                router.push({
                  pathname: '/reset-password',
                  params: { email: form.getValues('email') },
                })
              }
            />
          </Row>
        )}
      </Column>
      <Button
        label={t(`auth.${mode}.submit`)}
        isLoading={action.isPending}
        onPress={() => void submitForm()}
      />
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <AppText variant="caption" color="neutral">
          {t('auth.or')}
        </AppText>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      <Button
        variant="outlined"
        icon={`logo-${platformProvider}`}
        label={t(`auth.continueWith.${platformProvider}`)}
        isDisabled={action.isPending}
        onPress={() => action.mutate(authentication.signInWithPlatform)}
      />
      <Row justify="center" gap="xs" wrap>
        <AppText>{t(`auth.${mode}.alternativeQuestion`)}</AppText>
        <Button
          variant="text"
          label={t(`auth.${mode}.alternative`)}
          onPress={() => (isSignUp ? router.dismissTo('/sign-in') : router.push('/sign-up'))}
        />
      </Row>
    </>
  );
}
