const TICK_INTERVAL_MS = 5000;
const MAX_IDLE_TICK_COUNT = 12;

export interface StallTimeout {
  signal: AbortSignal;
  restartTimeout: () => void;
  cancelTimeout: () => void;
}

/**
 * Aborts `signal` after a minute without a restart. It counts timer ticks, not elapsed time, because
 * iOS continues an upload while the app is suspended and cannot receive its progress.
 */
export function startStallTimeout(): StallTimeout {
  const abortController = new AbortController();
  let idleTickCount = 0;
  const timer = setInterval(() => {
    idleTickCount += 1;
    if (idleTickCount < MAX_IDLE_TICK_COUNT) return;
    clearInterval(timer);
    abortController.abort();
  }, TICK_INTERVAL_MS);

  return {
    signal: abortController.signal,
    restartTimeout() {
      idleTickCount = 0;
    },
    cancelTimeout: () => clearInterval(timer),
  };
}
