import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/hooks/useSession';

const AUTOSAVE_INTERVAL_MS = 1500;

/** Calls `save` while `isDirty`: at intervals, when the app leaves the foreground and on unmount. */
export function useAutosave(isDirty: boolean, save: () => void): void {
  const session = useSession();
  const saveIfDirty = useEffectEvent(() => {
    if (isDirty) save();
  });

  useEffect(() => {
    const timer = setInterval(() => saveIfDirty(), AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => {
      saveIfDirty();
      void session.flush();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
      saveIfDirty();
    };
  }, [session]);
}
