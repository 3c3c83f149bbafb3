import { delay } from 'es-toolkit';

import { deviceNetworkMonitor, type NetworkMonitor } from '@/services/networkMonitor';

// Chromium's offline emulation can fire its event before it blocks requests.
const PROBE_DELAY_MS = 250;

async function isDevServerReachable(): Promise<boolean> {
  await delay(PROBE_DELAY_MS);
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
