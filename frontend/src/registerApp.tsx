import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routeContext = require.context('../app');

export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
