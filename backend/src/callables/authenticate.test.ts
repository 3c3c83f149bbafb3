import { createMemberContext } from '@gablebid/dev/testing/backend/backendContext';

import { authenticateAdmin, authenticateMember, authenticateUser } from './authenticate';

function buildToken(member, claims = {}) {
  return {
    uid: member.userId,
    orgId: member.orgId,
    email: member.email,
    auth_time: 1000,
    ...claims,
  };
}

test('refuses a request without a token', async () => {
  const context = await createMemberContext();

  await expect(authenticateMember(context, undefined)).rejects.toMatchObject({
    errorCode: 'unauthenticated',
  });
});

test('returns the member of a valid token', async () => {
  const context = await createMemberContext();

  const { member } = await authenticateMember(context, buildToken(context.member));

  expect(member).toEqual(context.member);
});

test('refuses a removed member whose token is still valid', async () => {
  const context = await createMemberContext({ member: { status: 'removed' } });

  await expect(authenticateMember(context, buildToken(context.member))).rejects.toMatchObject({
    errorCode: 'not_a_member',
  });
});

test('refuses a token issued before minAuthTime', async () => {
  const context = await createMemberContext({ member: { minAuthTime: 1001 } });

  await expect(authenticateMember(context, buildToken(context.member))).rejects.toMatchObject({
    errorCode: 'unauthenticated',
  });
});

test('refuses a token for another address than the member has', async () => {
  const context = await createMemberContext();
  const token = buildToken(context.member, { email: 'changed@example.com' });

  await expect(authenticateMember(context, token)).rejects.toMatchObject({
    errorCode: 'unauthenticated',
  });
});

test('refuses a demoted admin whose token still claims the role', async () => {
  const context = await createMemberContext({ member: { role: 'member' } });
  const token = buildToken(context.member, { role: 'admin' });

  await expect(authenticateAdmin(context, token)).rejects.toMatchObject({
    errorCode: 'admin_required',
  });
});

test('refuses the token of a deleted user', async () => {
  const context = await createMemberContext();

  await expect(authenticateUser(context, buildToken(context.member))).rejects.toMatchObject({
    errorCode: 'unauthenticated',
  });
});
