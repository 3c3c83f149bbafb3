import type { CallableOutput } from '@gablebid/domain';

import type { BackendContext, UserContext } from '../context';
import { getCollection } from '../database';

/** Copies `orgId` and `role` from the member document into the user's custom claims. */
export async function syncClaims({ db, auth }: BackendContext, userId: string): Promise<void> {
  const member = (await getCollection(db, 'members').doc(userId).get()).data();
  const claims = member?.status === 'active' ? { orgId: member.orgId, role: member.role } : null;
  await auth.setCustomUserClaims(userId, claims);
}

/** Repairs claims that lag the member document; Auth and Firestore share no transaction. */
export async function refreshClaims(
  context: UserContext,
): Promise<CallableOutput<'refreshClaims'>> {
  await syncClaims(context, context.token.uid);
  return {};
}
