import { addTeammate, createAdminContext } from '@gablebid/dev/testing/backend/adminContext';

import { changeMemberRole, queryActiveMembers, removeMember } from './members';

const readMember = async ({ db, member }) => (await db.doc(`members/${member.id}`).get()).data();
const readClaims = async ({ auth, member }) => (await auth.getUser(member.id)).customClaims;

const demoteTarget = (context, { member }) =>
  changeMemberRole(context, { userId: member.id, role: 'member' });
const removeTarget = (context, { member }) => removeMember(context, { userId: member.id });

const ACTIONS = [
  ['demote', demoteTarget],
  ['remove', removeTarget],
];

test('writes a new role to the member document and the claims', async () => {
  const context = await createAdminContext();
  const teammate = await addTeammate(context);

  await changeMemberRole(context, { userId: teammate.member.id, role: 'admin' });

  expect((await readMember(teammate)).role).toBe('admin');
  expect(await readClaims(teammate)).toEqual({ orgId: context.member.orgId, role: 'admin' });
});

test('marks a member as removed and clears the claims', async () => {
  const context = await createAdminContext();
  const teammate = await addTeammate(context);
  await context.auth.setCustomUserClaims(teammate.member.id, { orgId: context.member.orgId });

  await removeMember(context, { userId: teammate.member.id });

  expect((await readMember(teammate)).status).toBe('removed');
  expect(await readClaims(teammate)).toEqual({});
});

test('accepts a repeated removal', async () => {
  const context = await createAdminContext();
  const { member } = await addTeammate(context, { status: 'removed' });

  expect(await removeMember(context, { userId: member.id })).toEqual({});
});

test('refuses to change the role of a removed member', async () => {
  const context = await createAdminContext();
  const { member } = await addTeammate(context, { status: 'removed' });

  await expect(
    changeMemberRole(context, { userId: member.id, role: 'admin' }),
  ).rejects.toMatchObject({ errorCode: 'member_not_found' });
});

test.each(ACTIONS)('refuses to %s the last active admin', async (_verb, applyAction) => {
  const context = await createAdminContext();
  await addTeammate(context);
  await addTeammate(context, { role: 'admin', status: 'removed' });

  await expect(applyAction(context, context)).rejects.toMatchObject({ errorCode: 'last_admin' });
});

test.each(ACTIONS)('refuses to %s a member of another organization', async (_verb, applyAction) => {
  const context = await createAdminContext();
  const otherMember = await addTeammate(await createAdminContext(), { role: 'admin' });

  await expect(applyAction(context, otherMember)).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});

test.each([
  [
    'remove each other',
    (first, second) => [removeTarget(first, second), removeTarget(second, first)],
  ],
  [
    'demote themselves',
    (first, second) => [demoteTarget(first, first), demoteTarget(second, second)],
  ],
])('keeps one admin when two concurrently %s', async (_description, sendRequests) => {
  const context = await createAdminContext();
  const otherAdmin = await addTeammate(context, { role: 'admin' });

  const results = await Promise.allSettled(sendRequests(context, otherAdmin));

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await queryActiveMembers(context).where('role', '==', 'admin').get()).size).toBe(1);
});
