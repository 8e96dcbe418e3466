import './theme/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from './components/start/AppShell';
import type { Services } from './services/types';

const routeContext = require.context('../app');

/** The whole app. Each entry point builds `services` and renders this. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppShell services={services}>
      <ExpoRoot context={routeContext} />
    </AppShell>
  );
}
