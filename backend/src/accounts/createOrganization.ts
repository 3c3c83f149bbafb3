import { randomUUID } from 'node:crypto';

import { buildActiveMember, type CallableInput, type CallableOutput } from '@gablebid/domain';
import { uniq } from 'es-toolkit';

import type { UserContext } from '../context';
import { getCollection } from '../database';
import { syncClaims } from './claims';
import { readAccount } from './readAccount';

/** Creates a trial organization with the caller as admin. A repeated call returns the same one. */
export async function createOrganization(
  context: UserContext,
  { name, displayName, trades, currency, timeZone }: CallableInput<'createOrganization'>,
): Promise<CallableOutput<'createOrganization'>> {
  const { db, getNow } = context;
  const { userId, email, minAuthTime } = await readAccount(context);
  const memberReference = getCollection(db, 'members').doc(userId);
  const result = await db.runTransaction(async (transaction) => {
    const existingMember = (await transaction.get(memberReference)).data();
    if (existingMember?.status === 'active') return { orgId: existingMember.orgId };

    const orgId = randomUUID();
    const createdAt = getNow();
    transaction.create(getCollection(db, 'organizations').doc(orgId), {
      id: orgId,
      orgId,
      name,
      trades: uniq(trades),
      planStatus: 'trial',
      receptionistNumber: null,
      currency,
      timeZone,
      phone: null,
      email: null,
      address: null,
      licenseNumber: null,
      logoKey: null,
      taxPct: 0,
      terms: '',
      createdAt,
    });
    transaction.set(
      memberReference,
      buildActiveMember({
        orgId,
        userId,
        minAuthTime,
        role: 'admin',
        displayName,
        email,
        createdAt,
      }),
    );
    return { orgId };
  });
  await syncClaims(context, userId);
  return result;
}
