import { create } from 'zustand';

interface ConnectivityState {
  /** The device has a network interface up. */
  isConnected: boolean;
  /** False from a network failure or a timeout until the next response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}
