import './i18n';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './api/queryClient';
import { QUERY_CACHE_KEY } from './api/queryPersistence';
import { removeStoredSavedEvents } from './api/savedEventStorage';
import { AppProviders } from './bootstrap/AppProviders';
import { ErrorBoundary } from './bootstrap/ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { useLaunchGate } from './navigation/useLaunchGate';
import type { Services } from './services/types';
import { fontAssets } from './styles/fontAssets';

interface AppProps {
  services: Services;
  /** Called when the first screen is drawn, so that the entry point can hide the splash screen. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps) {
  const [queryClient, setQueryClient] = useState(createQueryClient);
  // A font that fails to load falls back to the system's.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const destination = useLaunchGate(services, queryClient);
  const canNavigate = (areFontsLoaded || fontError !== null) && destination !== 'pending';

  function handleError(error: unknown) {
    services.crashReporter.reportError(error);
    onReady?.();
  }

  // Cached data may be what failed to render, and would fail again on every launch.
  function discardCache() {
    services.storage.removeItem(QUERY_CACHE_KEY).catch(services.crashReporter.reportError);
    void removeStoredSavedEvents(services);
    setQueryClient(createQueryClient());
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <ErrorBoundary onError={handleError} onRestart={discardCache}>
        <AppProviders services={services} queryClient={queryClient}>
          {canNavigate && <Navigation shouldOpenNews={destination === 'news'} onReady={onReady} />}
        </AppProviders>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
