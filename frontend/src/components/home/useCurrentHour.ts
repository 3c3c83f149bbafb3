import type { EpochMs } from '@gablebid/domain';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The start of the current hour. Home stays mounted for days, so its date must follow the clock. */
export function useCurrentHour(): EpochMs {
  return useSyncExternalStore(subscribeToClock, () => dayjs().startOf('hour').valueOf());
}
