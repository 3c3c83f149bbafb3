import type { NetworkMonitor } from '@/services/networkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
  reconnectIfOnline(): void;
}

export function createFakeNetworkMonitor(isInitiallyOnline = true): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;

  function setOnline(isOnline: boolean): void {
    isCurrentlyOnline = isOnline;
    listeners.forEach((listener) => listener(isOnline));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline,
    reconnectIfOnline() {
      if (!isCurrentlyOnline) return;
      setOnline(false);
      setOnline(true);
    },
  };
}
