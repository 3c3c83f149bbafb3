import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import { createId } from '@/services/createId';
import { followAuthState } from '@/sync/followAuthState';
import type { Session } from '@/sync/openSession';

/** Provides the store of whoever is signed in. Renders nothing until the first store is restored. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => followAuthState({ ...services, createId }, setSession), [services]);

  useEffect(() => {
    // The system may end a backgrounded app without notice, so throttled writes cannot wait.
    const subscription = AppState.addEventListener('change', () => void session?.flush());
    return () => subscription.remove();
  }, [session]);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>{children}</Provider>
    </SessionContext>
  );
}
