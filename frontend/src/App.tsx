import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServicesContext } from './context/ServicesContext';
import type { Services } from './services';

// The root layout hides the splash screen once it knows who is signed in.
void preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
