import { buildEstimate } from '@gablebid/dev/testing/builders/coreBuilders';
import { LIMITS } from '@gablebid/domain';

import {
  ALL_MEMBERS,
  buildList,
  testLimits,
  testOwnership,
  testProjectParent,
} from './collectionTests';
import { attemptCreate, attemptUpdate } from './environment';

const buildDraft = (fields) => buildEstimate({ version: null, ...fields });

testOwnership('estimates', {
  buildDocument: buildDraft,
  changes: { taxPct: 8.25 },
  creators: ALL_MEMBERS,
  editors: ALL_MEMBERS,
  deleters: [],
});

testProjectParent('estimates', buildDraft);

testLimits('estimates', buildDraft, [
  ['scopeItems', LIMITS.maxLineItemCount, (count) => ({ ...buildList(count) })],
]);

describe.each([{ version: 7 }, { status: 'final' }, { subtotalCents: 1 }, { totalCents: 1 }])(
  'the server’s field %j',
  (fields) => {
    test('is denied in a create', async () => {
      expect(await attemptCreate('admin', 'estimates', buildDraft(fields))).toBe('denied');
    });

    test('is denied in an update', async () => {
      expect(await attemptUpdate('admin', 'estimates', buildEstimate(), fields)).toBe('denied');
    });
  },
);

test('generatedWork can be copied into a new draft but not changed', async () => {
  const fields = { generatedWork: { scopeItems: [], customLines: [] } };

  expect(await attemptCreate('owner', 'estimates', buildDraft(fields))).toBe('allowed');
  expect(await attemptUpdate('owner', 'estimates', buildEstimate(), fields)).toBe('denied');
});

test.each([
  [{ taxPct: 100, depositPct: 100, discountCents: 5000 }, 'allowed'],
  [{ taxPct: 100.001 }, 'denied'],
  [{ taxPct: -1 }, 'denied'],
  [{ depositPct: 101 }, 'denied'],
  [{ discountPct: 100 }, 'allowed'],
  [{ discountPct: 100.001 }, 'denied'],
  [{ discountPct: -1 }, 'denied'],
  [{ discountCents: -1 }, 'denied'],
  [{ discountCents: 0.5 }, 'denied'],
])('an update with %j is %s', async (changes, expected) => {
  expect(await attemptUpdate('owner', 'estimates', buildEstimate(), changes)).toBe(expected);
});

test.each([{ taxPct: 5 }, { updatedAt: 1 }, { status: 'draft' }])(
  'a final estimate denies %j',
  async (changes) => {
    expect(
      await attemptUpdate('admin', 'estimates', buildEstimate({ status: 'final' }), changes),
    ).toBe('denied');
  },
);

test.each([
  [{ 'scopeItems.roof.inputs.roofArea': 3000, addedScopeItemIds: [] }, 'allowed'],
  [{ 'scopeItems.deck': { id: 'deck' }, addedScopeItemIds: ['deck'] }, 'allowed'],
  [{ scopeItems: {}, addedScopeItemIds: [] }, 'allowed'],
  [{ 'scopeItems.deck.inputs.deckArea': 300, addedScopeItemIds: [] }, 'denied'],
  [{ 'scopeItems.deck.inputs.deckArea': 300 }, 'denied'],
  [{ addedScopeItemIds: 'deck' }, 'denied'],
])(
  'the update %j of an estimate whose only scope item is roof is %s',
  async (changes, expected) => {
    const estimate = buildEstimate({ scopeItems: { roof: { id: 'roof', inputs: {} } } });

    expect(await attemptUpdate('owner', 'estimates', estimate, changes)).toBe(expected);
  },
);
