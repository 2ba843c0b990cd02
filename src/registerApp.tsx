import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppRoot } from './components/root/AppRoot';
import type { Adapters } from './ports';
import { routeContext } from './routeContext';
import { launchServices, type Launcher } from './services/launcher';

/** Starts the services on `adapters` and registers the root component. Every entry point calls it once. */
export function registerApp(adapters: Adapters): Launcher {
  void SplashScreen.preventAutoHideAsync();
  const launcher = launchServices(adapters);

  function App(): ReactNode {
    return (
      <AppRoot launcher={launcher}>
        <ExpoRoot context={routeContext} />
      </AppRoot>
    );
  }

  registerRootComponent(App);
  return launcher;
}
