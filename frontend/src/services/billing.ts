import type { PlanStatus } from '@gablebid/domain';
import { openBrowserAsync } from 'expo-web-browser';
import { doc, getDoc } from 'firebase/firestore';

import type { FirebaseClient } from './firebaseClient';

export interface Billing {
  getStatus(): Promise<PlanStatus>;
  openManageOnWeb(): Promise<void>;
}

export function createOrganizationBilling(
  { auth, firestore }: FirebaseClient,
  adminUrl: string,
): Billing {
  return {
    async getStatus() {
      await auth.authStateReady();
      const orgId = (await auth.currentUser?.getIdTokenResult())?.claims.orgId;
      if (typeof orgId !== 'string') throw new Error('The ID token has no orgId claim.');
      return (await getDoc(doc(firestore, 'organizations', orgId))).get('planStatus');
    },
    async openManageOnWeb() {
      await openBrowserAsync(adminUrl);
    },
  };
}
