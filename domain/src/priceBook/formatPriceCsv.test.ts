import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';
import * as fc from 'fast-check';

import { TRADES } from '../core';
import { formatPriceCsv } from './formatPriceCsv';
import { parsePriceCsv, planPriceImport } from './import';

test.each(['=1+1', '+1 coat', '-10 ft', '@home'])('writes the name %s as text', (name) => {
  expect(formatPriceCsv([buildPriceItem({ name })])).toContain(`"'${name}"`);
});

test('importing an export changes nothing', () => {
  const word = fc.constantFrom(
    '=A1',
    "'=x",
    '5"',
    'a,b',
    'c;d',
    '#30',
    'Total',
    'é',
    '-2',
    '12',
    'Name',
    'Roofing',
  );
  const fields = fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
    trade: fc.constantFrom(...TRADES),
    unit: fc.constantFrom('each', 'SF', '1,000 sqft', 'hogshead'),
    unitCostCents: fc.nat(100_000_000),
    markupPct: fc.nat(500_000).map((thousandths) => thousandths / 1000),
    kind: fc.constantFrom('task', 'material', null),
    sku: fc.constantFrom(null, '0042', '-A1', 'RF 10'),
  });

  fc.assert(
    fc.property(fc.uniqueArray(fields, { selector: ({ name }) => name }), (fieldsList) => {
      const priceItems = fieldsList.map(buildPriceItem);
      const parsedPrices = parsePriceCsv(formatPriceCsv(priceItems), { defaultTrade: 'cleaning' });

      expect(planPriceImport(parsedPrices, priceItems).counts).toEqual({
        create: 0,
        update: 0,
        keep: priceItems.length,
        reject: 0,
      });
    }),
    { seed: 1 },
  );
});
