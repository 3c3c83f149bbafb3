import { createEmulatorClient } from '@gablebid/dev/emulatorClient';
import { DEMO_PASSWORD } from '@gablebid/dev/seed/demoLogins';
import { createMemoryStorage } from '@gablebid/dev/testing/device/memoryStorage';
import { createCompany } from '@gablebid/dev/testing/server';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { createAuthPersistence } from './authPersistence';

// The .tsx extension selects the native preset, which resolves Firebase Auth's React Native build.
const createAuth = (storage) =>
  createEmulatorClient({ persistence: createAuthPersistence(storage) }).auth;

test('restores the signed-in user when storage is full', async () => {
  const { member } = await createCompany();
  const storage = createMemoryStorage();
  const previousAuth = createAuth(storage);
  await signInWithEmailAndPassword(previousAuth, member.email, DEMO_PASSWORD);
  await deleteApp(previousAuth.app);

  const auth = createAuth({ ...storage, setItem: () => Promise.reject(new Error('disk is full')) });
  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe(member.userId);
});
