import '@gablebid/dev/testing/jest/retryListenerTests';

import { buildChildOf, buildLineItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { buildEstimateWithLines } from '@gablebid/dev/testing/builders/estimateBuilders';
import { startDevice, stopDevices } from '@gablebid/dev/testing/device/testDevice';
import {
  createCompanyWithProject,
  createMemberAccount,
  listOnServer,
  readFromServer,
  saveOnServer,
} from '@gablebid/dev/testing/server';
import { waitUntil } from '@gablebid/dev/testing/waitUntil';
import { recalculateLines } from '@gablebid/domain';

import { buildCreate, buildDelete, buildScopeItemsUpdate, buildUpdate } from '@/store/writes';

const ROOF = {
  id: 'roof',
  assemblyId: 'roof_replacement',
  inputs: { roofArea: 2400, layerCount: 0, includesRemoval: false },
};

const changeInputs = (inputs) => ({ ...ROOF, inputs: { ...ROOF.inputs, ...inputs } });

afterEach(stopDevices);

/** Two offline devices each replace `ROOF` with one of `editedRoofs`, then reconnect in order. */
async function editConcurrently(...editedRoofs) {
  const { member, project } = await createCompanyWithProject();
  const members = [member, await createMemberAccount({ orgId: member.orgId })];
  const scopeItems = { roof: ROOF };
  const { estimate, lineItems } = buildEstimateWithLines(
    project,
    recalculateLines({ scopeItems: {}, scopeChanges: scopeItems, lineItems: [] }, []).createdLines,
    { scopeItems },
  );
  await saveOnServer('lineItems', lineItems);
  await saveOnServer('estimates', [estimate]);

  const failedCounts = [];
  for (const [index, roof] of editedRoofs.entries()) {
    const device = await startDevice(members[index], { isOnline: false });
    const result = recalculateLines({ scopeItems, scopeChanges: { roof }, lineItems }, []);
    const owner = { estimateId: estimate.id, createdBy: members[index].userId };
    device.write(
      buildScopeItemsUpdate(estimate, roof ? { roof } : {}),
      ...result.deletedLines.map((line) => buildDelete('lineItems', line)),
      ...result.createdLines.map((line) =>
        buildCreate('lineItems', buildLineItem({ ...line, ...buildChildOf(project), ...owner })),
      ),
      ...result.updates.map(({ lineItem, nextLine }) =>
        buildUpdate('lineItems', lineItem, nextLine),
      ),
    );
    device.setOnline(true);
    await device.waitUntilSynced();
    failedCounts.push(device.getState().outbox.failed.length);
  }
  return { estimate: await readFromServer('estimates', estimate.id), failedCounts };
}

test('keeps two members’ edits of different fields of one scope item', async () => {
  const { estimate } = await editConcurrently(changeInputs({ roofArea: 3000 }), {
    ...ROOF,
    section: 'Garage',
    inputs: { roofArea: 2400, includesRemoval: false, ridgeLength: 80 },
  });

  expect(estimate.scopeItems.roof).toEqual({
    ...ROOF,
    section: 'Garage',
    inputs: { roofArea: 3000, includesRemoval: false, ridgeLength: 80 },
  });
});

test('the server creates a line that only both edits together need', async () => {
  const { estimate } = await editConcurrently(
    changeInputs({ layerCount: 2 }),
    changeInputs({ includesRemoval: true }),
  );
  const findTearOff = async () =>
    (await listOnServer('lineItems', estimate.orgId)).find(({ lineKey }) => lineKey === 'tearOff');

  await waitUntil(findTearOff);

  expect(await findTearOff()).toMatchObject({ estimateId: estimate.id, qty: 48, needsPrice: true });
});

test.each([
  ['adds an input to', changeInputs({ ventLength: 40 })],
  ['only removes an input of', { ...ROOF, inputs: { roofArea: 2400, layerCount: 0 } }],
])('fails an edit that %s a removed scope item', async (_name, editedRoof) => {
  const { estimate, failedCounts } = await editConcurrently(null, editedRoof);

  expect(estimate.scopeItems).toEqual({});
  expect(failedCounts).toEqual([0, 1]);
});
