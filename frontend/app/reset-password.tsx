import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '../src/components/auth/AuthScreen';
import { PasswordResetForm } from '../src/components/auth/PasswordResetForm';

export default function ResetPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <AuthScreen>
      <PasswordResetForm initialEmail={email} />
    </AuthScreen>
  );
}
