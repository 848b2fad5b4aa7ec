import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export function createNetworkService(): NetworkService {
  // NetInfo's reachability check polls a Google host. The API client probes our server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until the system reports, which must not read as offline.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
