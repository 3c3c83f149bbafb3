import type { EpochMs } from '@gablebid/domain';
import { useCallback, useSyncExternalStore } from 'react';

/** Renders again at `deadlineAt` and returns true from then on. */
export function useHasTimePassed(deadlineAt: EpochMs | null): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer =
        deadlineAt === null ? undefined : setTimeout(onChange, deadlineAt - Date.now() + 10);
      return () => clearTimeout(timer);
    },
    [deadlineAt],
  );
  return useSyncExternalStore(subscribe, () => deadlineAt !== null && Date.now() >= deadlineAt);
}
