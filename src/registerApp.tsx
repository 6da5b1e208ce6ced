import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from './services/Services';
import { ServicesContext } from './state/useServices';

/** Starts the app on `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  const routeContext = require.context('./app');

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
