import { once } from 'es-toolkit';
import { signOut, type User } from 'firebase/auth';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createStore, type PersistedStore } from '@/store/createStore';
import { eraseUserStorage, hasOtherUserStorage } from '@/store/persistence/userStorage';
import { LOCAL_MEDIA_DIRECTORY } from '@/store/uploadsSlice';

import { evictProjectsWithMedia, selectCachedProjectIds } from './evictProjects';
import { followNetwork, startSync } from './startSync';
import type { SyncContext } from './syncContext';
import { deleteLocalMedia } from './uploads/localMedia';

export type SessionUser = Pick<User, 'uid' | 'email' | 'emailVerified'>;

/** The store and synchronization of one user, or of nobody while signed out. */
export interface Session extends PersistedStore {
  user: SessionUser | null;
  /** Stops synchronizing. Unsynced work stays on the device for the user's next sign-in. */
  close(): Promise<void>;
  isClosed(): boolean;
  /** Deletes the user's data from the device and signs out. */
  purgeAndSignOut(): Promise<void>;
}

export interface SessionOptions extends Omit<SyncContext, 'store' | 'flush' | 'userId' | 'signal'> {
  keyValueStorage: KeyValueStorage;
  onRemovedByAdmin?: () => void;
}

export async function openSession(
  options: SessionOptions,
  user: SessionUser | null,
): Promise<Session> {
  const { keyValueStorage, fileStorage, firebase } = options;
  const userId = user?.uid ?? null;
  const persistedStore = await createStore(keyValueStorage, userId);
  const { store, flush, areQueuesUnreadable } = persistedStore;
  const abortController = new AbortController();

  const stopFollowingNetwork = followNetwork({ ...options, store });
  const stopSync =
    userId && !areQueuesUnreadable
      ? startSync(
          { ...options, store, flush, userId, signal: abortController.signal },
          endMembership,
        )
      : null;

  const close = once(async () => {
    abortController.abort();
    stopSync?.();
    stopFollowingNetwork();
    await persistedStore.close();
  });

  /** Users share one directory, so files that the store does not list stay until the last user is erased. */
  async function deleteUserMedia(): Promise<void> {
    if (!(await hasOtherUserStorage(keyValueStorage, userId))) {
      return fileStorage.deleteDirectory(LOCAL_MEDIA_DIRECTORY);
    }
    const state = store.getState();
    await deleteLocalMedia(
      fileStorage,
      Object.values(state.uploads.queue).map(({ capture }) => capture),
    );
    await evictProjectsWithMedia({ store, fileStorage }, selectCachedProjectIds(state));
  }

  async function purgeAndSignOut(): Promise<void> {
    await close();
    try {
      // The files go first, because only the stored state lists them after a kill.
      await deleteUserMedia();
      await eraseUserStorage(keyValueStorage, userId);
    } finally {
      // The closed store persists nothing, so the user must not keep working in it.
      await signOut(firebase.auth);
    }
  }

  function endMembership(wasRemovedByAdmin: boolean): void {
    if (wasRemovedByAdmin) options.onRemovedByAdmin?.();
    void purgeAndSignOut();
  }

  const isClosed = (): boolean => abortController.signal.aborted;
  return { user, store, flush, areQueuesUnreadable, close, isClosed, purgeAndSignOut };
}
