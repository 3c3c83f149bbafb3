import { addTeammate, createAdminContext } from '@gablebid/dev/testing/backend/adminContext';

import { getAdminOverview } from './getAdminOverview';

test('lists active members by name, ignoring case and accents', async () => {
  const context = await createAdminContext();
  await addTeammate(context, { displayName: 'Álvaro Soto' });
  await addTeammate(context, { displayName: 'bo Lind' });
  await addTeammate(context, { displayName: 'Casey Moore', status: 'removed' });

  const { members } = await getAdminOverview(context);

  expect(members.map(({ displayName }) => displayName)).toEqual([
    'Álvaro Soto',
    'bo Lind',
    'Dana Reyes',
  ]);
});

test('substitutes the organization id into BILLING_URL', async () => {
  const context = await createAdminContext({
    settings: { BILLING_URL: 'https://billing.example.com/?account={orgId}' },
  });

  expect((await getAdminOverview(context)).billingUrl).toBe(
    `https://billing.example.com/?account=${context.member.orgId}`,
  );
});

test('has no billing link when BILLING_URL is empty', async () => {
  const context = await createAdminContext({ settings: { BILLING_URL: ' ' } });

  expect((await getAdminOverview(context)).billingUrl).toBeNull();
});
