import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../interfaces';

export function createConnectivity(apiBaseUrl: string): ConnectivityService {
  // By default NetInfo probes a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.status < 500,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Null means not yet known, which counts as online.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
