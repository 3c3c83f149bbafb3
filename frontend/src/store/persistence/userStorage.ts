import { Mutex } from 'es-toolkit';
import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createChunkedStorage } from './chunkedStorage';

export const CACHE_KEY_PREFIX = 'cache:';

export interface UserStorageOptions {
  /** False for a key whose stored value could not be read and must not be overwritten. */
  canWrite: (key: string) => boolean;
  /** Reports whether the latest write of unsynced work succeeded. */
  onQueueWrite: (isSaved: boolean) => void;
}

function getUserPrefix(userId: string | null): string {
  return `user:${userId ?? ''}:`;
}

export function eraseUserStorage(
  keyValueStorage: KeyValueStorage,
  userId: string | null,
): Promise<void> {
  return createChunkedStorage(keyValueStorage).removeByPrefix(getUserPrefix(userId));
}

/** The redux-persist storage engine of one user. When storage is full, the cache gives way to the queues. */
export function createUserStorage(
  keyValueStorage: KeyValueStorage,
  userId: string | null,
  { canWrite, onQueueWrite }: UserStorageOptions,
): Storage {
  const storage = createChunkedStorage(keyValueStorage);
  const userPrefix = getUserPrefix(userId);
  const writeLock = new Mutex();

  async function writeQueues(key: string, value: string): Promise<void> {
    await storage.writeValue(key, value).catch(async () => {
      await storage.removeByPrefix(userPrefix + CACHE_KEY_PREFIX);
      await storage.writeValue(key, value);
    });
    onQueueWrite(true);
  }

  return {
    getItem: (key) => storage.readValue(userPrefix + key),
    removeItem: (key) => storage.removeByPrefix(userPrefix + key),
    async setItem(key, value) {
      const isCache = key.startsWith(CACHE_KEY_PREFIX);
      await writeLock.acquire();
      try {
        if (!canWrite(key)) return;
        await (isCache ? storage.writeValue : writeQueues)(userPrefix + key, value);
      } catch (error) {
        console.info(`Storing key ${key} failed: ${String(error)}`);
        if (!isCache) onQueueWrite(false);
      } finally {
        writeLock.release();
      }
    },
  };
}
