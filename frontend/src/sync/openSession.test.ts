import '@gablebid/dev/testing/jest/retryListenerTests';

import {
  buildCapture,
  buildChildOf,
  buildEstimate,
  buildPriceItem,
  buildProject,
} from '@gablebid/dev/testing/builders/coreBuilders';
import { copyStorage, startDevice, stopDevices } from '@gablebid/dev/testing/device/testDevice';
import {
  createCompany,
  createCompanyWithProject,
  createMemberAccount,
  listOnServer,
  readFromServer,
  saveOnServer,
} from '@gablebid/dev/testing/server';
import { waitUntil } from '@gablebid/dev/testing/waitUntil';

import { selectDocuments } from '@/store/documentSelectors';
import { retryOperations } from '@/store/outboxSlice';
import { selectHasFailedWrite } from '@/store/syncSelectors';
import { buildCreate, buildUpdate } from '@/store/writes';

afterEach(stopDevices);

async function setUpDevice() {
  const { member } = await createCompany();
  return {
    member,
    device: await startDevice(member),
    priceItem: buildPriceItem({ orgId: member.orgId }),
  };
}

test('shows a recent project that was never opened after a cold start offline', async () => {
  const { member, project } = await createCompanyWithProject();
  await saveOnServer('priceItems', [buildPriceItem({ orgId: member.orgId })]);
  await saveOnServer('captures', [buildCapture(buildChildOf(project))]);
  await saveOnServer('estimates', [buildEstimate(buildChildOf(project))]);
  const countDocuments = ({ getState }) =>
    [['projects'], ['priceItems'], ['captures', project.id], ['estimates', project.id]].map(
      (scope) => selectDocuments(getState(), ...scope).length,
    );
  const device = await startDevice(member);
  await waitUntil(() => !countDocuments(device).includes(0));
  await device.stop();

  const restartedDevice = await startDevice(member, { ...device, isOnline: false });

  expect(countDocuments(restartedDevice)).toEqual([1, 1, 1, 1]);
});

test('sends a project made after a cold start offline once the connection returns', async () => {
  const { member, device } = await setUpDevice();
  await device.stop();
  const restartedDevice = await startDevice(member, { ...device, isOnline: false });
  const project = buildProject({ orgId: member.orgId, createdBy: member.userId });
  restartedDevice.write(buildCreate('projects', project));

  restartedDevice.setOnline(true);

  await restartedDevice.waitUntilSynced();
  expect(await readFromServer('projects', project.id)).toEqual(project);
});

test('does not repeat an operation whose acknowledgement was lost', async () => {
  const { member, device, priceItem } = await setUpDevice();
  device.setOnline(false);
  device.write(buildCreate('priceItems', priceItem));
  await device.flush();
  const storageBeforeSending = await copyStorage(device.keyValueStorage);
  device.setOnline(true);
  await device.waitUntilSynced();
  await saveOnServer('priceItems', [{ ...priceItem, name: 'Renamed by a teammate' }]);

  const restartedDevice = await startDevice(member, { keyValueStorage: storageBeforeSending });

  await restartedDevice.waitUntilSynced();
  expect(await readFromServer('priceItems', priceItem.id)).toMatchObject({
    name: 'Renamed by a teammate',
  });
  expect(restartedDevice.getState().outbox.failed).toEqual([]);
});

test('marks a refused write as failed', async () => {
  const { device, priceItem } = await setUpDevice();

  device.write(buildCreate('priceItems', { ...priceItem, markupPct: 501 }));

  await device.waitUntilSynced();
  expect(selectHasFailedWrite(device.getState(), 'priceItems', priceItem.id)).toBe(true);
});

test('sends the operations behind a malformed one', async () => {
  const { device, priceItem } = await setUpDevice();

  device.write(buildCreate('priceItems', { ...priceItem, id: 'not/an/id/' }));
  device.write(buildCreate('priceItems', priceItem));

  await device.waitUntilSynced();
  expect(await readFromServer('priceItems', priceItem.id)).toEqual(priceItem);
});

test('commits a failed operation on retry', async () => {
  const { device, priceItem } = await setUpDevice();
  device.write(buildUpdate('priceItems', priceItem, { name: 'Renamed' }));
  await device.waitUntilSynced();
  await saveOnServer('priceItems', [priceItem]);

  device.store.dispatch(retryOperations(device.getState().outbox.failed.map(({ id }) => id)));

  await device.waitUntilSynced();
  expect(await readFromServer('priceItems', priceItem.id)).toMatchObject({ name: 'Renamed' });
});

test("does not send one user's unsynced work while another is signed in", async () => {
  const { member, device, priceItem } = await setUpDevice();
  device.setOnline(false);
  device.write(buildCreate('priceItems', priceItem));
  await device.stop();
  const teammateItem = buildPriceItem({ orgId: member.orgId });

  const teammateDevice = await startDevice(
    await createMemberAccount({ orgId: member.orgId }),
    device,
  );
  teammateDevice.write(buildCreate('priceItems', teammateItem));

  await teammateDevice.waitUntilSynced();
  expect(await listOnServer('priceItems', member.orgId)).toEqual([teammateItem]);
});

test("erases a removed member's stored data", async () => {
  const { member, device } = await setUpDevice();
  const listUserKeys = async () =>
    (await device.keyValueStorage.getAllKeys()).filter((key) => key.includes(member.userId));
  await device.flush();
  expect(await listUserKeys()).not.toEqual([]);

  await saveOnServer('members', [{ ...member, status: 'removed' }]);

  await expect(waitUntil(async () => (await listUserKeys()).length === 0)).resolves.toBeUndefined();
});
