import { buildLineItem, buildPriceItem } from '@gablebid/dev/testing/builders';

import { buildPriceItemLine, choosePriceItem } from './choosePriceItem';

const unpricedLine = buildLineItem({
  kind: 'task',
  qty: 2400,
  unit: 'sqft',
  unitPriceCents: 0,
  needsPrice: true,
  aiGenerated: true,
});

test('converts the quantity into the unit of the item', () => {
  const choice = choosePriceItem(unpricedLine, buildPriceItem({ unit: 'square' }));

  expect(choice).toMatchObject({
    needsQty: false,
    line: { qty: 24, unit: 'square', needsPrice: false },
  });
});

test('needs a quantity when the units do not convert', () => {
  const choice = choosePriceItem(unpricedLine, buildPriceItem({ unit: 'hour' }));

  expect(choice).toMatchObject({ needsQty: true, line: { unit: 'hour', unitPriceCents: 4000 } });
});

test('supplying a missing price is no edit', () => {
  expect(choosePriceItem(unpricedLine, buildPriceItem({ unit: 'sqft' })).line.edited).toBe(false);
});

test('replacing a price is an edit', () => {
  expect(
    choosePriceItem(buildLineItem(), buildPriceItem({ unitCostCents: 4500 })).line.edited,
  ).toBe(true);
});

test('an item without a cost gives a line that needs a price', () => {
  expect(buildPriceItemLine(buildPriceItem({ unitCostCents: 0 })).needsPrice).toBe(true);
});
