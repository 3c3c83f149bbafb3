import { onLog } from 'firebase/app';

import type { FakeNetworkMonitor } from './fakeNetworkMonitor';

const networkMonitors = new Set<FakeNetworkMonitor>();

onLog(
  ({ message }) => {
    if (message.includes('Received message larger than max')) {
      networkMonitors.forEach((networkMonitor) => networkMonitor.reconnectIfOnline());
    }
  },
  { level: 'error' },
);

/** Skips the minute that the SDK waits after the emulator corrupts a stream (see jest/retryListenerTests.js). */
export function reconnectOnCorruptStream(networkMonitor: FakeNetworkMonitor): void {
  networkMonitors.add(networkMonitor);
}
