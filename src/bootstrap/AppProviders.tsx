import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { ApiContext } from '../api/ApiContext';
import { createApiClient } from '../api/client';
import { ToastHost } from '../components/feedback/ToastHost';
import { ModalBackground } from '../services/ModalPortal';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { getPaperTheme } from '../styles/libraryThemes';
import { useTheme } from '../styles/theme';

import { startRuntime } from './startRuntime';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  queryClient: QueryClient;
}

/** Provides every context, and renders `children` once the stored state is loaded. */
export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  const theme = useTheme();
  const paperTheme = useMemo(() => getPaperTheme(theme), [theme]);
  const api = useMemo(() => createApiClient(services), [services]);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const runtime = startRuntime(services, api, queryClient);
    void runtime.ready.then(() => setIsReady(true));
    return runtime.stop;
  }, [services, api, queryClient]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <ApiContext value={api}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme}>
              <ModalBackground>{isReady && children}</ModalBackground>
            </PaperProvider>
            {/* After Paper's portal host, so that toasts appear above dialogs. */}
            <ToastHost />
          </QueryClientProvider>
        </ApiContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
