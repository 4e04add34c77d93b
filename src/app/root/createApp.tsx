import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/core/services/services';

import { JournalApp } from './JournalApp';
import { startApp, type StartupResult } from './startApp';
import { StartupFailureScreen } from './StartupFailureScreen';
import { ThemeProvider } from './ThemeProvider';

/** Starts loading at once, and returns the root component. */
export function createApp(loadServices: () => Promise<Services>): ComponentType {
  void preventAutoHideAsync();
  const firstStartup = startApp(loadServices);

  return function App() {
    const [startup, setStartup] = useState<StartupResult | null>(null);

    useEffect(() => {
      void firstStartup.then(setStartup).then(hideSplashScreen);
    }, []);

    if (!startup) return null;
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          {startup.status === 'ready' ? (
            <JournalApp services={startup.services} queryClient={startup.queryClient} />
          ) : (
            <StartupFailureScreen
              error={startup.error}
              onRetry={() => void startApp(loadServices).then(setStartup)}
            />
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}
