import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { UserContext } from '../src/context/UserContext';
import { useSignedInUser } from '../src/hooks/auth/useSignedInUser';
import { useDeviceEvents } from '../src/hooks/common/useDeviceEvents';
import { AppThemeProvider } from '../src/theme/AppThemeProvider';

export { ErrorFallback as ErrorBoundary } from '../src/components/layout/ErrorFallback';

export default function RootLayout(): ReactNode {
  const user = useSignedInUser();
  const isSessionKnown = user !== undefined;
  useDeviceEvents();

  useEffect(() => {
    if (isSessionKnown) {
      void hideAsync();
    }
  }, [isSessionKnown]);

  if (!isSessionKnown) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <UserContext value={user}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={user !== null}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={user === null}>
                <Stack.Screen name="sign-in" />
                <Stack.Screen name="sign-up" />
                <Stack.Screen name="reset-password" />
              </Stack.Protected>
            </Stack>
          </UserContext>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
