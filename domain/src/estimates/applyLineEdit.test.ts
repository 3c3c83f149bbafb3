import { buildLineItem } from '@gablebid/dev/testing/builders/coreBuilders';

import { applyLineEdit } from './applyLineEdit';

const coverage = { qty: 100 / 3, unit: 'sqft' };
const line = buildLineItem({
  aiGenerated: true,
  formula: '3 squares × 3 bundles',
  unroundedQty: 9.9,
  isEstimated: true,
  coverage,
});

test('the same values are no edit', () => {
  expect(applyLineEdit(line, { qty: line.qty, description: line.description })).toBe(line);
});

test('a changed price is an edit that keeps the formula', () => {
  expect(applyLineEdit(line, { unitPriceCents: 4100 })).toMatchObject({
    edited: true,
    formula: line.formula,
  });
});

test('a changed quantity is no longer calculated or estimated', () => {
  expect(applyLineEdit(line, { qty: 12 })).toMatchObject({
    formula: null,
    unroundedQty: null,
    isEstimated: false,
    coverage,
  });
});

test('a changed unit loses the coverage of the old one', () => {
  expect(applyLineEdit(line, { unit: 'pallet' })).toMatchObject({ formula: null, coverage: null });
});
