import type { Member } from '@gablebid/domain';
import { doc, onSnapshot } from 'firebase/firestore';

import { callFunction } from '@/api/callFunction';
import { setMembership } from '@/store/membershipSlice';

import { RETRY_DELAY_MS, type StopFunction, type SyncContext } from './syncContext';

/** Resolves once the ID token carries `orgId`, which the rules and callables require. */
async function ensureOrgClaim({ user, firebase }: SyncContext, orgId: string): Promise<void> {
  if ((await user.getIdTokenResult()).claims.orgId === orgId) return;
  if ((await user.getIdTokenResult(true)).claims.orgId === orgId) return;
  await callFunction(firebase.functions, 'refreshClaims', {});
  await user.getIdToken(true);
}

/** Mirrors the user's own member document, and calls `onRemoved` when a known membership ends. */
export function listenToMembership(context: SyncContext, onRemoved: () => void): StopFunction {
  const { store, firebase, user } = context;
  let latestMember: Member | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function activateMember(member: Member): Promise<void> {
    try {
      await ensureOrgClaim(context, member.orgId);
      if (member === latestMember) store.dispatch(setMembership(member));
    } catch (error) {
      console.info(`Refreshing the claims failed and will be retried: ${String(error)}`);
      if (member === latestMember)
        retryTimer = setTimeout(() => void activateMember(member), RETRY_DELAY_MS);
    }
  }

  const reference = doc(firebase.firestore, 'members', user.uid);
  const unsubscribe = onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      clearTimeout(retryTimer);
      latestMember = snapshot.get('status') === 'active' ? (snapshot.data() as Member) : null;
      const knownOrgId = store.getState().membership.member?.orgId;
      if (knownOrgId && knownOrgId !== latestMember?.orgId) onRemoved();
      else if (latestMember) void activateMember(latestMember);
      else store.dispatch(setMembership(null));
    },
    // A user can always read their own member document, so this happens only while signing out.
    (error) => console.info(`The membership listener stopped: ${error.message}`),
  );
  return () => {
    latestMember = null;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
