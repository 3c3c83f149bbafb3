import {
  createMemberContext,
  createUserContext,
} from '@gablebid/dev/testing/backend/backendContext';

import { refreshClaims } from './claims';

test.each([
  ['active', { orgId: expect.not.stringMatching('stale'), role: 'member' }],
  ['removed', {}],
])('replaces stale claims of a member whose status is %s', async (status, expected) => {
  const context = await createUserContext();
  const { auth, token } = context;
  await createMemberContext({ member: { userId: token.uid, role: 'member', status } });
  await auth.setCustomUserClaims(token.uid, { orgId: 'stale', role: 'admin' });

  await refreshClaims(context);

  expect((await auth.getUser(token.uid)).customClaims).toEqual(expected);
});
