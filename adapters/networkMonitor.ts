import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/sync/deviceSignals';

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // By default NetInfo polls Google on iOS, and on Android trusts the system's own check against
  // Google, which fails on a private network that reaches only the agency's server.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let lastIsConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        // Each field is null while it is being determined.
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        if (isConnected === lastIsConnected) return;
        lastIsConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
