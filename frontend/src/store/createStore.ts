import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { cacheSlice, type CacheState } from './cacheSlice';
import { connectionSlice, type ConnectionState } from './connectionSlice';
import { membershipSlice, type MembershipState } from './membershipSlice';
import { outboxSlice, type OutboxState } from './outboxSlice';
import { preferencesSlice, type PreferencesState } from './preferencesSlice';
import { uploadsSlice, type UploadsState } from './uploadsSlice';

const FORMAT_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 500;

export interface RootState {
  cache: CacheState;
  connection: ConnectionState;
  membership: MembershipState;
  outbox: OutboxState;
  preferences: PreferencesState;
  uploads: UploadsState;
}

export type AppStore = Store<RootState>;

export interface PersistedStore {
  store: AppStore;
  /** Writes outstanding changes and stops persisting. */
  close(): Promise<void>;
  /** Deletes everything stored for the user. */
  purge(): Promise<void>;
}

/** Creates the store of one user (null when signed out) and resolves once it is restored. */
export async function createStore(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<PersistedStore> {
  const keyPrefix = `user:${userId ?? 'none'}:`;
  const config = { storage, keyPrefix, version: FORMAT_VERSION, timeout: 0 };
  const store = configureStore({
    reducer: combineReducers({
      cache: persistReducer(
        { ...config, key: 'cache', throttle: CACHE_WRITE_INTERVAL_MS },
        cacheSlice.reducer,
      ),
      connection: connectionSlice.reducer,
      membership: persistReducer({ ...config, key: 'membership' }, membershipSlice.reducer),
      outbox: persistReducer({ ...config, key: 'outbox' }, outboxSlice.reducer),
      preferences: persistReducer(
        { ...config, key: 'preferences', keyPrefix: 'device:' },
        preferencesSlice.reducer,
      ),
      uploads: persistReducer(
        { ...config, key: 'uploads', whitelist: ['queue'] },
        uploadsSlice.reducer,
      ),
    }),
    // The default checks traverse the whole state on every action, and it can hold 10,000 prices.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const restoringPersistor = persistStore(store, null, () => resolve(restoringPersistor));
  });

  async function close(): Promise<void> {
    persistor.pause();
    await persistor.flush();
  }

  async function purge(): Promise<void> {
    await close();
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  return { store, close, purge };
}
