import type { ReactNode } from 'react';
import { AuthScreen } from '../src/components/auth/AuthScreen';
import { CredentialsForm } from '../src/components/auth/CredentialsForm';

export default function SignInRoute(): ReactNode {
  return (
    <AuthScreen>
      <CredentialsForm mode="signIn" />
    </AuthScreen>
  );
}
