import { once } from 'es-toolkit';
import { signOut, type User } from 'firebase/auth';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createStore, type AppStore } from '@/store/createStore';

import { followNetwork, startSync } from './startSync';
import type { SyncContext } from './syncContext';

/** The store and synchronization of one user, or of nobody while signed out. */
export interface Session {
  user: User | null;
  store: AppStore;
  /** Stops synchronizing. Unsynced work stays on the device for the user's next sign-in. */
  close(): Promise<void>;
  /** Deletes the user's data from the device and signs out. */
  purgeAndSignOut(): Promise<void>;
}

export interface SessionOptions extends Omit<SyncContext, 'store' | 'user'> {
  keyValueStorage: KeyValueStorage;
}

export async function openSession(options: SessionOptions, user: User | null): Promise<Session> {
  const { store, ...persistence } = await createStore(options.keyValueStorage, user?.uid ?? null);
  const stops = [followNetwork({ ...options, store })];

  const close = once(async () => {
    stops.forEach((stop) => stop());
    await persistence.close();
  });

  async function purgeAndSignOut(): Promise<void> {
    await close();
    await persistence.purge();
    await signOut(options.firebase.auth);
  }

  if (user) stops.unshift(startSync({ ...options, store, user }, () => void purgeAndSignOut()));
  return { user, store, close, purgeAndSignOut };
}
