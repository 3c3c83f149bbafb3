import { buildLineItem, buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';

import {
  buildPriceItemLine,
  choosePriceItem,
  hasBookPrice,
  mayHaveWrongUnit,
} from './choosePriceItem';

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

test.each([
  ['Underlayment 4 SQ', { unit: 'roll', coverage: { qty: 1000, unit: 'sqft' } }],
  ['Boulder', { unit: 'widget' }],
])('a line priced from "%s" has the book price', (name, lineFields) => {
  const priceItem = buildPriceItem({ name, unit: lineFields.unit });

  const { line } = choosePriceItem(buildLineItem(lineFields), priceItem);

  expect(hasBookPrice(line, priceItem)).toBe(true);
});

test.each([
  ['Prep', 'each', true],
  ['Prep (per sqft)', 'each', false],
  ['Prep', 'hour', false],
])('"%s" sold by %s may have the wrong unit for an area: %s', (name, unit, expected) => {
  expect(mayHaveWrongUnit(unpricedLine, buildPriceItem({ name, unit }))).toBe(expected);
});
