import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services';
import type { Launcher } from '@/services/launcher';
import { ErrorState } from '../ui/ErrorState';
import { ICON_FONTS } from '../ui/Icon';
import { ScrollScreen } from '../ui/Screen';
import { OverlayHost } from './OverlayHost';

function ReadyApp({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const appearance = useStore(services.settings.store, (state) => state.preferences.appearance);
  return (
    <ServicesProvider services={services}>
      <ThemeProvider appearance={appearance}>
        <OverlayHost>{children}</OverlayHost>
      </ThemeProvider>
    </ServicesProvider>
  );
}

/** Keeps the splash screen up until the fonts and the services are ready, then renders the router. */
export function AppRoot({ launcher, children }: PropsWithChildren<{ launcher: Launcher }>): ReactNode {
  const launch = useStore(launcher.store);
  const [areFontsLoaded, fontError] = useFonts({ JetBrainsMono_700Bold, ...ICON_FONTS });
  const isLoading = launch.status === 'opening' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <ThemeProvider appearance="dark" />;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {launch.status === 'ready' ? (
          <ReadyApp services={launch.services}>{children}</ReadyApp>
        ) : (
          <ThemeProvider appearance="dark">
            <ScrollScreen>
              <ErrorState
                title="Couldn't open your data"
                error={launch.error}
                fallbackMessage="Your routes and runs have not been touched. Check that the phone has free storage, then try again."
                onRetry={launcher.retryLaunch}
              />
            </ScrollScreen>
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
