import { pick } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { SessionUser } from './openSession';

const STORAGE_KEY = 'device:lastUser';

/** The user who was signed in when the app last ran. Null when there was none or the read fails. */
export async function readLastUser(storage: KeyValueStorage): Promise<SessionUser | null> {
  try {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
  } catch (error) {
    console.info(`Reading key ${STORAGE_KEY} failed: ${String(error)}`);
    return null;
  }
}

export function writeLastUser(storage: KeyValueStorage, user: SessionUser | null): Promise<void> {
  return storage
    .setItem(STORAGE_KEY, JSON.stringify(user && pick(user, ['uid', 'email', 'emailVerified'])))
    .catch((error) => console.info(`Storing key ${STORAGE_KEY} failed: ${String(error)}`));
}
