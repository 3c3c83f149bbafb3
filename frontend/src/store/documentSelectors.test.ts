import { randomUUID } from 'node:crypto';

import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { createMemoryStorage } from '@gablebid/dev/testing/device/memoryStorage';

import { replaceScope } from './cacheSlice';
import { createStore } from './createStore';
import { selectDocumentsById } from './documentSelectors';
import { buildOperations, enqueueOperations } from './outboxSlice';
import { buildCreate, buildDelete, buildUpdate, ORGANIZATION_SCOPE } from './writes';

const shingles = buildPriceItem({ id: 'shingles', unitCostCents: 4000 });
const nails = buildPriceItem({ id: 'nails' });

async function setUpStore() {
  const { store, close } = await createStore(createMemoryStorage(), 'user-1');
  await close();
  return {
    receive: (documents) =>
      store.dispatch(
        replaceScope({ collection: 'priceItems', scopeId: ORGANIZATION_SCOPE, documents }),
      ),
    write: (write) =>
      store.dispatch(enqueueOperations(buildOperations('Test', [write], randomUUID))),
    selectItems: () => selectDocumentsById(store.getState(), 'priceItems'),
  };
}

test('shows a queued create', async () => {
  const { write, selectItems } = await setUpStore();

  write(buildCreate('priceItems', shingles));

  expect(selectItems()).toEqual({ shingles });
});

test('hides a queued delete', async () => {
  const { receive, write, selectItems } = await setUpStore();
  receive({ shingles });

  write(buildDelete('priceItems', shingles));

  expect(selectItems()).toEqual({});
});

test("merges a queued update with a teammate's edit of another field", async () => {
  const { receive, write, selectItems } = await setUpStore();
  write(buildUpdate('priceItems', shingles, { ...shingles, unitCostCents: 4200 }));

  receive({ shingles: { ...shingles, name: 'Renamed' } });

  expect(selectItems().shingles).toMatchObject({ name: 'Renamed', unitCostCents: 4200 });
});

test('does not recreate a deleted document from a queued update', async () => {
  const { receive, write, selectItems } = await setUpStore();
  write(buildUpdate('priceItems', shingles, { unitCostCents: 4200 }));

  receive({});

  expect(selectItems()).toEqual({});
});

test('keeps the identity of an edited document when another is edited', async () => {
  const { receive, write, selectItems } = await setUpStore();
  receive({ shingles, nails });
  write(buildUpdate('priceItems', shingles, { unitCostCents: 4200 }));
  const editedShingles = selectItems().shingles;

  write(buildUpdate('priceItems', nails, { unitCostCents: 1 }));

  expect(selectItems().shingles).toBe(editedShingles);
});
