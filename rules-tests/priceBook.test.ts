import { buildPriceItem } from '@gablebid/dev/testing/builders/coreBuilders';
import { LIMITS } from '@gablebid/domain';

import { attemptCreate, attemptUpdate } from './environment';
import { ALL_MEMBERS, testOwnership } from './testOwnership';

testOwnership('priceItems', {
  buildDocument: buildPriceItem,
  changes: { unitCostCents: 4200 },
  creators: ALL_MEMBERS,
  editors: ALL_MEMBERS,
  deleters: ALL_MEMBERS,
});

const buildText = (length) => 'a'.repeat(length);

test.each([
  ['name', LIMITS.maxDescriptionLength, buildText],
  ['unit', LIMITS.maxUnitLength, buildText],
  ['sku', LIMITS.maxNameLength, buildText],
  ['markupPct', LIMITS.maxMarkupPct, Number],
  ['aliases', LIMITS.maxAliasCount, (count) => Array(count).fill('Shingles')],
])('limits %s to %i', async (field, limit, buildValue) => {
  const attemptSize = (size) =>
    attemptCreate('owner', 'priceItems', buildPriceItem({ [field]: buildValue(size) }));

  expect([await attemptSize(limit), await attemptSize(limit + 1)]).toEqual(['allowed', 'denied']);
});

test.each([
  { name: '' },
  { unit: '' },
  { trade: 'plumbing' },
  { kind: 'fee' },
  { unitCostCents: -1 },
  { unitCostCents: 40.5 },
  { unitCostCents: '4000' },
  { markupPct: -0.001 },
])('denies an update to %j', async (changes) => {
  expect(await attemptUpdate('owner', 'priceItems', buildPriceItem(), changes)).toBe('denied');
});

test.each([{ orgId: 'org-2' }, { planStatus: 'active' }])(
  'denies a create with %j',
  async (fields) => {
    expect(await attemptCreate('owner', 'priceItems', buildPriceItem(fields))).toBe('denied');
  },
);
