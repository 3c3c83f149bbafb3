import { deviceNetworkMonitor, type NetworkMonitor } from '@/services/networkMonitor';

function isDevServerReachable(): Promise<boolean> {
  return fetch('/status').then(
    () => true,
    () => false,
  );
}

/** A computer without any network reports offline, although its own emulators answer. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe: (listener) =>
    deviceNetworkMonitor.subscribe(async (isOnline) => {
      // The connection may have returned while the request was failing.
      listener(isOnline || (await isDevServerReachable()) || navigator.onLine);
    }),
};
