import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { areas } from './areas';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FontScaleProvider } from './components/FontScaleProvider';
import { OverlayProvider } from './components/OverlayProvider';
import { PeopleProvider } from './components/PeopleProvider';
import { PortsProvider } from './context/PortsContext';
import { SessionProvider } from './context/SessionContext';
import { AreasProvider } from './navigation/AreasContext';
import { Navigation } from './navigation/Navigation';
import { usePendingAppLink } from './navigation/usePendingAppLink';
import { SessionGate } from './screens/onboarding/exports';
import { CodeReviewGate } from './screens/recovery/exports';
import type { Ports } from './services/ports';
import { sessionFor } from './services/session/sessionFor';
import { ThemeContext, useSystemTheme } from './theme';
import { fonts } from './theme/fonts';

// Only a call's own answer says whether its server can be reached, and a failure is shown at once.
const REMOTE_CALLS = { networkMode: 'always', retry: false } as const;

export function App({ ports }: { ports: Ports }): ReactElement {
  const theme = useSystemTheme();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: REMOTE_CALLS, mutations: REMOTE_CALLS } }),
  );

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <PortsProvider value={ports}>
          <AreasProvider value={areas}>
            <SessionProvider value={sessionFor(ports, areas)}>
              <QueryClientProvider client={queryClient}>
                <ThemeContext value={theme}>
                  <FontScaleProvider>
                    <Screens />
                  </FontScaleProvider>
                </ThemeContext>
              </QueryClientProvider>
            </SessionProvider>
          </AreasProvider>
        </PortsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactElement {
  const pendingAppLink = usePendingAppLink();
  const [areFontsLoaded, fontError] = useFonts(fonts);

  return (
    <OverlayProvider>
      <ErrorBoundary>
        <SessionGate areFontsLoading={!areFontsLoaded && !fontError}>
          <PeopleProvider>
            <CodeReviewGate>
              <Navigation pendingAppLink={pendingAppLink} />
            </CodeReviewGate>
          </PeopleProvider>
        </SessionGate>
      </ErrorBoundary>
    </OverlayProvider>
  );
}
