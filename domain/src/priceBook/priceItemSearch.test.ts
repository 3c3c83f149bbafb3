import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';

import { createPriceItemSearch } from './priceItemSearch';

const searchPriceItems = createPriceItemSearch(
  [
    { name: 'Shingle bundle' },
    { name: 'install shingles' },
    { name: 'Drip edge (white)', sku: 'RF-2010' },
    { name: 'Plywood 1/2"', aliases: ['Roof decking'] },
    { name: 'Façade paint', trade: 'painting' },
  ].map(buildPriceItem),
);
const searchNames = (text, trade = 'all') => searchPriceItems(text, trade).map(({ name }) => name);

test.each([
  ['whi EDGE dr', 'Drip edge (white)'],
  ['rf-20', 'Drip edge (white)'],
  ['rf2010', 'Drip edge (white)'],
  ['dripedge', 'Drip edge (white)'],
  ['1/2', 'Plywood 1/2"'],
  ['wood', 'Plywood 1/2"'],
  ['decking', 'Plywood 1/2"'],
  ['facade', 'Façade paint'],
])('%s finds %s', (text, expected) => {
  expect(searchNames(text)).toEqual([expected]);
});

test('finds a singular by its plural and ranks a leading match first', () => {
  expect(searchNames('shingles')).toEqual(['Shingle bundle', 'install shingles']);
});

test('requires every word', () => {
  expect(searchNames('drip paint')).toEqual([]);
});

test('lists one trade alphabetically without search text', () => {
  expect(searchNames('', 'roofing')).toEqual([
    'Drip edge (white)',
    'install shingles',
    'Plywood 1/2"',
    'Shingle bundle',
  ]);
});
