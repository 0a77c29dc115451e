import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/sync/deviceSignals';

/**
 * Reports whether the device has a network; the services learn from their own requests whether the
 * server answers. NetInfo's `isInternetReachable` is not used, because it means "Google answers",
 * which is false on a private network that reaches only the agency's server.
 */
export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls Google on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let lastIsConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        // Null means that the state is still unknown.
        const isConnected = state.isConnected !== false;
        if (isConnected === lastIsConnected) return;
        lastIsConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
