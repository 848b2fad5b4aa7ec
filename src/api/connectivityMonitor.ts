import { onlineManager } from '@tanstack/react-query';

import type { NetworkService } from '../services/types';
import { selectIsOnline, useConnectivityStore } from '../stores/connectivity';

import type { ApiClient } from './client';

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps the connectivity store and TanStack Query's online flag current. After a request fails,
 * it probes the server until one succeeds. Returns the function that stops it.
 */
export function monitorConnectivity(api: ApiClient, network: NetworkService): () => void {
  function probeServer() {
    const { isConnected, isServerReachable } = useConnectivityStore.getState();
    if (isConnected && !isServerReachable) {
      // The client records the outcome of every request.
      api.GET('/healthz').catch(() => undefined);
    }
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  onlineManager.setOnline(selectIsOnline(useConnectivityStore.getState()));
  const unsubscribeFromStore = useConnectivityStore.subscribe((state) => {
    onlineManager.setOnline(selectIsOnline(state));
  });
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    useConnectivityStore.setState({ isConnected });
    probeServer();
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
