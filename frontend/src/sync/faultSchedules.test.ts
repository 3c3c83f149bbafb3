import '@gablebid/dev/testing/jest/retryListenerTests';

import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { copyStorage } from '@gablebid/dev/testing/device/memoryStorage';
import { startDevice, stopDevices } from '@gablebid/dev/testing/device/testDevice';
import {
  createCompany,
  createMemberAccount,
  listOnServer,
  saveOnServer,
} from '@gablebid/dev/testing/server';
import { waitUntil } from '@gablebid/dev/testing/waitUntil';
import { delay, isEqual, keyBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { selectDocuments, selectDocumentsById } from '@/store/documentSelectors';
import { buildCreate, buildDelete, buildUpdate } from '@/store/writes';

const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 3);
const STEP_COUNT = 40;

// Each device edits its own field, so the expected final state does not depend on the order of arrival.
const CHANGES_BY_DEVICE = [
  (step) => ({ name: `name ${step}` }),
  (step) => ({ unit: `unit ${step}` }),
  (step) => ({ unitCostCents: step }),
];

/** Each action changes one device, and records its effect in `expectedItems`. It returns a restarted device. */
const ACTIONS = {
  async create({ device, member, expectedItems }) {
    const item = buildPriceItem({ orgId: member.orgId });
    device.write(buildCreate('priceItems', item));
    expectedItems[item.id] = item;
  },
  async edit({ device, visibleItem, changes, expectedItems }) {
    if (!visibleItem) return;
    device.write(buildUpdate('priceItems', visibleItem, changes));
    if (expectedItems[visibleItem.id]) {
      expectedItems[visibleItem.id] = { ...expectedItems[visibleItem.id], ...changes };
    }
  },
  async delete({ device, visibleItem, expectedItems }) {
    if (!visibleItem) return;
    device.write(buildDelete('priceItems', visibleItem));
    delete expectedItems[visibleItem.id];
  },
  disconnect: async ({ device }) => device.setOnline(false),
  reconnect: async ({ device }) => device.setOnline(true),
  /** The device restarts from the rows as they are, without a final flush. */
  async crash({ device, member }) {
    const keyValueStorage = await copyStorage(device.keyValueStorage);
    await device.stop();
    return startDevice(member, { keyValueStorage, isOnline: false });
  },
  /** The server commits the whole outbox, but the device restarts as if it had sent nothing. */
  async loseAcknowledgements({ device, member }) {
    const probeItem = buildPriceItem({ orgId: member.orgId });
    device.setOnline(false);
    device.write(buildCreate('priceItems', probeItem));
    await device.flush();
    const keyValueStorage = await copyStorage(device.keyValueStorage);
    // The copy lacks this delete, so applying its create twice would resurrect the item.
    device.write(buildDelete('priceItems', probeItem));
    device.setOnline(true);
    await device.waitUntilSynced();
    await device.stop();
    return startDevice(member, { keyValueStorage, isOnline: false });
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  actionName: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'edit',
    'edit',
    'edit',
    'reconnect',
    'reconnect',
  ),
  itemIndex: fc.nat(20),
  pauseMs: fc.nat(20),
});

afterEach(stopDevices);

test.each(range(SEED_COUNT))(
  'three devices converge on every edit exactly once under fault schedule %i',
  async (seed) => {
    const orgId = (await createCompany()).organization.id;
    const members = await Promise.all(range(3).map(() => createMemberAccount({ orgId })));
    const expectedItems = keyBy(
      range(4).map(() => buildPriceItem({ orgId })),
      ({ id }) => id,
    );
    await saveOnServer('priceItems', Object.values(expectedItems));
    const devices = await Promise.all(members.map((member) => startDevice(member)));

    for (const [step, { deviceIndex, actionName, itemIndex, pauseMs }] of fc
      .sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })
      .entries()) {
      const device = devices[deviceIndex];
      const visibleItems = selectDocuments(device.getState(), 'priceItems');
      const visibleItem = visibleItems[itemIndex % visibleItems.length];
      const changes = CHANGES_BY_DEVICE[deviceIndex](step);
      devices[deviceIndex] =
        (await ACTIONS[actionName]({
          device,
          member: members[deviceIndex],
          visibleItem,
          changes,
          expectedItems,
        })) ?? device;
      await delay(pauseMs);
    }
    devices.forEach((device) => device.setOnline(true));
    await Promise.all(devices.map((device) => device.waitUntilSynced()));

    expect(keyBy(await listOnServer('priceItems', orgId), ({ id }) => id)).toEqual(expectedItems);
    await waitUntil(() =>
      devices.every((device) =>
        isEqual(selectDocumentsById(device.getState(), 'priceItems'), expectedItems),
      ),
    );
  },
);
