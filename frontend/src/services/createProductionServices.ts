import { initializeApp } from 'firebase/app';

import { createAuthPersistence } from './authPersistence';
import { createOrganizationBilling } from './billing';
import { deviceServices } from './deviceServices';
import { createFirebaseClient } from './firebaseClient';
import { createSignedUrlMediaStore } from './mediaStore';
import type { Services } from './services';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was empty at build time. See frontend/.env.example.`);
  return value;
}

export function createProductionServices(): Services {
  // Expo inlines only variables that are read with dot notation.
  const app = initializeApp({
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  });
  const adminUrl = requireSetting('EXPO_PUBLIC_ADMIN_URL', process.env.EXPO_PUBLIC_ADMIN_URL);
  const firebase = createFirebaseClient(app, createAuthPersistence(deviceServices.keyValueStorage));
  return {
    ...deviceServices,
    firebase,
    mediaStore: createSignedUrlMediaStore(firebase.functions, deviceServices.fileStorage),
    billing: createOrganizationBilling(firebase, adminUrl),
  };
}
