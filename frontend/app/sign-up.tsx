import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '../src/components/auth/AuthScreen';
import { CredentialsForm } from '../src/components/auth/CredentialsForm';
import { AppText } from '../src/components/common';

export default function SignUpRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthScreen>
      <AppText role="heading" variant="title">
        {t('auth.signUp.title')}
      </AppText>
      <CredentialsForm mode="signUp" />
    </AuthScreen>
  );
}
