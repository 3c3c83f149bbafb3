import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isQueryCurrent = false;

    // `isConnected` is ignored: on Android it is false for a transport that expo-network does not know.
    function reportState({ isInternetReachable }: NetworkState): void {
      isQueryCurrent = false;
      listener(isInternetReachable !== false);
    }

    async function queryState(): Promise<void> {
      isQueryCurrent = true;
      const networkState = await getNetworkStateAsync();
      if (isQueryCurrent) reportState(networkState);
    }

    void queryState();
    const networkSubscription = addNetworkStateListener(reportState);
    // Android can block the network of a background app, and expo-network has no event for unblocking.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void queryState();
    });
    return () => {
      isQueryCurrent = false;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
