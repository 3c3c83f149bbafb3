import { createUserContext } from '@gablebid/dev/testing/backend/backendContext';

import { createOrganization } from './createOrganization';

const input = {
  name: 'Summit Roofing',
  displayName: 'Dana Reyes',
  trades: ['roofing'],
  currency: 'USD',
  timeZone: 'America/Denver',
};

test('gives the creator the admin claims of the new organization', async () => {
  const context = await createUserContext();

  const { orgId } = await createOrganization(context, input);

  const user = await context.auth.getUser(context.token.uid);
  expect(user.customClaims).toEqual({ orgId, role: 'admin' });
});

test('starts the organization on a trial', async () => {
  const context = await createUserContext();

  const { orgId } = await createOrganization(context, input);

  expect((await context.db.doc(`organizations/${orgId}`).get()).get('planStatus')).toBe('trial');
});

test('returns the same organization when the call is repeated', async () => {
  const context = await createUserContext();
  const firstResult = await createOrganization(context, input);

  expect(await createOrganization(context, input)).toEqual(firstResult);
});
