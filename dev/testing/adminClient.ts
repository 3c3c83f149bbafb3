import { randomUUID } from 'node:crypto';

import type { Member } from '@gablebid/domain';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

import { createEmulatorClient } from '../emulatorClient';
import { DEMO_PASSWORD } from '../seed/demoLogins';

/** A client of the Functions emulator that is signed in as `member`. */
export async function createFunctionsClient({ email }: Member): Promise<Functions> {
  const client = createEmulatorClient({ persistence: inMemoryPersistence, appName: randomUUID() });
  await signInWithEmailAndPassword(client.auth, email, DEMO_PASSWORD);
  return client.functions;
}
