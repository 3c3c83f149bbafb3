import { randomUUID } from 'node:crypto';

import {
  expectOnServer,
  expectOrderOnServer,
  expectTotal,
  openLine,
  renderEstimate,
  saveSheet,
} from '@gablebid/dev/testing/jest/estimateScreen';
import { fillField, pressControl } from '@gablebid/dev/testing/jest/renderApp';
import { listOnServer, saveOnServer } from '@gablebid/dev/testing/server';
import { createPriceMatcher } from '@gablebid/domain';
import { screen, waitFor } from '@testing-library/react-native';

const generatedLine = { aiGenerated: true, formula: '3 squares × 3 bundles' };

describe('editing', () => {
  test('shows the new line total and hides the old formula while the quantity is typed', async () => {
    await renderEstimate([generatedLine]);
    await openLine('Shingles');
    await screen.findByText(generatedLine.formula);

    await fillField('Quantity', '1 1/2');

    expect(await screen.findByText('$72.00')).toBeOnTheScreen();
    expect(screen.queryByText(generatedLine.formula)).not.toBeOnTheScreen();
  });

  test('keeps the AI tag when the same values are typed again', async () => {
    await renderEstimate([generatedLine]);

    await openLine('Shingles');
    await saveSheet({ Quantity: '10.0', 'Unit price': '40' });

    expect(screen.getByText('AI')).toBeOnTheScreen();
  });

  test('keeps unreadable text with a message at the field', async () => {
    await renderEstimate([{}]);
    await openLine('Shingles');

    await fillField('Unit price', 'forty');
    await pressControl('Save');

    expect(await screen.findByText('Enter a number, like 12 or 2.5.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('forty');
  });

  test('keeps a teammate’s concurrent edit of another field', async () => {
    const {
      lineItems: [lineItem],
    } = await renderEstimate([{}]);
    await openLine('Shingles');

    await saveOnServer('lineItems', [{ ...lineItem, unitPriceCents: 5000 }]);
    await saveSheet({ Quantity: '12' });

    await expectOnServer('lineItems', lineItem, { qty: 12, unitPriceCents: 5000 });
  });

  test('refuses a line that takes the total beyond the safe integer range', async () => {
    await renderEstimate([
      {},
      { description: 'Tower', qty: 1, unitPriceCents: 9e15, markupPct: 0 },
    ]);
    await openLine('Shingles');

    await fillField('Unit price', '900,000,000,000');
    await pressControl('Save');

    expect(
      await screen.findByText(/That total is too large/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  test('repairs an estimate that is already beyond the safe integer range', async () => {
    await renderEstimate([{ unitPriceCents: 9e15 }]);
    await expectTotal('Too large');

    await openLine('Shingles');
    await saveSheet({ 'Unit price': '40' });

    await expectTotal('$480.00');
  });

  test('Undo restores a deleted line of a teammate', async () => {
    const { member, lineItems } = await renderEstimate([
      { ...generatedLine, createdBy: 'teammate' },
    ]);
    await openLine('Shingles');
    await pressControl('Delete item');
    await expectTotal('$0.00');

    await pressControl('Undo');

    await expectOnServer('lineItems', lineItems[0], { ...generatedLine, createdBy: member.userId });
  });

  test('puts a duplicate right below its original', async () => {
    const { project } = await renderEstimate([{}, { description: 'Drip edge' }]);

    await openLine('Shingles');
    await pressControl('Duplicate item');

    await expectOrderOnServer(project, ['Shingles', 'Shingles', 'Drip edge']);
  });
});

describe('reviewing the lines that need a price', () => {
  const ventLine = {
    description: 'Ridge vent',
    qty: 40,
    unit: 'lf',
    unitPriceCents: 0,
    markupPct: 0,
    needsPrice: true,
    aiGenerated: true,
  };

  async function startReview(priceItem, lineFields = {}, otherLines = []) {
    const id = randomUUID();
    const context = await renderEstimate(
      [{ ...ventLine, ...lineFields, suggestedPriceItemIds: [id] }, ...otherLines],
      {
        priceItems: [{ id, unitCostCents: 500, markupPct: 0, ...priceItem }],
      },
    );
    await pressControl('Review');
    return context;
  }

  async function matchVentLine({ orgId }) {
    const priceItems = await listOnServer('priceItems', orgId);
    const { priceItemId } = createPriceMatcher(priceItems).matchLine({
      ...ventLine,
      trade: 'roofing',
      kind: 'material',
    });
    return priceItems.find(({ id }) => id === priceItemId);
  }

  test('one tap on a suggestion prices the line and moves to the next', async () => {
    const { lineItems } = await startReview({ name: 'Cobra 3', unit: 'lf' }, {}, [
      { ...ventLine, description: 'Permit' },
    ]);

    await pressControl(/Cobra 3/);

    expect(await screen.findByText('Needs a price · 2 of 2')).toBeOnTheScreen();
    await expectOnServer('lineItems', lineItems[0], { unitPriceCents: 500, needsPrice: false });
  });

  test('a chosen suggestion matches the same line next time', async () => {
    const { project } = await startReview({ name: 'Cobra 3', unit: 'lf' });

    await pressControl(/Cobra 3/);

    await waitFor(async () =>
      expect(await matchVentLine(project)).toMatchObject({ name: 'Cobra 3' }),
    );
  });

  test('a typed price that is saved to the book matches the same line next time', async () => {
    const { project } = await startReview({ name: 'Cobra 3' });

    await fillField('Unit price', '4.25');
    await pressControl('Save to price book', 'switch');
    await saveSheet();

    await waitFor(async () =>
      expect(await matchVentLine(project)).toMatchObject({ unitCostCents: 425 }),
    );
  });

  test('asks for the quantity when the units do not convert', async () => {
    await startReview({ name: 'Cobra 3', unit: 'box' });

    await pressControl(/Cobra 3/);
    expect(await screen.findByText('Priced per box. How many?')).toBeOnTheScreen();
    await saveSheet({ Quantity: '2' });

    await expectTotal('$10.00');
  });

  test('gives an item that was imported without a unit the unit of the line', async () => {
    const { project } = await startReview({ name: 'Cobra 3', unit: 'each' });

    await pressControl(/Cobra 3/);
    await pressControl('Yes, per lf');

    await expectTotal('$200.00');
    await waitFor(async () =>
      expect(await matchVentLine(project)).toMatchObject({ name: 'Cobra 3', unit: 'lf' }),
    );
  });

  test('offers to remove the material that an installed price includes', async () => {
    await startReview(
      { name: 'Cobra 3, installed', unit: 'lf' },
      { kind: 'task', description: 'Install ridge vent' },
      [{ description: 'Ridge vent' }],
    );

    await pressControl(/Cobra 3/);
    await pressControl('Remove');

    await expectTotal('$200.00');
  });

  test('a price of 0 makes the line free and allows finalizing', async () => {
    await startReview({});

    await saveSheet({ 'Unit price': '0' });

    expect(screen.getByText('40 lf · no charge')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finalize' })).toBeEnabled();
  });
});
