import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';
import { ToastHost } from '../../src/components/layout/ToastHost';
import { AppLock } from '../../src/components/lock/AppLock';
import { SessionProvider } from '../../src/context/SessionContext';
import { UserContext } from '../../src/context/UserContext';
import { usePushRegistration } from '../../src/hooks/notifications/usePushRegistration';
import { useSettingsSync } from '../../src/hooks/settings/useSettingsSync';

export { ErrorFallback as ErrorBoundary } from '../../src/components/layout/ErrorFallback';

// A screen opened by a link gets the tabs beneath it, so that Android's back button leads Home.
export const unstable_settings = { anchor: '(tabs)' };

function SignedInScreens(): ReactNode {
  useSettingsSync();
  usePushRegistration();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}

export default function SignedInLayout(): ReactNode {
  const user = use(UserContext);
  if (!user) {
    return null;
  }
  return (
    <SessionProvider key={user.uid} user={user}>
      <AppLock>
        <SignedInScreens />
      </AppLock>
    </SessionProvider>
  );
}
