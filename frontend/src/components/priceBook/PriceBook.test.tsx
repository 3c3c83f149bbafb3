import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { fillField, pressControl, renderApp } from '@gablebid/dev/testing/jest/renderApp';
import { createCompany, listOnServer, saveOnServer } from '@gablebid/dev/testing/server';
import { LIMITS } from '@gablebid/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openPriceBook(...fieldsList) {
  const { member } = await createCompany({ trades: ['roofing', 'painting'] });
  const priceItems = fieldsList.map((fields) => buildPriceItem({ ...fields, orgId: member.orgId }));
  await saveOnServer('priceItems', priceItems);
  const services = await renderApp({ member, url: '/price-book' });
  await screen.findByText(priceItems[0]?.name ?? 'No prices yet');
  const expectOnServer = (expected) =>
    waitFor(async () =>
      expect(await listOnServer('priceItems', member.orgId)).toMatchObject(expected),
    );
  return { ...services, priceItems, expectOnServer };
}

test('an item added offline is listed at once and syncs after reconnecting', async () => {
  const { networkMonitor, expectOnServer } = await openPriceBook();
  networkMonitor.setOnline(false);

  await pressControl('Add a price');
  await fillField('Name', 'Shingle bundle');
  await fillField('Unit cost', '$40');
  await fillField('Default markup', '20');
  await pressControl('bundle');
  expect(await screen.findByText('$48.00')).toBeOnTheScreen();
  await pressControl('Save');
  expect(await screen.findByText('$40.00 + 20% · Roofing')).toBeOnTheScreen();
  networkMonitor.setOnline(true);

  await expectOnServer([
    { name: 'Shingle bundle', unit: 'bundle', unitCostCents: 4000, markupPct: 20 },
  ]);
});

test('shows an error at an unreadable cost', async () => {
  await openPriceBook({});

  await pressControl(/Shingle bundle/);
  await fillField('Unit cost', 'forty');
  await pressControl('Save');

  expect(await screen.findByText('Enter a number, like 12 or 2.5.')).toBeOnTheScreen();
});

test('removing an alias keeps a teammate’s simultaneous change of the cost', async () => {
  const { priceItems, expectOnServer } = await openPriceBook({
    aliases: ['Shingles', 'Ridge cap'],
  });

  await pressControl(/Shingle bundle/);
  await pressControl('Forget Ridge cap');
  await saveOnServer('priceItems', [{ ...priceItems[0], unitCostCents: 4400 }]);
  await pressControl('Save');

  await expectOnServer([{ aliases: ['Shingles'], unitCostCents: 4400 }]);
});

test('Undo restores a deleted item', async () => {
  const { priceItems, expectOnServer } = await openPriceBook({ aliases: ['Shingles'] });

  await pressControl(/Shingle bundle/);
  await pressControl('Delete price');
  await expectOnServer([]);
  fireEvent.press(await screen.findByText('Undo'));

  await expectOnServer(priceItems);
});

test('marks an item whose change was refused as failed', async () => {
  // The rules refuse every update of an item that has too many aliases.
  await openPriceBook({
    name: 'Felt',
    aliases: Array.from({ length: LIMITS.maxAliasCount + 1 }, (_, index) => `Felt ${index}`),
  });

  await pressControl(/Felt/);
  await fillField('Unit cost', '45');
  await pressControl('Save');

  expect(await screen.findByText('failed')).toBeOnTheScreen();
  expect(screen.getByText('1 change failed to save')).toBeOnTheScreen();
});

test('combines the search with the trade filter', async () => {
  await openPriceBook(
    { name: 'Roof primer' },
    { name: 'Wall primer', trade: 'painting' },
    { name: 'Caulk', trade: 'painting' },
  );

  await fillField('Search prices', 'prim');
  await pressControl('Painting');

  await waitFor(() => expect(screen.queryByText(/Caulk|Roof primer/)).not.toBeOnTheScreen());
  expect(screen.getByText('Wall primer')).toBeOnTheScreen();
});

test('setup saves only the lines that were given a cost', async () => {
  const { expectOnServer } = await openPriceBook();

  await pressControl('Set up your prices');
  await fillField('Material markup', '20');
  await fillField('Shingles, cost per bundle', '40');
  await pressControl('Painting');
  await pressControl('Save 1 price');

  await expectOnServer([
    { name: 'Shingles', kind: 'material', unitCostCents: 4000, markupPct: 20 },
  ]);
});

test('setup returns to the trade that has an unreadable cost', async () => {
  await openPriceBook();

  await pressControl('Set up your prices');
  await fillField('Shingles, cost per bundle', '4o');
  await pressControl('Painting');
  await pressControl('Save 1 price');

  expect(await screen.findByText('Enter a number, like 12 or 2.5.')).toBeOnTheScreen();
});
