import { randomInt } from 'node:crypto';

import { readOrganization } from '@gablebid/dev/testing/backend/adminContext';
import { createMemberContext } from '@gablebid/dev/testing/backend/backendContext';

import { applyOperatorUpdate } from './applyOperatorUpdate';

const buildPhoneNumber = () => `+1${randomInt(2e9, 1e10)}`;

const applyUpdate = (context, changes, signedAt = 2000) =>
  applyOperatorUpdate({ ...context, signedAt }, { orgId: context.member.orgId, ...changes });

test('leaves an omitted field unchanged', async () => {
  const receptionistNumber = buildPhoneNumber();
  const context = await createMemberContext({ organization: { receptionistNumber } });

  await applyUpdate(context, { planStatus: 'past_due' });

  expect(await readOrganization(context)).toMatchObject({
    planStatus: 'past_due',
    receptionistNumber,
  });
});

test('accepts a repeated request', async () => {
  const context = await createMemberContext();
  const changes = { receptionistNumber: buildPhoneNumber() };
  await applyUpdate(context, changes);

  expect(await applyUpdate(context, changes)).toMatchObject(changes);
});

test('refuses a request that was signed before the last applied one', async () => {
  const context = await createMemberContext();
  await applyUpdate(context, { planStatus: 'canceled' }, 2000);

  await expect(applyUpdate(context, { planStatus: 'active' }, 1000)).rejects.toMatchObject({
    errorCode: 'operator_update_outdated',
  });
});

test('assigns a number to only one of two organizations that request it concurrently', async () => {
  const contexts = [await createMemberContext(), await createMemberContext()];
  const receptionistNumber = buildPhoneNumber();

  const results = await Promise.allSettled(
    contexts.map((context) => applyUpdate(context, { receptionistNumber })),
  );

  expect(results.map(({ reason }) => reason?.errorCode).sort()).toEqual([
    'receptionist_number_in_use',
    undefined,
  ]);
});

test('assigns a released number to another organization', async () => {
  const receptionistNumber = buildPhoneNumber();
  const previousOwner = await createMemberContext({ organization: { receptionistNumber } });
  await applyUpdate(previousOwner, { receptionistNumber: null });

  expect(await applyUpdate(await createMemberContext(), { receptionistNumber })).toMatchObject({
    receptionistNumber,
  });
});
