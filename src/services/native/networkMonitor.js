import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetworkMonitor(apiUrl) {
  // The default probe on iOS goes to a Google host.
  configure({ reachabilityUrl: `${apiUrl}/health` });
  return {
    /** Calls `listener(isConnected)`; an unknown state counts as connected. */
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
