import { onAuthStateChanged } from 'firebase/auth';

import { openSession, type Session, type SessionOptions } from './openSession';
import type { StopFunction } from './syncContext';

/** Opens a session for each user who signs in, after the previous one has closed. */
export function followAuthState(
  options: SessionOptions,
  onSession: (session: Session) => void,
): StopFunction {
  let latestSession: Promise<Session | null> = Promise.resolve(null);

  const unsubscribe = onAuthStateChanged(options.firebase.auth, (user) => {
    latestSession = latestSession.then(async (previousSession) => {
      await previousSession?.close();
      const session = await openSession(options, user);
      onSession(session);
      return session;
    });
  });

  return () => {
    unsubscribe();
    void latestSession.then((session) => session?.close());
  };
}
